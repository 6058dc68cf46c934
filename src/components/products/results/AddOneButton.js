import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useAddToOrder, {
  useWhyNotAddable,
} from '../../../hooks/tasks/useAddToOrder';
import { selectActiveQty } from '../../../redux/slices/draftSelectors';
import { colors } from '../../../styles/colors';
import { radius, TARGET } from '../../../styles/layout';
import { dotted } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Icon from '../../display/Icon';
import Text from '../../display/Text';

/** Adds one to the active draft, and shows how many are on it. */
const AddOneButton = ({ product, name }) => {
  const addToOrder = useAddToOrder();
  const qty = useSelector(state => selectActiveQty(state, product.id));
  const canAdd = !useWhyNotAddable(product);
  if (!canAdd) {
    return <View style={styles.gap} />;
  }
  return (
    <Touchable
      aria-label={dotted(`Add one ${name}`, qty && `${qty} on the order`)}
      onPress={() => addToOrder(product, 1)}
      style={styles.target}
    >
      <View style={[styles.button, qty > 0 && styles.onOrder]}>
        <Icon
          name="cart-plus"
          size={20}
          color={qty ? colors.ink : colors.orangeText}
        />
        {qty > 0 && <Text variant="caption">{qty}</Text>}
      </View>
    </Touchable>
  );
};

export default AddOneButton;

const styles = StyleSheet.create({
  // Keeps the prices of a card in one column.
  gap: { width: TARGET },
  // The target is as tall as its row, so the button is drawn inside it.
  target: { padding: 3 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  onOrder: { backgroundColor: colors.orange },
});
