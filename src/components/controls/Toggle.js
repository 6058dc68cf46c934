import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

/** The whole row is the control, and a tick says "on" without relying on colour. */
const Toggle = ({ label, detail, value, onChange }) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={layout.row}
  >
    <View style={layout.fill}>
      <Text>{label}</Text>
      {detail && <Text variant="detail">{detail}</Text>}
    </View>
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb}>
        {value && <Icon name="check" size={16} color={colors.orangeText} />}
      </View>
    </View>
  </Touchable>
);

export default Toggle;

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: 16,
    backgroundColor: colors.fieldBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.orange },
  thumb: {
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.white,
  },
});
