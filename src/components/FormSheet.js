import { problemWith } from '@amberline/rules/inputs';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import Button from './Button';
import Field from './Field';
import Sheet from './Sheet';

/**
 * Edits some texts of `values`. `fields` is, by key, an `input` and a Field's props. Closing
 * the sheet saves too, so nothing typed is lost. `onSave` gets only the texts that changed.
 */
const FormSheet = ({
  title,
  fields,
  values,
  onSave,
  onClose,
  extraAction,
  children,
}) => {
  const [original] = useState(() =>
    mapValues(fields, (_field, key) => values[key] ?? ''),
  );
  const [texts, setTexts] = useState(original);
  const changed = Object.keys(fields).filter(
    key => texts[key].trim() !== original[key],
  );
  const problemOf = key =>
    changed.includes(key) ? problemWith(fields[key].input, texts[key]) : null;

  const finish = () => {
    if (changed.some(problemOf)) {
      return;
    }
    if (changed.length > 0) {
      onSave(Object.fromEntries(changed.map(key => [key, texts[key].trim()])));
    }
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={finish}
      actions={
        <>
          <Button label="Done" onPress={finish} />
          {extraAction && <Button kind="danger" {...extraAction} />}
        </>
      }
    >
      {Object.entries(fields).map(([key, { input, ...field }]) => (
        <Field
          key={key}
          value={texts[key]}
          onChangeText={text =>
            setTexts(others => ({ ...others, [key]: text }))
          }
          error={problemOf(key)}
          {...field}
        />
      ))}
      {children}
    </Sheet>
  );
};

export default FormSheet;
