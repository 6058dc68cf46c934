/**
 * Every field in the app has `submitBehavior="submit"`, so on a device it keeps the focus after
 * Enter. react-native-web doesn't know that prop, and calls the field's `blur` a moment later.
 */
export const keepFocusOnEnter = () =>
  document.addEventListener(
    'keydown',
    event => {
      const field = event.target;
      if (event.key === 'Enter' && field.matches('input')) {
        field.blur = () => delete field.blur;
      }
    },
    { capture: true },
  );
