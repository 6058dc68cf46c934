import { formatMoment } from '../../utils/time';
import Text from '../display/Text';

/** Says how old the prices on a screen are. It is always there, so that nothing jumps when they refresh. */
const PricesAsOf = ({ product, isFresh }) =>
  product?.price && (
    <Text variant="detail">
      {isFresh
        ? 'Current prices and stock'
        : `Prices as of ${formatMoment(product.price.fetchedAt)}`}
    </Text>
  );

export default PricesAsOf;
