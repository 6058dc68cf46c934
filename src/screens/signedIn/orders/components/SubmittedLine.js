import { dollars } from '@amberline/rules/money';
import { withCommas } from '@amberline/rules/words';
import isNil from 'lodash/isNil';
import pick from 'lodash/pick';
import Text from '../../../../components/display/Text';
import InItsPlace from '../../../../components/documents/InItsPlace';
import Line from '../../../../components/documents/Line';
import { memoLine } from '../../../../components/documents/memoLine';
import { dotted } from '../../../../utils/text';

const ORDERED = { key: 'qty', title: 'Ordered', width: 80 };
const EACH = { key: 'unitPrice', title: 'Each', width: 100 };
const TOTAL = { key: 'total', title: 'Total', width: 130, corner: 'top' };
const CONFIRMED = { key: 'confirmedQty', title: 'Confirmed', width: 100 };
const SHIPPED = { key: 'shippedQty', title: 'Shipped', width: 80 };
const BILLED = { key: 'billedPrice', title: 'Billed each', width: 100 };

/** A column is there once something is known for it. */
export const columnsFor = lines => {
  const ifKnown = column =>
    lines.some(line => !isNil(line[column.key])) ? [column] : [];
  const quantities = [...ifKnown(CONFIRMED), ...ifKnown(SHIPPED)];
  return quantities.length > 0
    ? [ORDERED, ...quantities, EACH, ...ifKnown(BILLED)]
    : [ORDERED, EACH, TOTAL];
};

// The most pressing comes first.
const EXCEPTIONS = [
  ({ shortQty }) =>
    shortQty > 0 && { tone: 'danger', label: `${withCommas(shortQty)} short` },
  ({ missingQty }) =>
    missingQty > 0 && {
      tone: 'danger',
      label: `${withCommas(missingQty)} missing from the tote`,
    },
  ({ substitutes }) =>
    substitutes.length > 0 && { tone: 'info', label: 'Substituted' },
  ({ qty }) => qty === 0 && { tone: 'warning', label: 'Not ordered' },
  ({ overcharge }) =>
    overcharge > 0 && {
      tone: 'warning',
      label: `Billed ${dollars(overcharge)} higher`,
    },
  ({ qty, shippedQty }) =>
    qty > 0 &&
    shippedQty > qty && {
      tone: 'warning',
      label: `${withCommas(shippedQty - qty)} more than ordered`,
    },
];

/** How a submitted line did not come as ordered, each a Badge's props and a `rank`. */
export const exceptionsOf = line =>
  EXCEPTIONS.flatMap((exception, rank) => {
    const badge = exception(line);
    return badge ? { ...badge, rank } : [];
  });

const describeShipped = ({ shippedQty, billedPrice }) =>
  billedPrice
    ? `${shippedQty} shipped at ${dollars(billedPrice)}`
    : `${shippedQty} shipped`;

const summarize = ({ qty, unitPrice, confirmedQty, shippedQty, billedPrice }) =>
  dotted(
    qty > 0 && `${qty} × ${dollars(unitPrice)}`,
    !isNil(confirmedQty) &&
      confirmedQty !== shippedQty &&
      `${confirmedQty} confirmed`,
    !isNil(shippedQty) && `${shippedQty} shipped`,
    billedPrice &&
      billedPrice !== unitPrice &&
      `billed at ${dollars(billedPrice)}`,
  );

const SubmittedLine = ({ line, columns }) => {
  const {
    product,
    unitPrice,
    billedPrice,
    extendedPrice,
    reason,
    substitutes,
  } = line;
  return (
    <Line
      columns={columns}
      product={product}
      badges={exceptionsOf(line)}
      cells={{
        ...pick(line, 'qty', 'confirmedQty', 'shippedQty'),
        unitPrice: unitPrice && dollars(unitPrice),
        billedPrice: billedPrice && dollars(billedPrice),
        total: extendedPrice && (
          <Text variant="strong">{dollars(extendedPrice)}</Text>
        ),
      }}
      summary={summarize(line)}
    >
      {Boolean(reason) && (
        <Text variant="detail">{`The warehouse says: ${reason}`}</Text>
      )}
      {substitutes.map(substitute => (
        <InItsPlace
          key={substitute.product.id}
          product={substitute.product}
          badges={[{ label: describeShipped(substitute) }]}
        />
      ))}
    </Line>
  );
};

export default memoLine(SubmittedLine);
