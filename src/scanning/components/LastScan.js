import { StyleSheet, View } from 'react-native';
import Icon from '../../components/display/Icon';
import NameColumn from '../../components/display/NameColumn';
import Text from '../../components/display/Text';
import { tones } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';

/** A scan's result, large enough to read at arm's length. */
const LastScan = ({ tone, figure, title, detail, warnings }) => {
  const { text: color, fill, icon } = tones[tone];
  return (
    <View
      accessible
      testID="last-scan"
      style={[styles.card, { backgroundColor: fill }]}
    >
      <View style={layout.spread}>
        <NameColumn>
          <Text variant="heading">{title}</Text>
          {Boolean(detail) && (
            <Text variant="detail" color={color}>
              {detail}
            </Text>
          )}
        </NameColumn>
        <Text variant="display" color={color} maxFontSizeMultiplier={1.3}>
          {figure}
        </Text>
      </View>
      {warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <Icon name={icon} size={20} color={color} />
          <Text variant="strong" color={color} style={layout.fill}>
            {warning}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default LastScan;

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  warning: { ...layout.row, gap: space.sm },
});
