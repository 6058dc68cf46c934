import { formatDate } from '@amberline/rules/calendar';
import { hasPromoOn } from '@amberline/rules/prices';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Badge from '../display/Badge';
import StockBadge from './StockBadge';

const ProductBadges = ({ product: { price, deaSchedule }, today }) => (
  <View style={layout.wrap}>
    {price ? (
      <StockBadge status={price.status} />
    ) : (
      <Badge label="Not offered" />
    )}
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
