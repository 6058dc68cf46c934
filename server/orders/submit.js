import { MAX_ORDER_TOTAL } from '@amberline/rules/limits';
import { dollars, toCents } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import pick from 'lodash/pick.js';
import { withProducts } from '../catalog/products.js';
import { upsertAll } from '../database.js';
import { Refusal } from '../http/errors.js';
import { findChangedDetails, findChanges } from './changes.js';
import { notDraft } from './drafts.js';
import { loadStoredLines, lockOrder, toOrder } from './queries.js';

const holdsTheSame = (lines, shown) => {
  const quantities = new Map(shown.map(line => [line.productId, line.qty]));
  return (
    lines.length === quantities.size &&
    lines.every(line => quantities.get(line.productId) === line.qty)
  );
};

const checkSubmittable = ({ lines, total }) => {
  if (lines.length === 0) {
    throw new Refusal(
      422,
      'order_empty',
      'Add a product before you submit this order.',
    );
  }
  const productIds = lines.filter(blocksSubmit).map(line => line.productId);
  if (productIds.length > 0) {
    throw new Refusal(
      422,
      'lines_blocked',
      "Remove the lines that can't be ordered, then submit again.",
      { productIds },
    );
  }
  if (toCents(total) > toCents(MAX_ORDER_TOTAL)) {
    throw new Refusal(
      422,
      'order_too_large',
      `An order can total up to ${dollars(MAX_ORDER_TOTAL)}. Check the quantities.`,
    );
  }
};

const freezePrices = (trx, lines, stored) => {
  const moved = lines
    .filter(
      (line, index) =>
        line.unitPrice !== stored[index].unitPrice ||
        line.status !== stored[index].status,
    )
    .map(line =>
      pick(line, 'id', 'orderId', 'productId', 'qty', 'unitPrice', 'status'),
    );
  return upsertAll(trx, 'order_lines', moved, ['unitPrice', 'status']);
};

export const submitOrder = async (
  trx,
  store,
  id,
  { confirm, shown, shownDetails },
) => {
  const row = await lockOrder(trx, store, id);
  const stored = await loadStoredLines(trx, store, [id]);
  const changedDetails = findChangedDetails(row, shownDetails);
  if (row.status !== 'draft') {
    // A second tap after a lost reply asks for what has already happened.
    if (
      row.status !== 'cancelled' &&
      changedDetails.length === 0 &&
      holdsTheSame(stored, shown ?? stored)
    ) {
      return;
    }
    throw notDraft(row);
  }

  const order = toOrder(row, stored, store);
  checkSubmittable(order);
  const changes = await findChanges({
    lines: order.lines,
    stored,
    shown,
    confirm,
  });
  if (changes.length > 0 || changedDetails.length > 0) {
    throw new Refusal(
      409,
      'order_changed',
      'The order has changed. Review it before you submit.',
      {
        changes: await withProducts(trx, store, changes),
        changedDetails,
        order,
      },
    );
  }

  await freezePrices(trx, order.lines, stored);
  const now = new Date();
  await trx('orders')
    .where({ id })
    .update({ status: 'submitted', submittedAt: now, listedAt: now });
};
