// A keyboard scanner types into whatever has the focus. So while no visible field has it, the
// topmost ScanCatcher does, and a scan from either goes to the screen in front.
import { createContext, useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectSettings } from '../../redux/slices/settingsSlice';

// Long enough for the focus to pass from one field to the next, or for a sheet to appear.
const SETTLE_MS = 80;

export const KeyboardScans = createContext(null);

const createKeyboardScans = store => {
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

  return {
    gapMs: () => selectSettings(store.getState()).scanGapMs,
    refocus,
    deliver: code => listeners.at(-1)?.(code),
    listen: listener => {
      listeners.push(listener);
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
  const scans = useMemo(() => createKeyboardScans(store), [store]);
  return <KeyboardScans value={scans}>{children}</KeyboardScans>;
};

export default KeyboardScansProvider;
