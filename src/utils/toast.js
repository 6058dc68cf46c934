import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const showToast = ({ tone = 'good', title, detail, onPress }) => {
  AccessibilityInfo.announceForAccessibility(title);
  Toast.show({
    type: 'message',
    visibilityTime: tone === 'good' ? 2500 : 6000,
    props: { tone, title, detail },
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
};
