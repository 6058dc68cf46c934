import { countInput } from '@amberline/rules/inputs';
import { asCounted } from '@amberline/rules/receipts';
import {
  countedLine,
  countedQty,
  needsChoice,
  setDamaged,
  setReceived,
  takeOut,
} from '@amberline/rules/toteCount';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../../../components/controls/IconButton';
import Stepper from '../../../../components/controls/Stepper';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import { selectCountIn } from '../../../../redux/slices/countsSlice';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import CountedLine from './CountedLine';
import TakeOutSheet from './TakeOutSheet';

export const COUNTING_COLUMNS = [
  { key: 'lots', title: 'Lot', width: 130, align: 'flex-start' },
  { key: 'controls', title: 'Damaged · Count', width: 184, corner: 'bottom' },
  { key: 'progress', title: 'Received', width: 100, corner: 'top' },
];

/** A scan changes one line's `counted`, and so redraws that row and no other. */
const ToteRow = ({
  container,
  product,
  expectedQty,
  today,
  isReadOnly,
  onChange,
}) => {
  const counted = useSelector(state =>
    countedLine(selectCountIn(state, container), product.id),
  );
  const [isAskingDamage, setIsAskingDamage] = useState(false);
  const [lowerQty, setLowerQty] = useState(null);
  const line = asCounted({ product, expectedQty }, counted);

  const saveDamage = qty => {
    setIsAskingDamage(false);
    onChange(count => setDamaged(count, product, qty));
  };

  const changeBy = step => {
    if (needsChoice(counted, line.receivedQty + step)) {
      setLowerQty(line.receivedQty + step);
    } else {
      onChange(count =>
        setReceived(
          count,
          product,
          Math.max(countedQty(count, product.id) + step, 0),
        ),
      );
    }
  };

  const takeOutPack = pack => {
    if (line.receivedQty - 1 <= lowerQty) {
      setLowerQty(null);
    }
    onChange(count => takeOut(count, product, pack));
  };

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="package-variant-remove"
        label={`Mark damaged: ${product.name}`}
        color={line.damagedQty > 0 ? colors.danger : colors.secondary}
        onPress={() => setIsAskingDamage(true)}
      />
      <Stepper
        name={product.name}
        value={line.receivedQty}
        input={countInput}
        onChange={qty => changeBy(qty - line.receivedQty)}
        onStep={changeBy}
      />
    </View>
  );

  return (
    <CountedLine
      columns={COUNTING_COLUMNS}
      line={line}
      today={today}
      controls={!isReadOnly && controls}
    >
      {isAskingDamage && (
        <NumberSheet
          title="Damaged stock"
          label="How many are damaged?"
          input={countInput}
          initial={line.damagedQty || null}
          saveLabel="Save"
          onSave={saveDamage}
          onClose={() => setIsAskingDamage(false)}
        >
          <View style={layout.row}>
            <ProductTitle product={product} />
          </View>
          <Text>
            Count damaged packs with the rest. They are received, and claimed
            from the wholesaler.
          </Text>
        </NumberSheet>
      )}
      {lowerQty !== null && (
        <TakeOutSheet
          product={product}
          counted={counted}
          qtyToGo={line.receivedQty - lowerQty}
          onPick={takeOutPack}
          onClose={() => setLowerQty(null)}
        />
      )}
    </CountedLine>
  );
};

export default memo(ToteRow);

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
});
