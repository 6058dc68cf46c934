import { Pressable, StyleSheet } from 'react-native';
import { layout, TARGET } from '../../styles/layout';
import useSingleTap from './useSingleTap';

/** The base of every control: a role, a 44-point target, one act for a double tap, and a look for pressed and disabled. */
const Touchable = ({
  role = 'button',
  style,
  disabled,
  repeats,
  onPress,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={useSingleTap(() => onPress(), {
      repeats,
      label: props['aria-label'],
    })}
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
