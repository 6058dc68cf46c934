import { dollars } from '@amberline/rules/money';
import Text from '../display/Text';
import Line from './Line';
import { memoLine } from './memoLine';

export const BILLED_COLUMNS = [
  { key: 'each', title: 'Each', width: 110 },
  { key: 'qty', title: 'Qty', width: 80 },
  { key: 'total', title: 'Total', width: 130, corner: 'top' },
];

/** A line of a submitted order or an invoice. */
const BilledLine = ({ line: { product, unitPrice, extendedPrice }, qty }) => (
  <Line
    columns={BILLED_COLUMNS}
    product={product}
    cells={{
      each: dollars(unitPrice),
      qty,
      total: <Text variant="strong">{dollars(extendedPrice)}</Text>,
    }}
    summary={`${qty} × ${dollars(unitPrice)}`}
  />
);

export default memoLine(BilledLine);
