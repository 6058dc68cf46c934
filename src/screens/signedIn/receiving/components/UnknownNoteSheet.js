import { noteInput, problemWith } from '@amberline/rules/inputs';
import { noteUnknown } from '@amberline/rules/toteCount';
import { useState } from 'react';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';

/** Closing it saves too, so nothing typed is lost. */
const UnknownNoteSheet = ({ code, count, onChange, onClose }) => {
  const saved =
    count?.unknownItems.find(item => item.code === code)?.note ?? '';
  const [note, setNote] = useState(saved);
  const problem = problemWith(noteInput, note);

  const finish = () => {
    if (problem) {
      return;
    }
    if (note.trim() !== saved) {
      onChange(before => noteUnknown(before, code, note.trim()));
    }
    onClose();
  };

  return (
    <Sheet
      title="Unknown code"
      onClose={finish}
      passesScans
      actions={<Button label="Done" onPress={finish} />}
    >
      <Text>{`${code} goes to the wholesaler with the receipt.`}</Text>
      <Field
        label="What is it, and how many?"
        value={note}
        onChangeText={setNote}
        error={problem}
        multiline
        autoFocus
      />
    </Sheet>
  );
};

export default UnknownNoteSheet;
