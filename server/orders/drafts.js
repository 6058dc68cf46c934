import {
  orderLimitProblem,
  productsPastMaxQty,
  quantitiesAfter,
  quantitiesOf,
  whyNotOrderable,
} from '@amberline/rules/orders';
import { priceOn } from '@amberline/rules/prices';
import { findConflict } from '@amberline/rules/sharedDrafts';
import minBy from 'lodash/minBy.js';
import { v7 as uuid } from 'uuid';
import { loadProducts, unknownProduct } from '../catalog/products.js';
import { insertAll, upsertAll } from '../database.js';
import { Refusal } from '../http/errors.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { findChangedDetails } from './changes.js';
import { lockOrder } from './queries.js';

export const notDraft = order =>
  new Refusal(
    409,
    'order_not_draft',
    `“${order.name}” has already been ${order.status === 'cancelled' ? 'cancelled' : 'submitted'}, so it can't be changed.`,
  );

const lockDraft = async (trx, store, id) => {
  const order = await lockOrder(trx, store, id);
  if (order.status !== 'draft') {
    throw notDraft(order);
  }
  return order;
};

const addLines = async (trx, store, orderId, quantities, seenPrices) => {
  const products = await loadProducts(
    trx,
    store,
    quantities.map(([productId]) => productId),
    ['id', 'name', 'deaSchedule', 'discontinued'],
  );
  const lines = await mapInTurns(quantities, ([productId, qty]) => {
    const product = products.get(productId);
    if (!product) {
      throw unknownProduct(productId);
    }
    const reason = whyNotOrderable(product);
    if (reason) {
      throw new Refusal(422, reason.code, reason.message, {
        productIds: [productId],
      });
    }
    const unitPrice =
      seenPrices.get(productId) ?? priceOn(store.today, product.price);
    return {
      id: uuid(),
      orderId,
      productId,
      qty,
      unitPrice,
      status: product.price.status,
    };
  });
  await insertAll(trx, 'order_lines', lines);
};

const draftChanged = (message, productIds) =>
  new Refusal(409, 'draft_changed', message, { productIds });

const checkConflicts = async (trx, lines, edits) => {
  const quantities = quantitiesOf(lines);
  const { productId } = findConflict(quantities, edits) ?? {};
  if (productId) {
    const { name } = (await trx('products')
      .where({ id: productId })
      .first('name')) ?? { name: 'this product' };
    throw draftChanged(
      quantities.has(productId)
        ? `A colleague has changed ${name} to ${quantities.get(productId)}, so it was left as it is.`
        : `A colleague has taken ${name} off this order.`,
      [productId],
    );
  }
};

const editLines = async (trx, store, orderId, edits) => {
  const productIds = edits.map(edit => edit.productId);
  const ofOrder = () => trx('order_lines').where({ orderId });
  const { lineCount } = await ofOrder().count({ lineCount: '*' }).first();
  // Even in an empty draft, MySQL takes its time over a long list of ids.
  const lines =
    lineCount > 0 ? await ofOrder().whereIn('productId', productIds) : [];
  await checkConflicts(trx, lines, edits);
  const quantities = quantitiesAfter(lines, edits);
  const problem = orderLimitProblem(quantities, lineCount - lines.length);
  if (problem) {
    throw new Refusal(400, 'past_limit', problem, {
      productIds: productsPastMaxQty(quantities),
    });
  }

  const removed = lines.filter(line => !quantities.has(line.productId));
  if (removed.length > 0) {
    await trx('order_lines')
      .whereIn(
        'id',
        removed.map(line => line.id),
      )
      .delete();
  }

  // A line keeps the lowest price that anyone added it at, so that submit reports a rise to all of them.
  const seenPrices = new Map(
    edits.map(edit => [edit.productId, edit.seenPrice]),
  );
  const changed = lines
    .filter(
      line =>
        quantities.has(line.productId) &&
        quantities.get(line.productId) !== line.qty,
    )
    .map(line => ({
      ...line,
      qty: quantities.get(line.productId),
      unitPrice: minBy(
        [line.unitPrice, seenPrices.get(line.productId)],
        Number,
      ),
    }));
  await upsertAll(trx, 'order_lines', changed, ['qty', 'unitPrice']);

  const present = new Set(lines.map(line => line.productId));
  await addLines(
    trx,
    store,
    orderId,
    [...quantities].filter(([productId]) => !present.has(productId)),
    seenPrices,
  );
};

/** Makes each edit in turn. */
export const editDraft = async (trx, store, id, edits) => {
  await lockDraft(trx, store, id);
  const details = { updatedAt: new Date() };
  for (const { lines, ...fields } of edits) {
    if (lines) {
      await editLines(trx, store, id, lines);
    }
    Object.assign(details, fields);
  }
  await trx('orders').where({ id }).update(details);
};

/** A draft stays if it holds more than was `shown`, by product id, or its PO number or note is not as in `shownDetails`. */
export const deleteDraft = async (
  trx,
  store,
  id,
  { shown, shownDetails } = {},
) => {
  const order = await lockDraft(trx, store, id);
  const lines = shown ? await trx('order_lines').where({ orderId: id }) : [];
  const unseen = lines.filter(line => line.qty > (shown[line.productId] ?? 0));
  if (unseen.length > 0) {
    throw draftChanged(
      'A colleague has added to this order, so it was not deleted.',
      unseen.map(line => line.productId),
    );
  }
  if (findChangedDetails(order, shownDetails).length > 0) {
    throw draftChanged(
      "A colleague has changed this order's PO number or note, so it was not deleted.",
    );
  }
  await trx('orders').where({ id }).delete();
};
