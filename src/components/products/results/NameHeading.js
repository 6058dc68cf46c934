import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { shownName } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Badge from '../../display/Badge';
import Icon from '../../display/Icon';
import Text from '../../display/Text';

const Link = ({ text, icon, ...props }) => (
  <Touchable style={styles.link} {...props}>
    <Text variant="label" color={colors.orangeText}>
      {text}
    </Text>
    <Icon name={icon} size={20} color={colors.orangeText} />
  </Touchable>
);

/** The name above its packages, with the way to all of them or back. */
const NameHeading = ({ packages, onOpen, onClose }) => {
  const [{ name, match }] = packages;
  const schedules = uniq(packages.map(each => each.deaSchedule)).filter(
    Boolean,
  );
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="strong" style={styles.name}>
        {shownName(name)}
      </Text>
      {schedules.map(schedule => (
        <Badge key={schedule} isSlim tone="info" label={schedule} />
      ))}
      {onOpen && (
        <Link
          text={`All ${match.packageCount}`}
          icon="chevron-down"
          aria-label={`All ${match.packageCount} packages of ${name}`}
          onPress={() => onOpen(name)}
        />
      )}
      {onClose && (
        <Link
          text="Fewer"
          icon="chevron-up"
          aria-label="Fewer packages"
          onPress={onClose}
        />
      )}
    </View>
  );
};

export default NameHeading;

const styles = StyleSheet.create({
  heading: { ...layout.row, paddingHorizontal: space.md },
  name: { flex: 1, paddingVertical: space.xs },
  link: { flexDirection: 'row', alignItems: 'center' },
});
