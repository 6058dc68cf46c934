// A keyboard scanner types into whatever has the focus. So while no visible field has it, the
// topmost ScanCatcher does.
import pull from 'lodash/pull';
import { Keyboard } from 'react-native';

export const createScannerFocus = ({ focusSettleMs }) => {
  const fields = new Set();
  const catchers = [];
  let timer;

  const refocus = () => fields.size === 0 && catchers.at(-1)?.current?.focus();

  const refocusSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(refocus, focusSettleMs);
  };

  return {
    refocusSoon,
    addCatcher: catcher => {
      catchers.push(catcher);
      refocusSoon();
      return () => {
        pull(catchers, catcher);
        refocus();
        refocusSoon();
      };
    },
    enterField: field => fields.add(field),
    leaveField: field => fields.delete(field) && refocusSoon(),
    /** Puts the keyboard away, with no moment in which a scanner goes unheard. */
    leaveFields: () => {
      if (fields.size > 0) {
        Keyboard.dismiss();
        fields.clear();
      }
      refocus();
    },
  };
};
