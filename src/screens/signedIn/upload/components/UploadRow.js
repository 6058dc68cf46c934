import { qtyInput } from '@amberline/rules/inputs';
import { whyNotOrderable } from '@amberline/rules/orders';
import { useState } from 'react';
import { View } from 'react-native';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import ProductPicker from '../../../../components/products/ProductPicker';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import CandidatesSheet from '../../../../scanning/components/CandidatesSheet';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';

const REMEDIES = {
  choose: 'Choose the product',
  find: 'Find a product',
  count: 'Enter the quantity',
};

/** What the buyer must do before the row can be ordered, or null. */
export const remedyFor = ({ product, candidates, qty }) => {
  if (!product || product.discontinued || whyNotOrderable(product)) {
    return !product && candidates.length > 0 ? 'choose' : 'find';
  }
  return qty ? null : 'count';
};

const UploadRow = ({ row, onFix }) => {
  const [isFixing, setIsFixing] = useState(false);
  const remedy = remedyFor(row);
  const close = () => setIsFixing(false);

  const fix = changes => {
    close();
    onFix(changes);
  };
  const pick = product => fix({ product, problem: null });

  return (
    <Card testID={`row-${row.row}`}>
      <View style={layout.rowTop}>
        <Text variant="detail" style={layout.fill}>
          {dotted(`Row ${row.row}`, row.code, row.description)}
        </Text>
        {!remedy && <Badge tone="good" icon="check" label="Matched" />}
      </View>
      {row.product && (
        <View style={layout.rowTop}>
          <ProductTitle product={row.product} />
          {row.qty && <Text variant="heading">{`× ${row.qty}`}</Text>}
        </View>
      )}
      {remedy && (
        <Notice
          tone="warning"
          title={
            row.problem ??
            (remedy === 'count'
              ? 'This row still needs a quantity.'
              : "That product can't be ordered here.")
          }
          action={{ label: REMEDIES[remedy], onPress: () => setIsFixing(true) }}
        />
      )}
      {isFixing && remedy === 'choose' && (
        <CandidatesSheet
          products={row.candidates}
          onPick={pick}
          onClose={close}
        />
      )}
      {isFixing && remedy === 'find' && (
        <ProductPicker
          title={`Product for row ${row.row}`}
          initialText={row.description}
          onPick={pick}
          onClose={close}
        />
      )}
      {isFixing && remedy === 'count' && (
        <NumberSheet
          title={`Row ${row.row}`}
          label="Quantity"
          input={qtyInput}
          saveLabel="Save"
          onSave={qty => fix({ qty })}
          onClose={close}
        >
          <Text variant="strong">{row.product.name}</Text>
        </NumberSheet>
      )}
    </Card>
  );
};

export default UploadRow;
