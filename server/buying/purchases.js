// What a store has bought in the last year. Every search asks, and a year of lines is slow to add
// up, so the sums are kept for as long as the store's orders and invoices stand as they were.
import { setImmediate } from 'node:timers/promises';
import { ON_ORDER_STATUSES } from '@amberline/rules/orders';
import { subDays } from 'date-fns/subDays';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';

const DAYS_BACK = 365;
const STORES_KEPT = 200;

// An invoice counts only where it has no order, as when the store ordered by phone.
const TIMES_BY_QUANTITY = `
  SELECT productId, qty, COUNT(*) AS times FROM (
    SELECT productId, qty FROM orders STRAIGHT_JOIN order_lines ON orderId = orders.id
    WHERE storeId = :storeId AND listedAt >= :since AND orders.status NOT IN ('draft', 'cancelled')
    UNION ALL
    SELECT productId, SUM(qtyShipped) FROM invoices STRAIGHT_JOIN invoice_lines ON invoiceId = invoices.id
    WHERE storeId = :storeId AND date >= :since AND orderId IS NULL AND qtyShipped > 0
    GROUP BY invoiceId, productId
  ) bought GROUP BY productId, qty ORDER BY productId, qty`;

const ON_ORDER = `
  SELECT productId, SUM(IFNULL(confirmedQty, qty)) AS qty FROM orders STRAIGHT_JOIN order_lines ON orderId = orders.id
  WHERE storeId = :storeId AND orders.status IN (:onOrder) GROUP BY productId`;

const VERSION = `
  SELECT COUNT(*) AS count, MAX(updatedAt) AS changedAt FROM orders USE INDEX (byChange)
  WHERE storeId = :storeId AND updatedAt >= :since AND status <> 'draft'
  UNION ALL
  SELECT NULL, MAX(updatedAt) FROM invoices WHERE storeId = :storeId`;

const toPurchase = (quantities, onOrder) => ({
  productId: quantities[0].productId,
  times: sumBy(quantities, 'times'),
  usualQty: Number(maxBy(quantities, 'times').qty),
  largestQty: Number(quantities.at(-1).qty),
  onOrderQty: Number(onOrder[quantities[0].productId]?.qty ?? 0),
});

export const createPurchases = db => {
  const kept = new LRUCache({ max: STORES_KEPT });

  /** `{ items, timesBought }`, where the second is a Map by product id. */
  const of = async ({ id: storeId, today }) => {
    const values = {
      storeId,
      since: subDays(today, DAYS_BACK),
      onOrder: ON_ORDER_STATUSES,
    };
    const version = JSON.stringify([today, (await db.raw(VERSION, values))[0]]);
    const known = kept.get(storeId);
    if (known?.version === version) {
      return known;
    }

    const [[rows], [onOrderRows]] = await Promise.all([
      db.raw(TIMES_BY_QUANTITY, values),
      db.raw(ON_ORDER, values),
    ]);
    const onOrder = keyBy(onOrderRows, 'productId');
    const items = Object.values(groupBy(rows, 'productId')).map(quantities =>
      toPurchase(quantities, onOrder),
    );
    const timesBought = new Map(
      items.map(item => [item.productId, item.times]),
    );
    kept.set(storeId, { version, items, timesBought });
    return { items, timesBought };
  };

  /** Answers `work(purchases)`. It starts on the kept sums while they are checked, and runs again if they had changed. */
  const using = async (store, work) => {
    const known = kept.get(store.id);
    const [current, answer] = await Promise.all([
      // Once the work has sent its own query.
      setImmediate().then(() => of(store)),
      known && work(known),
    ]);
    return current === known ? answer : work(current);
  };

  return { of, using };
};
