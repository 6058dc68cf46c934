import { countInput } from '@amberline/rules/inputs';
import {
  countedLine,
  setDamaged,
  setReceived,
} from '@amberline/rules/toteCount';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Stepper from '../../../../components/controls/Stepper';
import Text from '../../../../components/display/Text';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import { selectCount } from '../../../../redux/slices/countsSlice';
import CountedLine from './CountedLine';

/** Reads its own count, so that a scan redraws this row and no other. */
const ToteRow = ({ toteId, product, expectedQty, today, onChange }) => {
  const counted = useSelector(state =>
    countedLine(selectCount(state, toteId), product.id),
  );
  const [isAsking, setIsAsking] = useState(false);

  const saveDamage = qty => {
    setIsAsking(false);
    onChange(count => setDamaged(count, product.id, qty));
  };

  return (
    <CountedLine line={{ ...counted, product, expectedQty }} today={today}>
      <Button
        kind="outline"
        isSmall
        label="Mark damaged"
        aria-label={`Mark damaged: ${product.name}`}
        onPress={() => setIsAsking(true)}
      />
      <Stepper
        name={product.name}
        value={counted.receivedQty}
        input={countInput}
        onChange={qty => onChange(count => setReceived(count, product.id, qty))}
      />
      {isAsking && (
        <NumberSheet
          title="Damaged stock"
          label="How many are damaged?"
          input={countInput}
          initial={counted.damagedQty || null}
          saveLabel="Save"
          onSave={saveDamage}
          onClose={() => setIsAsking(false)}
        >
          <Text variant="strong">{product.name}</Text>
          <Text>
            Damaged packs count as received, and are claimed from the
            wholesaler.
          </Text>
        </NumberSheet>
      )}
    </CountedLine>
  );
};

export default memo(ToteRow);
