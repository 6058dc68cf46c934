import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { FIELD_HEIGHT, layout, radius, space } from '../../styles/layout';
import Icon from '../display/Icon';
import Text from '../display/Text';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

const KINDS = {
  main: {
    color: colors.ink,
    backgroundColor: colors.orange,
    borderColor: colors.orange,
  },
  outline: {
    color: colors.orangeText,
    backgroundColor: colors.white,
    borderColor: colors.orange,
  },
  quiet: {
    color: colors.orangeText,
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  danger: {
    color: colors.danger,
    backgroundColor: colors.white,
    borderColor: colors.danger,
  },
};

const Button = ({
  label,
  icon,
  kind = 'main',
  isSmall,
  isBusy,
  disabled,
  style,
  ...props
}) => {
  const { color, ...surface } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall ? styles.small : styles.large,
        surface,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'strong'}
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
};

export default memoControl(Button, 'onPress');

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderWidth: 1,
  },
  large: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: radius.card,
  },
  small: { paddingHorizontal: space.md, borderRadius: radius.control },
});
