import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, space } from '../../styles/layout';
import Touchable from '../controls/Touchable';

const Card = ({ onPress, isSelected, style, ...props }) =>
  onPress ? (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  ) : (
    <View
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg - 2,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.orange },
});
