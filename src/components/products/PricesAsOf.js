import min from 'lodash/min';
import { stockAsOf } from '../../offline/newest';
import { formatMoment } from '../../utils/time';
import Text from '../display/Text';

const describeAge = prices => {
  const priced = formatMoment(min(prices.map(price => price.fetchedAt)));
  const counted = formatMoment(min(prices.map(stockAsOf)));
  return priced === counted
    ? `Prices as of ${priced}`
    : `Prices as of ${priced}, stock as of ${counted}`;
};

/** Says how old the oldest price on a screen is. It is always there, so that nothing jumps when they refresh. */
const PricesAsOf = ({ products, isCurrent }) => {
  const prices = products.map(product => product.price).filter(Boolean);
  return (
    prices.length > 0 && (
      <Text variant="detail">
        {isCurrent ? 'Current prices and stock' : describeAge(prices)}
      </Text>
    )
  );
};

export default PricesAsOf;
