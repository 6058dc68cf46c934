// What the wholesaler says of a submitted order: its status, its details and what it will ship.
import { canMove } from '@amberline/rules/orders';
import keyBy from 'lodash/keyBy.js';
import { withProductIds } from '../catalog/products.js';
import { upsertAll } from '../database.js';
import { badInput, found, Refusal } from '../http/errors.js';

/** A line that isn't named is confirmed in full. */
const confirmLines = async (trx, orderId, named) => {
  const lines = await trx('order_lines').where({ orderId });
  const ordered = keyBy(lines, 'productId');
  const confirmed = await withProductIds(trx, named);
  const stray = confirmed.find(({ productId }) => !ordered[productId]);
  if (stray) {
    throw badInput(`Item ${stray.itemNumber} is not on this order.`);
  }

  const byProduct = keyBy(confirmed, 'productId');
  await upsertAll(
    trx,
    'order_lines',
    lines.map(line => ({
      ...line,
      confirmedQty: byProduct[line.productId]?.confirmedQty ?? line.qty,
      reason: byProduct[line.productId]?.reason ?? null,
    })),
    ['confirmedQty', 'reason'],
  );
};

/** A detail that is not given stays as it was, but a reason goes with the status that it was given for. */
export const recordProgress = async (
  trx,
  id,
  { status, lines, reason, ...details },
) => {
  const order = found(
    await trx('orders').where({ id }).forUpdate().first(),
    'order',
  );
  const isMove = order.status !== status;
  if (status === 'draft' || (isMove && !canMove(order.status, status))) {
    throw new Refusal(
      409,
      'bad_status_move',
      `An order can't go from ${order.status} to ${status}.`,
    );
  }
  if (lines) {
    await confirmLines(trx, id, lines);
  }
  await trx('orders')
    .where({ id })
    .update({
      ...details,
      status,
      reason: isMove ? (reason ?? null) : reason,
      // Devices hear of a confirmation through the order's own row.
      updatedAt: lines && trx.fn.now(3),
    });
};
