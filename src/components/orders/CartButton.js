import { countOf } from '@amberline/rules/words';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import useIsWide from '../../hooks/device/useIsWide';
import usePane from '../../hooks/screen/usePane';
import { selectActiveDraft } from '../../redux/slices/copiesSlice';
import { colors } from '../../styles/colors';
import { radius, space } from '../../styles/layout';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';

const selectCart = state => {
  const draft = selectActiveDraft(state);
  return (
    draft && { id: draft.id, name: draft.name, lineCount: draft.lines.length }
  );
};

/** The active draft and its line count. Opening another draft makes that the active one. */
const CartButton = () => {
  const pane = usePane();
  const isWide = useIsWide();
  const draft = useSelector(selectCart, shallowEqual);
  return (
    <Touchable
      aria-label={
        draft
          ? `Active order: ${draft.name}, ${countOf(draft.lineCount, 'line')}`
          : 'No active order'
      }
      onPress={() =>
        draft
          ? pane.openInTab('Orders', 'Order', { id: draft.id })
          : pane.openInTab('Orders')
      }
      style={styles.cart}
    >
      {draft && isWide && (
        <Text
          variant="detail"
          color={colors.orangeText}
          numberOfLines={1}
          style={styles.name}
        >
          {draft.name}
        </Text>
      )}
      <Icon name="cart-outline" size={22} color={colors.orangeText} />
      {draft && (
        <Text variant="strong" color={colors.orangeText}>
          {draft.lineCount}
        </Text>
      )}
    </Touchable>
  );
};

export default CartButton;

const styles = StyleSheet.create({
  cart: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 11,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  name: { maxWidth: 130, marginRight: space.xs },
});
