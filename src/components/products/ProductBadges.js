import { formatDate } from '@amberline/rules/calendar';
import { hasPromoOn } from '@amberline/rules/prices';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Badge from '../display/Badge';
import StatusBadge from '../display/StatusBadge';

const STOCK_TONES = { in_stock: 'good', low: 'warning', out: 'danger' };

export const StockBadge = ({ price, ...badge }) =>
  price ? (
    <StatusBadge status={price.status} tones={STOCK_TONES} {...badge} />
  ) : (
    <Badge label="Not offered" {...badge} />
  );

/** A running promotion, and a controlled drug's schedule. */
export const SaleBadges = ({
  product: { price, deaSchedule },
  today,
  ...badge
}) => (
  <>
    {price && hasPromoOn(today, price) && (
      <Badge
        tone="accent"
        icon="tag"
        label={`Promo to ${formatDate(price.promoEnds, 'MMM d')}`}
        {...badge}
      />
    )}
    {Boolean(deaSchedule) && (
      <Badge tone="info" label={deaSchedule} {...badge} />
    )}
  </>
);

const ProductBadges = ({ product, today }) => (
  <View style={layout.wrap}>
    <StockBadge price={product.price} />
    <SaleBadges product={product} today={today} />
  </View>
);

export default ProductBadges;
