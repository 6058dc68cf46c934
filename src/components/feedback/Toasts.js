import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, tones } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';

const BELOW_HEADER = 72;

const config = {
  message: ({ props: { tone, title, detail }, onPress }) => (
    <Touchable onPress={onPress} style={styles.toast}>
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
};

const Toasts = () => (
  <Toast config={config} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />
);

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
