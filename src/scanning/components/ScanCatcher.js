import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { nextFrame } from '../../utils/time';
import { createFieldText } from '../fieldText';
import useScans from '../hooks/useScans';

/** An unseen field for a keyboard scanner to type into. Android reports hardware keys in no other way. */
const ScanCatcher = () => {
  const { capture, focus } = useScans();
  const input = useRef(null);
  const [field] = useState(() => ({ ...createFieldText(), isUnseen: true }));

  useEffect(() => focus.addCatcher(input), [focus]);

  const empty = async () => {
    field.set('');
    // The device ignores a clear that comes before React has caught up with the last key.
    await nextFrame();
    if (field.current() === '') {
      input.current?.clear();
    }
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
      autoFocus
      onChangeText={text => capture.type(field, field.change(text).keys, empty)}
      onSubmitEditing={() => capture.enter(field)}
      onFocus={capture.focus}
      onBlur={focus.refocusSoon}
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
