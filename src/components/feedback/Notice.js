import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, tones } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Icon from '../display/Icon';
import Text from '../display/Text';

const ROOM_FOR_WORDS = 180;

/** With less room than they need, the words push the button to a line of its own. */
const Words = ({ children }) => {
  const flexBasis = ROOM_FOR_WORDS * useWindowDimensions().fontScale;
  return <View style={[styles.words, { flexBasis }]}>{children}</View>;
};

/** A message inside a screen. `action` is a Button's props. */
const Notice = ({
  tone = 'neutral',
  icon,
  isBusy,
  title,
  detail,
  action,
  onDismiss,
}) => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    aria-live="polite"
    style={[styles.notice, { backgroundColor: tones[tone].fill }]}
  >
    {isBusy ? (
      <ActivityIndicator aria-label="Working" color={tones[tone].text} />
    ) : (
      <Icon name={icon ?? tones[tone].icon} color={tones[tone].text} />
    )}
    <View style={[layout.fill, layout.spread]}>
      <Words>
        <Text variant="label" color={tones[tone].text}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color={colors.ink}>
            {detail}
          </Text>
        )}
      </Words>
      {action && <Button kind="outline" isSmall {...action} />}
    </View>
    {onDismiss && (
      <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
    )}
  </View>
);

export default Notice;

const styles = StyleSheet.create({
  notice: { ...layout.row, padding: space.md, borderRadius: radius.card },
  words: { flexGrow: 1, flexShrink: 1 },
});
