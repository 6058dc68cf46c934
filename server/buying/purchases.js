// What a store has bought in the last year. Every search asks, and a year of lines is slow to add
// up, so the sums are kept for as long as the store's orders and invoices stand as they were.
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

const toPurchase = quantities => ({
  productId: quantities[0].productId,
  times: sumBy(quantities, 'times'),
  usualQty: Number(maxBy(quantities, 'times').qty),
  largestQty: Number(quantities.at(-1).qty),
});

export const createPurchases = db => {
  const kept = new LRUCache({ max: STORES_KEPT });

  const sumsOf = async ({ id: storeId, today }) => {
    const values = { storeId, since: subDays(today, DAYS_BACK) };
    const version = JSON.stringify([today, (await db.raw(VERSION, values))[0]]);
    const known = kept.get(storeId);
    if (known?.version === version) {
      return known;
    }

    const [rows] = await db.raw(TIMES_BY_QUANTITY, values);
    const items = Object.values(groupBy(rows, 'productId')).map(toPurchase);
    const timesBought = new Map(
      items.map(item => [item.productId, item.times]),
    );
    const sums = { version, items, timesBought };
    kept.set(storeId, sums);
    return sums;
  };

  /** A Map by product id. */
  const timesBoughtBy = async store => (await sumsOf(store)).timesBought;

  const listFor = async store => {
    const [{ items }, [onOrderRows]] = await Promise.all([
      sumsOf(store),
      db.raw(ON_ORDER, { storeId: store.id, onOrder: ON_ORDER_STATUSES }),
    ]);
    const onOrder = keyBy(onOrderRows, 'productId');
    return items.map(item => ({
      ...item,
      onOrderQty: Number(onOrder[item.productId]?.qty ?? 0),
    }));
  };

  return { timesBoughtBy, listFor };
};
