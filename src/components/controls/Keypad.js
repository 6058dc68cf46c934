import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

const Key = ({ label, onPress, children }) => (
  <Touchable aria-label={label} repeats onPress={onPress} style={styles.key}>
    {children}
  </Touchable>
);

const Keypad = ({ hasPoint, onKey, onDelete }) => {
  const keyFor = (character, label = character) => (
    <Key key={character} label={label} onPress={() => onKey(character)}>
      <Text variant="title">{character}</Text>
    </Key>
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(digit => keyFor(digit))}
        </View>
      ))}
      <View style={styles.row}>
        {hasPoint ? keyFor('.', 'Decimal point') : <View style={layout.fill} />}
        {keyFor('0')}
        <Key label="Backspace" onPress={onDelete}>
          <Icon name="backspace-outline" />
        </Key>
      </View>
    </View>
  );
};

export default Keypad;

const styles = StyleSheet.create({
  keypad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
});
