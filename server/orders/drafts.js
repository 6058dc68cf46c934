import {
  productsPastMaxQty,
  whyNotOrderable,
  orderLimitProblem,
  quantitiesAfter,
} from '@amberline/rules/orders';
import { priceOn } from '@amberline/rules/prices';
import { v7 as uuid } from 'uuid';
import { loadProducts, unknownProduct } from '../catalog/products.js';
import { insertAll, upsertAll } from '../database.js';
import { Refusal } from '../http/errors.js';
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
};

const addLines = async (trx, store, orderId, quantities) => {
  const products = await loadProducts(
    trx,
    store,
    quantities.map(([productId]) => productId),
  );
  const lines = quantities.map(([productId, qty]) => {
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
    const unitPrice = priceOn(store.today, product.price);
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

const editLines = async (trx, store, orderId, edits) => {
  const lines = await trx('order_lines').where({ orderId });
  const quantities = quantitiesAfter(lines, edits);
  const problem = orderLimitProblem(quantities);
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

  const changed = lines
    .filter(
      line =>
        quantities.has(line.productId) &&
        quantities.get(line.productId) !== line.qty,
    )
    .map(line => ({ ...line, qty: quantities.get(line.productId) }));
  await upsertAll(trx, 'order_lines', changed, ['qty']);

  const present = new Set(lines.map(line => line.productId));
  await addLines(
    trx,
    store,
    orderId,
    [...quantities].filter(([productId]) => !present.has(productId)),
  );
};

export const editDraft = async (trx, store, id, { lines, ...fields }) => {
  await lockDraft(trx, store, id);
  if (lines) {
    await editLines(trx, store, id, lines);
  }
  await trx('orders')
    .where({ id })
    .update({ ...fields, updatedAt: new Date() });
};

export const deleteDraft = async (trx, store, id) => {
  await lockDraft(trx, store, id);
  await trx('orders').where({ id }).delete();
};
