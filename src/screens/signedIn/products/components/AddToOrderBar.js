import { qtyInput } from '@amberline/rules/inputs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Stepper from '../../../../components/controls/Stepper';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import DraftChooser from '../../../../components/orders/DraftChooser';
import useAddToOrder, {
  useWhyNotAddable,
} from '../../../../hooks/tasks/useAddToOrder';
import { layout } from '../../../../styles/layout';

const AddToOrderBar = ({ product }) => {
  const addToOrder = useAddToOrder();
  const reason = useWhyNotAddable(product);
  const [qty, setQty] = useState(1);

  if (reason) {
    return (
      <Footer>
        <View style={layout.fill}>
          <Notice title={reason} />
        </View>
      </Footer>
    );
  }

  return (
    <Footer>
      <DraftChooser productId={product.id} />
      <Stepper
        name={product.name}
        value={qty}
        input={qtyInput}
        onChange={setQty}
      />
      <Button
        label="Add to order"
        icon="cart-plus"
        onPress={() => addToOrder(product, qty)}
        style={styles.add}
      />
    </Footer>
  );
};

export default AddToOrderBar;

const styles = StyleSheet.create({
  add: { flexGrow: 1 },
});
