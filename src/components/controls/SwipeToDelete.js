import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../../styles/colors';
import Icon from '../display/Icon';
import Text from '../display/Text';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

/** Screen readers can't swipe, so the row's main control takes these props to offer the same. */
export const deleteAction = onDelete => ({
  accessibilityActions: [{ name: 'delete', label: 'Delete' }],
  onAccessibilityAction: onDelete,
});

// A Swipeable is slow to draw, and new children would draw it again at every change to its row.
const RowContext = createContext(null);
const Row = () => useContext(RowContext);

const SwipeableRow = memoControl(({ name, onDelete }) => {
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
      <Row />
    </Swipeable>
  );
}, 'onDelete');

const SwipeToDelete = ({ name, onDelete, children }) => (
  <RowContext value={children}>
    <SwipeableRow name={name} onDelete={onDelete} />
  </RowContext>
);

export default SwipeToDelete;

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
