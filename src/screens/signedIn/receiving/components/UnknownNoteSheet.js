import { noteInput, problemWith } from '@amberline/rules/inputs';
import { noteUnknown } from '@amberline/rules/toteCount';
import { useState } from 'react';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';

const UnknownNoteSheet = ({ code, count, onChange, onClose }) => {
  const [note, setNote] = useState(
    count?.unknownItems.find(item => item.code === code)?.note ?? '',
  );
  const problem = problemWith(noteInput, note);

  const save = () => {
    onClose();
    onChange(before => noteUnknown(before, code, note.trim()));
  };

  return (
    <Sheet
      title="Unknown code"
      onClose={onClose}
      passesScans
      actions={
        <Button label="Save note" disabled={Boolean(problem)} onPress={save} />
      }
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
