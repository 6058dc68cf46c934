import { qtyInput } from '@amberline/rules/inputs';
import { dollars, toCents } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { hasPromoOn, isAvailable } from '@amberline/rules/prices';
import Stepper from '../../../../components/controls/Stepper';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import { memoLine } from '../../../../components/documents/memoLine';
import { dotted, statusLabel } from '../../../../utils/text';
import LineFixes from './LineFixes';

export const DRAFT_COLUMNS = [
  { key: 'stock', title: 'Stock', width: 64, align: 'flex-start' },
  { key: 'each', title: 'Each', width: 90 },
  { key: 'qty', title: 'Qty', width: 156, align: 'center', corner: 'bottom' },
  { key: 'total', title: 'Total', width: 100, corner: 'top' },
];

const goodNewsOf = (today, { product: { price }, unitPrice, addedPrice }) => {
  if (price && hasPromoOn(today, price)) {
    return [{ tone: 'accent', label: 'Promo' }];
  }
  return toCents(unitPrice) < toCents(addedPrice)
    ? [{ label: `Down from ${dollars(addedPrice)}` }]
    : [];
};

/**
 * `line` is one of useCheckedLines', and `actions` are useLineActions', for a user who may change it.
 * `change` is what submit found, in words.
 */
const DraftLine = ({
  line,
  today,
  actions,
  change,
  offersFixes,
  isInSheet,
}) => {
  const { product, qty, unitPrice, extendedPrice, status, checks } = line;
  const remove = () => actions.remove(line);

  return (
    <Line
      columns={DRAFT_COLUMNS}
      product={product}
      isInSheet={isInSheet}
      tone={blocksSubmit(line) && 'danger'}
      badges={[...checks, ...goodNewsOf(today, line)]}
      onDelete={actions && !isInSheet ? remove : undefined}
      summary={dotted(`${dollars(unitPrice)} each`, status === 'low' && 'Low')}
      cells={{
        // Any other status has its badge.
        stock: isAvailable(status) && (
          <Text variant="detail">{statusLabel(status)}</Text>
        ),
        each: dollars(unitPrice),
        qty: actions ? (
          <Stepper
            name={product.name}
            value={qty}
            input={qtyInput}
            onChange={next => actions.edit({ product, qty: next })}
            onStep={add => actions.edit({ product, add })}
            onRemove={remove}
          />
        ) : (
          `× ${qty}`
        ),
        total: <Text variant="strong">{dollars(extendedPrice)}</Text>,
      }}
    >
      {change && <Text variant="label">{change}</Text>}
      {actions && offersFixes && line.isToCheck && (
        <LineFixes line={line} actions={actions} />
      )}
    </Line>
  );
};

export default memoLine(DraftLine);
