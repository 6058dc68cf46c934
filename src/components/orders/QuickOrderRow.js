import { qtyInput } from '@amberline/rules/inputs';
import { isScheduleTwo } from '@amberline/rules/schedules';
import difference from 'lodash/difference';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useAddToOrder, {
  useWhyNotAddable,
} from '../../hooks/tasks/useAddToOrder';
import useAttempt from '../../hooks/tasks/useAttempt';
import { selectActiveDraft } from '../../redux/slices/copiesSlice';
import { selectActiveQty } from '../../redux/slices/draftSelectors';
import { editLines, warningsFor } from '../../redux/thunks/drafts';
import { layout } from '../../styles/layout';
import { dotted } from '../../utils/text';
import { showToast } from '../../utils/toast';
import Button from '../controls/Button';
import Stepper from '../controls/Stepper';
import Card from '../display/Card';
import NameColumn from '../display/NameColumn';
import Text from '../display/Text';
import Price from '../products/Price';
import ProductBadges from '../products/ProductBadges';
import ProductLink from '../products/ProductLink';

const AddOrStep = ({ product }) => {
  const addToOrder = useAddToOrder();
  const attempt = useAttempt();
  const dispatch = useDispatch();
  const draftId = useSelector(state => selectActiveDraft(state)?.id);
  const qty = useSelector(state => selectActiveQty(state, product.id));

  // A run of taps on plus says each warning once.
  const edit = change => {
    const known = dispatch(warningsFor(draftId, product));
    attempt(editLines(draftId, [{ product, ...change }]));
    const warnings = difference(dispatch(warningsFor(draftId, product)), known);
    if (warnings.length > 0) {
      showToast({
        tone: 'warning',
        title: product.name,
        detail: dotted(...warnings),
      });
    }
  };

  return qty > 0 ? (
    <Stepper
      name={product.name}
      value={qty}
      input={qtyInput}
      onChange={next => edit({ qty: next })}
      onStep={step => edit({ add: step })}
      onRemove={() => edit({ remove: true })}
    />
  ) : (
    <Button
      isSmall
      icon="cart-plus"
      label="Add to order"
      onPress={() => addToOrder(product, 1)}
    />
  );
};

/** A product with an "Add to order" button, which turns into its quantity on the active draft. */
const QuickOrderRow = ({ product, today }) => {
  const canAdd = !useWhyNotAddable(product);
  return (
    <Card testID={`line-${product.itemNumber}`}>
      <ProductLink product={product}>
        <Price price={product.price} today={today} />
      </ProductLink>
      <View style={layout.wrap}>
        <NameColumn>
          <ProductBadges product={product} today={today} />
        </NameColumn>
        {canAdd && <AddOrStep product={product} />}
        {isScheduleTwo(product) && (
          <Text variant="detail">Use CSOS or Form 222</Text>
        )}
      </View>
    </Card>
  );
};

export default QuickOrderRow;
