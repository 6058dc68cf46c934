import { Pressable, StyleSheet } from 'react-native';
import { layout, TARGET } from '../../styles/layout';

/** The base of every control: a role, a 44-point target, and a look for pressed and disabled. */
const Touchable = ({ role = 'button', style, disabled, onPress, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && layout.pressed,
      disabled && layout.disabled,
    ]}
    {...props}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
});
