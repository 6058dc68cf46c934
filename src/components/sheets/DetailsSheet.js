import { problemWith } from '@amberline/rules/inputs';
import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import usePane from '../../hooks/screen/usePane';
import useAttempt from '../../hooks/tasks/useAttempt';
import Button from '../controls/Button';
import Field from '../fields/Field';
import ConfirmSheet from './ConfirmSheet';
import Sheet from './Sheet';

/**
 * Edits the texts of an order or a batch, or deletes it. `fields` is, by key, an `input` and a
 * Field's props. `saving(changedTexts)` and `deletion` are the edits to dispatch. Closing the
 * sheet saves too, so nothing typed is lost.
 */
const DetailsSheet = ({ noun, fields, values, saving, deletion, onClose }) => {
  const attempt = useAttempt();
  const pane = usePane();
  const [original] = useState(() =>
    mapValues(fields, (_field, key) => values[key] ?? ''),
  );
  const [texts, setTexts] = useState(original);
  const [isDeleting, setIsDeleting] = useState(false);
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
      attempt(
        saving(
          Object.fromEntries(changed.map(key => [key, texts[key].trim()])),
        ),
      );
    }
    onClose();
  };

  if (isDeleting) {
    return (
      <ConfirmSheet
        title={`Delete this ${noun}?`}
        message={`“${values.name}” will be deleted for everyone at your store.`}
        confirmLabel={`Delete ${noun}`}
        onConfirm={() => attempt(deletion) && pane.back()}
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <Sheet
      title={`${upperFirst(noun)} details`}
      onClose={finish}
      passesScans
      actions={<Button label="Done" onPress={finish} />}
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
      <Button
        kind="danger"
        isSmall
        icon="trash-can-outline"
        label={`Delete ${noun}`}
        onPress={() => setIsDeleting(true)}
      />
    </Sheet>
  );
};

export default DetailsSheet;
