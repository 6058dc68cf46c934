import { ON_ORDER_STATUSES } from '@amberline/rules/orders';
import { subDays } from 'date-fns/subDays';
import { loadOffered } from '../catalog/products.js';

const DAYS_BACK = 90;
const MOST_ORDERED = 30;

/** The products that were on most of the store's recent orders. */
export const loadMostOrdered = async (db, store) => {
  const rows = await db('orders')
    .select('productId')
    .joinRaw('STRAIGHT_JOIN order_lines ON orderId = orders.id')
    .where({ storeId: store.id })
    .whereNotIn('orders.status', ['draft', 'cancelled'])
    .where('listedAt', '>', subDays(Date.now(), DAYS_BACK))
    .groupBy('productId')
    .orderByRaw('COUNT(*) DESC, SUM(qty) DESC, productId')
    .limit(MOST_ORDERED);
  return loadOffered(
    db,
    store,
    rows.map(row => row.productId),
  );
};

export const loadProductHistory = async (db, store, productId) => {
  const lastBought = await db('invoices')
    .select('date', 'qtyShipped', 'unitPrice')
    .join('invoice_lines', 'invoiceId', 'invoices.id')
    .where({ storeId: store.id, productId })
    .where('qtyShipped', '>', 0)
    .orderBy([
      { column: 'date', order: 'desc' },
      { column: 'id', order: 'desc' },
    ])
    .first();
  const { onOrderQty } = await db('orders')
    .sum({ onOrderQty: db.raw('IFNULL(confirmedQty, qty)') })
    .join('order_lines', 'orderId', 'orders.id')
    .where({ storeId: store.id, productId })
    .whereIn('orders.status', ON_ORDER_STATUSES)
    .first();
  return { lastBought: lastBought ?? null, onOrderQty: Number(onOrderQty) };
};
