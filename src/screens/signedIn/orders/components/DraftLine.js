import { swapFor } from '@amberline/rules/equivalents';
import { qtyInput } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import { blocksSubmit, whyNotOrderable } from '@amberline/rules/orders';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Stepper from '../../../../components/controls/Stepper';
import SwipeToDelete, {
  deleteAction,
} from '../../../../components/controls/SwipeToDelete';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import ProductBadges from '../../../../components/products/ProductBadges';
import ProductLink from '../../../../components/products/ProductLink';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import SwapOffer from './SwapOffer';

const DraftLine = ({
  product,
  qty,
  unitPrice,
  extendedPrice,
  status,
  today,
  equivalent,
  onEdit,
  onRemove,
}) => {
  const isBlocked = blocksSubmit({ product, status });
  const swap =
    equivalent &&
    swapFor(today, { product, qty, unitPrice, status }, [equivalent]);
  const remove = () => onRemove(product, qty);

  return (
    <SwipeToDelete name={product.name} onDelete={remove}>
      <Card
        testID={`line-${product.itemNumber}`}
        style={isBlocked && styles.blocked}
      >
        <ProductLink product={product} {...deleteAction(remove)}>
          <View style={styles.amounts}>
            <Text variant="strong">{dollars(extendedPrice)}</Text>
            <Text variant="detail">{`${dollars(unitPrice)} each`}</Text>
          </View>
        </ProductLink>
        <View style={layout.row}>
          <View style={layout.fill}>
            <ProductBadges product={product} today={today} />
          </View>
          <Stepper
            name={product.name}
            value={qty}
            input={qtyInput}
            onChange={next => onEdit([{ product, qty: next }])}
            onStep={step =>
              onEdit([
                step > 0
                  ? { product, add: step }
                  : { product, qty: qty + step },
              ])
            }
            onRemove={remove}
          />
        </View>
        {isBlocked && (
          <Notice
            tone="danger"
            title={
              whyNotOrderable(product)?.message ??
              "Discontinued, so it can't be ordered."
            }
            action={{ label: 'Remove', onPress: remove }}
          />
        )}
        {swap && (
          <SwapOffer
            swap={swap}
            onSwap={() =>
              onEdit([
                { product, remove: true },
                { product: swap.product, add: qty },
              ])
            }
          />
        )}
      </Card>
    </SwipeToDelete>
  );
};

export default memo(DraftLine);

const styles = StyleSheet.create({
  blocked: { borderColor: colors.danger },
  amounts: { alignItems: 'flex-end' },
});
