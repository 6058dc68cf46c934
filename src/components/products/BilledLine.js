import { dollars } from '@amberline/rules/money';
import Card from '../display/Card';
import Text from '../display/Text';
import ProductLink from './ProductLink';

/** A line of a submitted order or an invoice. */
const BilledLine = ({ line: { product, unitPrice, extendedPrice }, qty }) => (
  <Card>
    <ProductLink product={product}>
      <Text variant="strong">{dollars(extendedPrice)}</Text>
    </ProductLink>
    <Text>{`${qty} × ${dollars(unitPrice)}`}</Text>
  </Card>
);

export default BilledLine;
