import { View, StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import Badge from '../display/Badge';
import Icon from '../display/Icon';
import LineDetails from './LineDetails';
import LineName from './LineName';

/** Under a line: another product that takes its place. `badges` are Badges' props. */
const InItsPlace = ({ product, badges }) => (
  <View style={styles.other}>
    <Icon name="subdirectory-arrow-right" size={20} color={colors.secondary} />
    <View style={layout.fill}>
      <View style={styles.title}>
        <LineName name={product.name} />
        {badges.filter(Boolean).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      <LineDetails product={product} />
    </View>
  </View>
);

export default InItsPlace;

const styles = StyleSheet.create({
  other: { flexDirection: 'row', gap: space.xs },
  title: { ...layout.wrap, rowGap: 2 },
});
