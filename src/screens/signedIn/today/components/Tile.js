import { useWindowDimensions, StyleSheet, View } from 'react-native';
import Touchable from '../../../../components/controls/Touchable';
import Badge from '../../../../components/display/Badge';
import LineName from '../../../../components/documents/LineName';
import { colors } from '../../../../styles/colors';
import { radius, space, layout } from '../../../../styles/layout';

// HYDROCHLOROTHIAZIDE, with the tile's padding.
const LONG_WORD_WIDTH = 200;

/** One thing in a Part. `badges` are Badges' props. */
const Tile = ({ name, badges, onPress }) => {
  const flexBasis = LONG_WORD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <LineName name={name} variant="detail" />
      <View style={layout.wrap}>
        {badges.filter(Boolean).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </Touchable>
  );
};

export default Tile;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
});
