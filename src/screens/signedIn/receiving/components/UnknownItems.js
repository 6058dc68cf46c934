import { removeUnknown } from '@amberline/rules/toteCount';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../components/controls/IconButton';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import { colors, tones } from '../../../../styles/colors';
import { layout, radius, space, TARGET } from '../../../../styles/layout';

/** Codes that matched no product. With `onChange`, each can be noted or removed. */
const UnknownItems = ({ items, onNote, onChange }) =>
  items.map(({ code, note }, index) => (
    <View key={index} style={styles.item}>
      <Icon name="help-circle-outline" color={tones.warning.text} />
      <View style={layout.fill}>
        <Text variant="label" color={tones.warning.text}>
          {`Unknown code ${code}`}
        </Text>
        {Boolean(note) && (
          <Text variant="detail" color={colors.ink}>
            {note}
          </Text>
        )}
      </View>
      {onChange && (
        <View style={styles.actions}>
          <IconButton
            icon="pencil-outline"
            label={`Note on ${code}`}
            onPress={() => onNote(code)}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${code}`}
            onPress={() => onChange(count => removeUnknown(count, code))}
          />
        </View>
      )}
    </View>
  ));

export default UnknownItems;

const styles = StyleSheet.create({
  item: {
    ...layout.row,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.warning.fill,
  },
  actions: { flexDirection: 'row' },
});
