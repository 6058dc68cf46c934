import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { createFieldText } from '../../scanning/fieldText';
import useScans from '../../scanning/hooks/useScans';
import { colors } from '../../styles/colors';
import { TARGET } from '../../styles/layout';
import { fonts, MAX_FONT_SCALE } from '../../styles/type';

/**
 * The base of every field. A scan that lands in it acts as a scan and leaves its text alone.
 * Keys and Enter can come before React draws again, so `onSubmit` is given the text.
 */
const Input = ({
  value,
  onChangeText,
  onSubmit,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const scans = useScans();
  const [field] = useState(createFieldText);

  useLayoutEffect(() => field.set(value), [field, value]);
  useEffect(() => () => scans?.focus.leaveField(field), [scans, field]);

  const change = text => {
    const { keys, before } = field.change(text);
    onChangeText(text);
    scans?.capture.type(field, keys, () => {
      field.set(before);
      onChangeText(before);
    });
  };

  const submit = () => {
    const wasScan = scans?.capture.enter(field);
    if (wasScan) {
      return;
    }
    if (onSubmit) {
      onSubmit(field.current());
    } else {
      scans.focus.leaveFields();
    }
  };

  return (
    <TextInput
      value={value}
      onChangeText={change}
      onSubmitEditing={submit}
      onFocus={() => {
        scans?.focus.enterField(field);
        scans?.capture.focus();
        onFocus?.();
      }}
      onBlur={() => {
        scans?.focus.leaveField(field);
        onBlur?.();
      }}
      submitBehavior="submit"
      returnKeyType="done"
      // Correction would rewrite drug names and scanned codes.
      autoCorrect={false}
      autoCapitalize="none"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      style={[styles.input, style]}
      {...props}
    />
  );
};

export default Input;

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
});
