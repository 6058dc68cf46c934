import { qtyInput } from '@amberline/rules/inputs';
import difference from 'lodash/difference';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useAttempt from '../../hooks/tasks/useAttempt';
import { selectActiveDraft } from '../../redux/slices/copiesSlice';
import {
  addToActiveDraft,
  editLines,
  warningsFor,
} from '../../redux/thunks/drafts';
import { layout } from '../../styles/layout';
import { dotted } from '../../utils/text';
import { showToast } from '../../utils/toast';
import Button from '../controls/Button';
import Stepper from '../controls/Stepper';
import Card from '../display/Card';
import Price from '../products/Price';
import ProductBadges from '../products/ProductBadges';
import ProductLink from '../products/ProductLink';

/** A product with an "Add to order" button, which turns into its quantity on the active draft. */
const QuickOrderRow = ({ product, today }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const draftId = useSelector(state => selectActiveDraft(state)?.id);
  const qty = useSelector(
    state =>
      selectActiveDraft(state)?.lines.find(
        line => line.productId === product.id,
      )?.qty,
  );

  // A run of taps on plus says each warning once.
  const warnAfter = change => {
    const known = dispatch(warningsFor(draftId, product));
    const draft = attempt(change);
    const warnings = draft
      ? difference(dispatch(warningsFor(draft.id, product)), known)
      : [];
    if (warnings.length > 0) {
      showToast({
        tone: 'warning',
        title: product.name,
        detail: dotted(...warnings),
      });
    }
  };

  const edit = change =>
    warnAfter(editLines(draftId, [{ product, ...change }]));
  const addOne = () => warnAfter(addToActiveDraft([{ product, qty: 1 }]));

  return (
    <Card testID={`line-${product.itemNumber}`}>
      <ProductLink product={product}>
        <Price price={product.price} today={today} />
      </ProductLink>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ProductBadges product={product} today={today} />
        </View>
        {qty ? (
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
            disabled={product.discontinued}
            onPress={addOne}
          />
        )}
      </View>
    </Card>
  );
};

export default QuickOrderRow;
