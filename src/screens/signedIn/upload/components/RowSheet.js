import { qtyInput } from '@amberline/rules/inputs';
import { View } from 'react-native';
import ProductPicker from '../../../../components/products/ProductPicker';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import CandidatesSheet from '../../../../scanning/components/CandidatesSheet';
import useSignal from '../../../../scanning/hooks/useSignal';
import { layout } from '../../../../styles/layout';
import { whyUnusable } from './withNeeds';

/** Asks for what a row needs. The `remedy` is to `choose` or `find` its product, or to `count` it. */
const RowSheet = ({ row, remedy, onFix, onClose }) => {
  const signal = useSignal();
  const fix = changes => {
    onClose();
    onFix(changes);
  };
  const pick = product => fix({ product, hasNewProduct: true });

  if (remedy === 'choose') {
    return (
      <CandidatesSheet
        products={row.candidates}
        onPick={pick}
        onClose={onClose}
      />
    );
  }
  if (remedy === 'find') {
    return (
      <ProductPicker
        title={`Product for row ${row.row}`}
        initialText={row.description}
        onPick={product => {
          signal(whyUnusable(product) ? 'caution' : 'counted');
          pick(product);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <NumberSheet
      title={`Row ${row.row}`}
      label="Packages"
      input={qtyInput}
      saveLabel="Save"
      onSave={qty => fix({ qty })}
      onClose={onClose}
    >
      <View style={layout.row}>
        <ProductTitle product={row.product} />
      </View>
    </NumberSheet>
  );
};

export default RowSheet;
