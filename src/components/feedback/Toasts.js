import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, tones } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import { drawToast, forgetToast } from '../../utils/toast';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';

const BELOW_HEADER = 72;

const configWith = onLeave => ({
  message: ({ props: { tone, title, detail, onPress }, hide }) => (
    <Touchable
      onPress={() => {
        hide();
        if (onPress) {
          onLeave?.();
          onPress();
        }
      }}
      style={styles.toast}
    >
      <Icon name={tones[tone].icon} color={tones[tone].fill} />
      <View style={layout.fill}>
        <Text variant="strong" color={colors.white}>
          {title}
        </Text>
        {detail && (
          <Text variant="detail" color={colors.line}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  ),
});

let places = [];

const showInNewestPlace = () =>
  places.forEach(setIsNewest => setIsNewest(setIsNewest === places.at(-1)));

/**
 * Where toasts appear. A sheet covers the tabs, so it has its own, and only the newest is used.
 * `onLeave` is called before a tap on a toast leads elsewhere.
 */
const Toasts = ({ onLeave }) => {
  const { top } = useSafeAreaInsets();
  const [isNewest, setIsNewest] = useState(false);

  useEffect(() => {
    // The first place comes with a sign-in, and any earlier toast was for someone else.
    if (places.length === 0) {
      forgetToast();
    }
    places.push(setIsNewest);
    showInNewestPlace();
    return () => {
      places = places.filter(other => other !== setIsNewest);
      showInNewestPlace();
    };
  }, []);

  useEffect(() => {
    if (isNewest) {
      drawToast();
    }
  }, [isNewest]);

  return (
    isNewest && (
      <Toast config={configWith(onLeave)} topOffset={top + BELOW_HEADER} />
    )
  );
};

export default Toasts;

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});
