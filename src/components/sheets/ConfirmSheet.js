import Button from '../controls/Button';
import Text from '../display/Text';
import Sheet from './Sheet';

/** Asks before something that can't be taken back. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) => (
  <Sheet
    title={title}
    onClose={onClose}
    actions={
      <>
        <Button
          kind="danger"
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button kind="quiet" label={cancelLabel} onPress={onClose} />
      </>
    }
  >
    <Text>{message}</Text>
  </Sheet>
);

export default ConfirmSheet;
