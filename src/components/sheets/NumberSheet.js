import { problemWith } from '@amberline/rules/inputs';
import { toCents, toMoney } from '@amberline/rules/money';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { FIELD_HEIGHT, layout, radius, space } from '../../styles/layout';
import Button from '../controls/Button';
import Keypad from '../controls/Keypad';
import Text from '../display/Text';
import Sheet from './Sheet';

const COUNT = { pattern: /^\d{0,6}$/, read: Number, show: String };
const MONEY = {
  pattern: /^\d{0,6}(\.\d{0,2})?$/,
  read: text => toMoney(toCents(`0${text}`)),
  show: text => `$${text}`,
};

/**
 * Asks for one number, which `input` limits. Its children say what about. It has a keypad and no
 * text field: a paired scanner hides the system's keyboard, and would type its codes into a field.
 * `passesScans` is the Sheet's. With `savesOnScan`, a scan first saves what is typed.
 */
const NumberSheet = ({
  title,
  label,
  input,
  initial,
  isMoney,
  saveLabel,
  passesScans,
  savesOnScan,
  onSave,
  onClose,
  children,
}) => {
  const { pattern, read, show } = isMoney ? MONEY : COUNT;
  const [typed, setTyped] = useState('');
  const text = typed || String(initial ?? '');
  const problem = text && problemWith(input, read(text));
  const canSave = text !== '' && !problem;
  const save = () => onSave(read(text));
  const saveOrClose = typed && canSave ? save : onClose;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      passesScans={passesScans}
      onScan={savesOnScan && saveOrClose}
      actions={<Button label={saveLabel} disabled={!canSave} onPress={save} />}
    >
      {children}
      <View
        accessible
        aria-label={`${label}: ${text}`}
        aria-live="polite"
        style={[styles.display, problem && styles.wrong]}
      >
        <Text variant="label" style={layout.fill}>
          {label}
        </Text>
        <Text variant="display" color={typed ? colors.ink : colors.secondary}>
          {show(text)}
        </Text>
      </View>
      {Boolean(problem) && (
        <Text role="alert" variant="detail" color={colors.danger}>
          {problem}
        </Text>
      )}
      <Keypad
        hasPoint={isMoney}
        onKey={key =>
          setTyped(before =>
            pattern.test(before + key) ? before + key : before,
          )
        }
        onDelete={() => setTyped(before => before.slice(0, -1))}
      />
    </Sheet>
  );
};

export default NumberSheet;

const styles = StyleSheet.create({
  display: {
    ...layout.row,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.orange,
    borderRadius: radius.card,
  },
  wrong: { borderColor: colors.danger },
});
