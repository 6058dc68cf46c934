import { problemWith } from '@amberline/rules/inputs';
import { useState } from 'react';
import { typedNumber } from '../../utils/text';
import Button from '../controls/Button';
import Field from '../fields/Field';
import Sheet from './Sheet';

/** Asks for one number, which `input` limits. Its children say what about. */
const CountSheet = ({
  title,
  label,
  input,
  initial,
  saveLabel,
  onSave,
  onClose,
  children,
}) => {
  const [typed, setTyped] = useState(String(initial ?? ''));
  const problem = problemWith(input, typedNumber(typed));
  const save = () => !problem && onSave(typedNumber(typed));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button label={saveLabel} disabled={Boolean(problem)} onPress={save} />
      }
    >
      {children}
      <Field
        label={label}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmit={save}
        error={typed !== '' && problem}
        autoFocus
      />
    </Sheet>
  );
};

export default CountSheet;
