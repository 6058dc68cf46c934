import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, tone = 'neutral', icon, isSlim }) => (
  <View
    style={[
      styles.badge,
      isSlim && styles.slim,
      { backgroundColor: tones[tone].fill },
    ]}
  >
    {icon && <Icon name={icon} size={14} color={tones[tone].text} />}
    <Text variant="caption" color={tones[tone].text} style={layout.shrink}>
      {label}
    </Text>
  </View>
);

export default Badge;

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  slim: { paddingHorizontal: space.xs, paddingVertical: 1 },
});
