// One toast shows at a time. It is remembered here, so that it can move onto a sheet and off again.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

let showing = null;

export const forgetToast = () => {
  showing?.onGone?.();
  showing = null;
};

/** Draws the toast that is showing, if one is, wherever toasts now appear. */
export const drawToast = () =>
  showing &&
  Toast.show({
    type: 'message',
    visibilityTime: showing.until - Date.now(),
    props: showing,
    onHide: forgetToast,
  });

/** `onGone` is called when it hides, or another takes its place. */
export const showToast = ({
  tone = 'good',
  title,
  detail,
  onPress,
  onGone,
}) => {
  forgetToast();
  const until = Date.now() + (tone === 'good' ? 2500 : 6000);
  showing = { tone, title, detail, onPress, onGone, until };
  AccessibilityInfo.announceForAccessibility(title);
  drawToast();
};
