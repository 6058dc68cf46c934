import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import useSignal from '../../hooks/useSignal';
import { createKeyBuffer } from '../../utils/keyBuffer';
import { showToast } from '../Toasts';
import { KeyboardScans } from './KeyboardScans';

/** An unseen field for a keyboard scanner to type into. Android reports hardware keys in no other way. */
const ScanCatcher = () => {
  const scans = useContext(KeyboardScans);
  const signal = useSignal();
  const input = useRef(null);
  const typed = useRef('');
  const [keys] = useState(createKeyBuffer);

  useEffect(() => scans.addCatcher(input), [scans]);

  const change = text => {
    keys.change({ value: typed.current, text, gapMs: scans.gapMs() });
    typed.current = text;
  };

  const submit = () => {
    const scan = keys.enter();
    // The tail of a scan that was interrupted could be some other product's code.
    if (scan?.original === '') {
      scans.deliver(scan.code);
    } else if (typed.current !== '') {
      signal('unknown');
      showToast({
        tone: 'danger',
        title: 'That scan did not come through. Scan it again.',
        detail: 'If it keeps happening, make a test scan under More, Scanner.',
      });
    }
    typed.current = '';
    input.current.clear();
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
