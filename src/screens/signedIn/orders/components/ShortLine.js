import { dollars } from '@amberline/rules/money';
import { whyNotOrderable } from '@amberline/rules/orders';
import { priceOn } from '@amberline/rules/prices';
import { isScheduleTwo } from '@amberline/rules/schedules';
import { withCommas } from '@amberline/rules/words';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import { memoLine } from '../../../../components/documents/memoLine';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import SwapOffer from './SwapOffer';

export const SHORT_COLUMNS = [
  { key: 'ordered', title: 'Ordered', width: 96 },
  { key: 'short', title: 'Short', width: 76, corner: 'top' },
  { key: 'each', title: 'Each', width: 88 },
  { key: 'actions', title: '', width: 184, corner: 'bottom' },
];

/** Whether one of `useShorts` can be had now, as a Badge's props. */
export const stateOfShort = ({ product, qty, draftName }) => {
  const { price } = product;
  if (draftName) {
    return { tone: 'accent', label: `In ${draftName}` };
  }
  if (isScheduleTwo(product)) {
    return { tone: 'info', label: 'Schedule II: use CSOS or Form 222' };
  }
  if (!price || price.status === 'discontinued') {
    return { label: 'Discontinued' };
  }
  if (whyNotOrderable(product)) {
    return { label: "Can't be ordered here" };
  }
  if (price.qtyAvailable >= qty) {
    return { tone: 'good', label: 'Back in stock' };
  }
  return price.qtyAvailable > 0
    ? {
        tone: 'warning',
        label: `Only ${withCommas(price.qtyAvailable)} in stock`,
      }
    : { tone: 'danger', label: 'Out of stock' };
};

/** `actions` are `add(offer)` and `dismiss(shorts)`, for a user who may. */
const ShortLine = ({ short, today, actions }) => {
  const { product, qty, orderedQty, orderedAt, reason, offer } = short;
  const ordered = `${orderedQty} on ${format(orderedAt, 'MMM d')}`;
  const isEquivalent = offer && offer.product.id !== product.id;
  const each = offer && dollars(priceOn(today, offer.product.price));
  return (
    <Line
      columns={SHORT_COLUMNS}
      product={product}
      badges={[stateOfShort(short)]}
      cells={{
        ordered: <Text variant="detail">{ordered}</Text>,
        short: <Text variant="strong">{`${qty} short`}</Text>,
        each,
        actions: actions && (
          <View style={layout.wrap}>
            {offer && (
              <Button
                kind="outline"
                isSmall
                label={isEquivalent ? 'Add equivalent' : `Add ${offer.qty}`}
                aria-label={`Add ${offer.qty} of ${offer.product.name}`}
                onPress={() => actions.add(offer)}
              />
            )}
            <IconButton
              icon="close"
              color={colors.secondary}
              label={`Dismiss ${product.name}`}
              onPress={() => actions.dismiss([short])}
            />
          </View>
        ),
      }}
      summary={dotted(
        `Ordered ${ordered}`,
        each && `${isEquivalent ? 'Equivalent' : 'Now'} ${each}`,
      )}
    >
      {Boolean(reason) && <Text variant="detail">{reason}</Text>}
      {isEquivalent && <SwapOffer own={product} offer={offer} />}
    </Line>
  );
};

export default memoLine(ShortLine);
