import { drugKey, SHORT_DAYS } from '@amberline/rules/shorts';
import { subDays } from 'date-fns/subDays';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import { withProducts } from '../catalog/products.js';
import { upsertAll } from '../database.js';
import { notFound } from '../http/errors.js';
import { outcomesInGroups } from '../orders/outcomes.js';
import { storeOrders } from '../orders/queries.js';
import { withEquivalents } from './equivalents.js';

const SHORTS_PER_BATCH = 250;

const idOf = ({ orderId, productId }) => `${orderId}:${productId}`;

const reasonFor = (order, line) => {
  if (line.shortQty === 0) {
    return 'Missing from the tote';
  }
  return order.status === 'cancelled'
    ? ['Order cancelled', order.reason].filter(Boolean).join(': ')
    : line.reason;
};

const toShort = (order, line) => ({
  id: idOf(line),
  productId: line.productId,
  qty: line.unsuppliedQty,
  orderedQty: line.qty,
  unitPrice: line.unitPrice,
  reason: reasonFor(order, line),
  orderId: order.id,
  orderName: order.name,
  orderedAt: order.listedAt,
});

const withoutDismissed = async (db, store, shorts) => {
  const dismissed = keyBy(
    await db('dismissed_shorts')
      .where({ storeId: store.id })
      .whereIn('orderId', [...new Set(shorts.map(short => short.orderId))]),
    idOf,
  );
  return shorts.filter(
    ({ id, qty }) => qty > (dismissed[id]?.dismissedQty ?? 0),
  );
};

/** Yields what the store ordered lately, did not get, and has neither ordered again nor dismissed. The latest first. */
export async function* shortBatches(db, store) {
  const rows = await storeOrders(db, store)
    .whereNot({ status: 'draft' })
    .where('listedAt', '>=', subDays(Date.now(), SHORT_DAYS))
    .orderBy('listedAt', 'desc');
  const lastOrderedAt = new Map();

  for await (const orders of outcomesInGroups(db, rows)) {
    for (const { lines, listedAt } of orders) {
      for (const drug of lines.map(line => drugKey(line.product))) {
        lastOrderedAt.set(drug, lastOrderedAt.get(drug) ?? listedAt);
      }
    }
    const notReordered = orders.flatMap(order =>
      order.lines
        .filter(line => line.unsuppliedQty > 0)
        .filter(
          line => order.listedAt >= lastOrderedAt.get(drugKey(line.product)),
        )
        .map(line => toShort(order, line)),
    );
    const shorts = orderBy(
      await withProducts(
        db,
        store,
        await withoutDismissed(db, store, notReordered),
      ),
      [short => short.orderedAt.getTime(), short => short.product.name],
      ['desc', 'asc'],
    );
    for (const some of chunk(shorts, SHORTS_PER_BATCH)) {
      yield withEquivalents(db, store, some);
    }
  }
}

/** A short stays off the list while it is no more than its `dismissedQty`. */
export const dismissShorts = async (trx, store, items) => {
  const lines = keyBy(
    await trx('orders')
      .select('orderId', 'productId')
      .join('order_lines', 'orderId', 'orders.id')
      .where({ storeId: store.id })
      .whereIn(
        ['orderId', 'productId'],
        items.map(item => [item.orderId, item.productId]),
      ),
    idOf,
  );
  if (!items.every(item => lines[idOf(item)])) {
    throw notFound('order line');
  }
  await upsertAll(
    trx,
    'dismissed_shorts',
    items.map(item => ({ ...item, storeId: store.id })),
    ['dismissedQty'],
  );
};
