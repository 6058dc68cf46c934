import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../../styles/colors';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

/** Screen readers can't swipe, so the row's main control takes these props to offer the same. */
export const deleteAction = onDelete => ({
  accessibilityActions: [{ name: 'delete', label: 'Delete' }],
  onAccessibilityAction: onDelete,
});

const SwipeToDelete = ({ name, onDelete, children }) => {
  const renderAction = () => (
    <Touchable
      aria-label={`Delete ${name}`}
      onPress={onDelete}
      style={styles.action}
    >
      <Icon name="trash-can-outline" color={colors.white} />
      <Text variant="label" color={colors.white}>
        Delete
      </Text>
    </Touchable>
  );
  return (
    <Swipeable renderRightActions={renderAction} overshootRight={false}>
      {children}
    </Swipeable>
  );
};

export default SwipeToDelete;

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
