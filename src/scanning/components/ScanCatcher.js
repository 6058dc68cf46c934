import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { nextFrame } from '../../utils/time';
import { createKeyBuffer } from '../keyBuffer';
import { KeyboardScans } from './KeyboardScans';

/** An unseen field for a keyboard scanner to type into. Android reports hardware keys in no other way. */
const ScanCatcher = () => {
  const scans = useContext(KeyboardScans);
  const input = useRef(null);
  const typed = useRef('');
  const focusedAt = useRef(0);
  const isSuspect = useRef(false);
  const [keys] = useState(createKeyBuffer);

  useEffect(() => scans.addCatcher(input), [scans]);

  const change = text => {
    // Keys that come right after the focus does may be the rest of a scan that began before it.
    isSuspect.current ||= Date.now() - focusedAt.current < scans.gapMs();
    keys.change({ value: typed.current, text, gapMs: scans.gapMs() });
    typed.current = text;
  };

  const submit = () => {
    const scan = keys.enter();
    if (scan?.original === '' && !scan.isBroken && !isSuspect.current) {
      scans.deliver(scan.code);
    } else if (typed.current !== '') {
      scans.reject();
    }
    typed.current = '';
    isSuspect.current = false;
    keys.clear();
    // The device ignores a clear that comes before React has caught up with the last key.
    nextFrame().then(() => typed.current === '' && input.current?.clear());
  };

  return (
    <TextInput
      ref={input}
      testID="scan-catcher"
      aria-hidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      caretHidden
      contextMenuHidden
      disableKeyboardShortcuts
      onChangeText={change}
      onSubmitEditing={submit}
      onFocus={() => {
        focusedAt.current = Date.now();
      }}
      onBlur={scans.refocus}
      style={styles.unseen}
    />
  );
};

export default ScanCatcher;

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: 1,
    padding: 0,
    opacity: 0,
  },
});
