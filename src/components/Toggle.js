import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import Text from './Text';
import Touchable from './Touchable';

const TRACK = { true: colors.orange, false: colors.fieldBorder };

/** The whole row is the control. */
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
    <View aria-hidden style={styles.picture}>
      <Switch value={value} trackColor={TRACK} thumbColor={colors.white} />
    </View>
  </Touchable>
);

export default Toggle;

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
