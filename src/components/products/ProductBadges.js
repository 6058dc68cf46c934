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

const ProductBadges = ({ product: { price, deaSchedule }, today }) => (
  <View style={[layout.wrap, layout.shrink]}>
    <StockBadge price={price} />
    {price && hasPromoOn(today, price) && (
      <Badge
        tone="accent"
        icon="tag"
        label={`Promo to ${formatDate(price.promoEnds, 'MMM d')}`}
      />
    )}
    {Boolean(deaSchedule) && <Badge tone="info" label={deaSchedule} />}
  </View>
);

export default ProductBadges;
