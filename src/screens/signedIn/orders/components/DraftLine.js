import { swapFor } from '@amberline/rules/equivalents';
import { qtyInput } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import { blocksSubmit, whyNotOrderable } from '@amberline/rules/orders';
import { memo } from 'react';
import Stepper from '../../../../components/controls/Stepper';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import Notice from '../../../../components/feedback/Notice';
import { dotted, statusLabel, unbroken } from '../../../../utils/text';
import SwapOffer from './SwapOffer';

export const DRAFT_COLUMNS = [
  { key: 'stock', title: 'Stock', width: 84, align: 'flex-start' },
  { key: 'each', title: 'Each', width: 84 },
  { key: 'qty', title: 'Qty', width: 160, align: 'center', corner: 'bottom' },
  { key: 'total', title: 'Total', width: 96, corner: 'top' },
];

const DraftLine = ({
  product,
  qty,
  unitPrice,
  extendedPrice,
  status,
  today,
  equivalent,
  onEdit,
  onRemove,
}) => {
  const isBlocked = blocksSubmit({ product, status });
  const swap =
    equivalent &&
    swapFor(today, { product, qty, unitPrice, status }, [equivalent]);
  const remove = () => onRemove(product, qty);

  return (
    <Line
      columns={DRAFT_COLUMNS}
      product={product}
      tone={isBlocked && 'danger'}
      onDelete={remove}
      summary={dotted(
        unbroken(`${dollars(unitPrice)} each`),
        status !== 'in_stock' && statusLabel(status),
      )}
      cells={{
        stock: <Text variant="detail">{statusLabel(status)}</Text>,
        each: dollars(unitPrice),
        qty: (
          <Stepper
            name={product.name}
            value={qty}
            input={qtyInput}
            onChange={next => onEdit([{ product, qty: next }])}
            onStep={step =>
              onEdit([
                step > 0
                  ? { product, add: step }
                  : { product, qty: qty + step },
              ])
            }
            onRemove={remove}
          />
        ),
        total: <Text variant="strong">{dollars(extendedPrice)}</Text>,
      }}
    >
      {isBlocked && (
        <Notice
          tone="danger"
          title={
            whyNotOrderable(product)?.message ??
            "Discontinued, so it can't be ordered."
          }
          action={{ label: 'Remove', onPress: remove }}
        />
      )}
      {swap && (
        <SwapOffer
          swap={swap}
          onSwap={() =>
            onEdit([
              { product, remove: true },
              { product: swap.product, add: qty },
            ])
          }
        />
      )}
    </Line>
  );
};

export default memo(DraftLine);
