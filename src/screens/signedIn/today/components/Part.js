import { View, StyleSheet } from 'react-native';
import Touchable from '../../../../components/controls/Touchable';
import Card from '../../../../components/display/Card';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import { tones, colors } from '../../../../styles/colors';
import { layout, space, TARGET } from '../../../../styles/layout';

/** One card of Today. Its heading leads to where the work is done. `note` follows the `detail`, and the children are Tiles. */
const Part = ({ icon, tone, title, detail, note, onPress, children = [] }) => (
  <Card style={styles.part}>
    <Touchable onPress={onPress} style={layout.row}>
      <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} color={tones[tone].text} />
      </View>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <View style={styles.details}>
          {Boolean(detail) && <Text variant="detail">{detail}</Text>}
          {note}
        </View>
      </View>
      <Icon name="chevron-right" color={colors.secondary} />
    </Touchable>
    {children.length > 0 && <View style={styles.tiles}>{children}</View>}
  </Card>
);

export default Part;

const styles = StyleSheet.create({
  part: { paddingVertical: space.sm },
  details: { ...layout.wrap, rowGap: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
});
