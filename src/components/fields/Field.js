import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import {
  FIELD_HEIGHT,
  layout,
  radius,
  space,
  TARGET,
} from '../../styles/layout';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Input from './Input';

/** With an `icon`, the label is the placeholder. `accessory` sits at the field's end. */
const Field = ({ label, icon, error, accessory, isSmall, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!icon && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          isSmall && styles.small,
          isFocused && styles.focused,
          error && styles.wrong,
        ]}
      >
        {icon && <Icon name={icon} color={colors.secondary} />}
        <Input
          aria-label={label}
          placeholder={icon && label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[layout.fill, props.multiline && styles.lines]}
          {...props}
        />
        {accessory}
      </View>
      {error && (
        <Text role="alert" variant="detail" color={colors.danger}>
          {error}
        </Text>
      )}
    </View>
  );
};

export default Field;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: FIELD_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  small: {
    minHeight: TARGET,
    paddingLeft: space.sm,
    paddingRight: 0,
    borderRadius: radius.control,
  },
  focused: {
    borderColor: colors.orange,
    boxShadow: `0 0 0 1px ${colors.orange}`,
  },
  wrong: { borderColor: colors.danger },
  lines: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
