import { useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { KeyboardScans } from '../../scanning/components/KeyboardScans';
import { createKeyBuffer } from '../../scanning/keyBuffer';
import { colors } from '../../styles/colors';
import { TARGET } from '../../styles/layout';
import { fonts, MAX_FONT_SCALE } from '../../styles/type';

/** The base of every field. Unless it `keepsScans`, a scan that lands in it acts as a scan and leaves its text alone. */
const Input = ({
  value,
  onChangeText,
  onSubmit = () => Keyboard.dismiss(),
  keepsScans,
  onBeforeScan,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const scans = useContext(KeyboardScans);
  const [keys] = useState(createKeyBuffer);

  useEffect(() => () => scans?.leaveField(keys), [scans, keys]);

  const submit = () => {
    const scan = keys.enter();
    if (!scan) {
      onSubmit();
      return;
    }
    onChangeText(scan.original);
    if (scan.isBroken) {
      scans.reject();
    } else {
      onBeforeScan?.();
      scans.deliver(scan.code);
    }
  };

  return (
    <TextInput
      value={value}
      onChangeText={text => {
        if (scans && !keepsScans) {
          keys.change({ value, text, gapMs: scans.gapMs() });
        }
        onChangeText(text);
      }}
      onSubmitEditing={submit}
      onFocus={() => {
        scans?.enterField(keys);
        onFocus?.();
      }}
      onBlur={() => {
        scans?.leaveField(keys);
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
