import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors } from '../../styles/colors';

const Icon = ({ name, size = 24, color = colors.ink }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default memo(Icon);
