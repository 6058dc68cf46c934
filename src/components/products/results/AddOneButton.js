import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useAddToOrder from '../../../hooks/tasks/useAddToOrder';
import { selectActiveDraft } from '../../../redux/slices/copiesSlice';
import { colors } from '../../../styles/colors';
import { radius } from '../../../styles/layout';
import { dotted } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Icon from '../../display/Icon';
import Text from '../../display/Text';

/** Adds one to the active draft, and shows how many are on it. */
const AddOneButton = ({ product, name }) => {
  const addToOrder = useAddToOrder();
  const qty = useSelector(
    state =>
      selectActiveDraft(state)?.lines.find(
        line => line.productId === product.id,
      )?.qty,
  );
  return (
    <Touchable
      aria-label={dotted(`Add one ${name}`, qty && `${qty} on the order`)}
      disabled={product.discontinued}
      onPress={() => addToOrder(product, 1)}
      style={[styles.button, qty > 0 && styles.onOrder]}
    >
      <Icon
        name="cart-plus"
        size={20}
        color={qty ? colors.ink : colors.orangeText}
      />
      {qty > 0 && <Text variant="caption">{qty}</Text>}
    </Touchable>
  );
};

export default AddOneButton;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  onOrder: { backgroundColor: colors.orange },
});
