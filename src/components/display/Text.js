import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { colors } from '../../styles/colors';
import { MAX_FONT_SCALE, type } from '../../styles/type';

const Text = ({
  variant = 'body',
  color = variant === 'detail' ? colors.secondary : colors.ink,
  align,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[type[variant], { color, textAlign: align }, style]}
    {...props}
  />
);

export default memo(Text);
