import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { space } from '../../styles/layout';
import Text from '../display/Text';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

const Segment = memoControl(
  ({ label, isChosen, isSmall, onPress }) => (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      onPress={onPress}
      style={[
        styles.segment,
        isSmall && styles.small,
        isChosen && styles.chosen,
      ]}
    >
      <Text
        variant="strong"
        align="center"
        color={isChosen ? colors.orangeText : colors.secondary}
      >
        {label}
      </Text>
    </Touchable>
  ),
  'onPress',
);

/** `options` is labels by value. Small ones share a row, as in LinesBar. */
const Segments = ({ options, value, isSmall, onChange }) => (
  <View role="tablist" style={[styles.segments, isSmall && styles.inRow]}>
    {Object.entries(options).map(([option, label]) => (
      <Segment
        key={option}
        label={label}
        isChosen={option === value}
        isSmall={isSmall}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);

export default Segments;

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.white,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: space.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.white,
  },
  inRow: { flexGrow: 1 },
  small: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  chosen: { borderBottomColor: colors.orange },
});
