import Text from '../display/Text';
import NumberSheet from './NumberSheet';

/** Asks how many of `name`. Its other props are NumberSheet's. */
const QuantitySheet = ({ name, onSave, onClose, ...sheet }) => (
  <NumberSheet
    title="How many?"
    label="Quantity"
    saveLabel="Set quantity"
    onSave={count => {
      onClose();
      onSave(count);
    }}
    onClose={onClose}
    {...sheet}
  >
    <Text variant="strong">{name}</Text>
  </NumberSheet>
);

export default QuantitySheet;
