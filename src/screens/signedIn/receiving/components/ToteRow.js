import { countInput, problemWith } from '@amberline/rules/inputs';
import {
  countedLine,
  setDamaged,
  setReceived,
} from '@amberline/rules/toteCount';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import Field from '../../../../components/Field';
import IconButton from '../../../../components/IconButton';
import Sheet from '../../../../components/Sheet';
import Stepper from '../../../../components/Stepper';
import Text from '../../../../components/Text';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { colors } from '../../../../styles/colors';
import { typedNumber } from '../../../../utils/text';
import CountedLine from './CountedLine';

const DamageSheet = ({ product, damagedQty, onSave, onClose }) => {
  const [typed, setTyped] = useState(String(damagedQty || 1));
  const problem = problemWith(countInput, typedNumber(typed));

  const save = () => {
    onSave(typedNumber(typed));
    onClose();
  };

  return (
    <Sheet
      title="Damaged stock"
      onClose={onClose}
      actions={
        <Button label="Save" disabled={Boolean(problem)} onPress={save} />
      }
    >
      <Text variant="strong">{product.name}</Text>
      <Field
        label="How many are damaged?"
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        error={problem}
      />
      <Text variant="detail">
        They count as received, and are claimed from the wholesaler.
      </Text>
    </Sheet>
  );
};

/** Reads its own count, so that a scan redraws this row and no other. */
const ToteRow = ({ toteId, product, expectedQty, today, onChange }) => {
  const counted = useSelector(state =>
    countedLine(selectCount(state, toteId), product.id),
  );
  const [isAsking, setIsAsking] = useState(false);

  return (
    <CountedLine line={{ ...counted, product, expectedQty }} today={today}>
      <IconButton
        icon="glass-fragile"
        label={`Mark ${product.name} damaged`}
        color={colors.secondary}
        onPress={() => setIsAsking(true)}
      />
      <Stepper
        name={product.name}
        value={counted.receivedQty}
        input={countInput}
        onChange={qty => onChange(count => setReceived(count, product.id, qty))}
      />
      {isAsking && (
        <DamageSheet
          product={product}
          damagedQty={counted.damagedQty}
          onSave={qty => onChange(count => setDamaged(count, product.id, qty))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </CountedLine>
  );
};

export default memo(ToteRow);
