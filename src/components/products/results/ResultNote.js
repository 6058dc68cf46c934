import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../../styles/colors';
import { layout, radius, space } from '../../../styles/layout';
import Icon from '../../display/Icon';
import Text from '../../display/Text';

/** Says something of the rows below it, in less room than one of them takes. */
const ResultNote = ({ tone = 'neutral', title, detail }) => (
  <View
    aria-live="polite"
    style={[styles.note, { backgroundColor: tones[tone].fill }]}
  >
    <Icon name={tones[tone].icon} size={18} color={tones[tone].text} />
    <View style={layout.fill}>
      <Text variant="label" color={tones[tone].text}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="detail" color={colors.ink}>
          {detail}
        </Text>
      )}
    </View>
  </View>
);

export default ResultNote;

const styles = StyleSheet.create({
  note: {
    ...layout.row,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
