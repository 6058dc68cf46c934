// A keyboard scanner types into whatever has the focus. So while no visible field has it, the
// topmost ScanCatcher does, and a scan from either goes to the screen in front.
import { createContext, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { showToast } from '../../utils/toast';
import useSignal from '../hooks/useSignal';

// Long enough for the focus to pass from one field to the next, or for a sheet to appear.
const SETTLE_MS = 80;

export const KeyboardScans = createContext(null);

const createKeyboardScans = (store, reject) => {
  const fields = new Set();
  let catchers = [];
  let listeners = [];
  let timer;

  const refocus = () => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (fields.size === 0) {
        catchers.at(-1)?.current?.focus();
      }
    }, SETTLE_MS);
  };

  // Dismissing the keyboard while the catcher has the focus would leave the scanner unheard for a moment.
  const leaveFields = () => fields.size > 0 && Keyboard.dismiss();

  return {
    leaveFields,
    reject,
    gapMs: () => selectSettings(store.getState()).scanGapMs,
    refocus,
    deliver: code => listeners.at(-1)?.(code),
    listen: listener => {
      listeners.push(listener);
      leaveFields();
      refocus();
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
    addCatcher: catcher => {
      catchers.push(catcher);
      refocus();
      return () => {
        catchers = catchers.filter(other => other !== catcher);
        refocus();
      };
    },
    enterField: field => fields.add(field),
    leaveField: field => {
      if (fields.delete(field)) {
        refocus();
      }
    },
  };
};

const KeyboardScansProvider = ({ children }) => {
  const store = useStore();
  const signal = useSignal();
  const reject = useLatestCallback(() => {
    signal('unknown');
    showToast({
      tone: 'danger',
      title: 'That scan did not come through. Scan it again.',
      detail: 'If it keeps happening, make a test scan under More, Scanner.',
    });
  });
  const scans = useMemo(
    () => createKeyboardScans(store, reject),
    [store, reject],
  );
  return <KeyboardScans value={scans}>{children}</KeyboardScans>;
};

export default KeyboardScansProvider;
