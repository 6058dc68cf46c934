// Takes each scan to the sheet in front, or else to the screen in front.
import pull from 'lodash/pull';

export const createScanRouter = () => {
  const screens = [];
  const sheets = [];

  const joining = listeners => listener => {
    listeners.push(listener);
    return () => {
      pull(listeners, listener);
    };
  };

  const toScreen = code => screens.at(-1)?.(code);

  return {
    addScreen: joining(screens),
    addSheet: joining(sheets),
    toScreen,
    // A camera behind a sheet sees only what happens to be in front of it.
    fromCamera: code => sheets.length === 0 && toScreen(code),
    fromKeyboard: code => (sheets.at(-1) ?? toScreen)(code),
  };
};
