import { multiply } from '@amberline/rules/money';
import { pricedOn } from '@amberline/rules/orders';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {
  PRICE_JOINS,
  pricedColumns,
  PRODUCTS_PER_QUERY,
  toPricedProducts,
  loadProducts,
} from '../catalog/products.js';
import { found } from '../http/errors.js';
import { loadInvoicesOfOrder } from '../invoices/queries.js';
import { loadOutcomes } from './outcomes.js';

/** The lines as stored: with the price and status of when each was added, or was submitted. */
export const loadStoredLines = async (db, store, orderIds) => {
  if (orderIds.length === 0) {
    return [];
  }
  const [rows] = await db.raw(
    `SELECT line.id AS lineId, orderId, qty, line.unitPrice, status, confirmedQty, reason, ${pricedColumns()}
     FROM order_lines line STRAIGHT_JOIN products ON products.id = line.productId ${PRICE_JOINS}
     WHERE orderId IN (:orderIds)`,
    { priceTier: store.priceTier, today: store.today, orderIds },
  );
  // Line ids are UUIDv7, which sort by when they were made.
  rows.sort((a, b) => (a.lineId < b.lineId ? -1 : 1));
  return toPricedProducts(rows, store).map((product, index) => {
    const {
      lineId: id,
      orderId,
      qty,
      unitPrice,
      status,
      confirmedQty,
      reason,
    } = rows[index];
    const extendedPrice = multiply(unitPrice, qty);
    return {
      id,
      orderId,
      productId: product.id,
      product,
      qty,
      unitPrice,
      extendedPrice,
      status,
      confirmedQty,
      reason,
    };
  });
};

const FOR_EDITING = `
  SELECT line.id AS lineId, qty, line.unitPrice, status,
    (SELECT COUNT(*) FROM order_lines WHERE orderId = :orderId) AS lineCount,
    ${pricedColumns(['id', 'name', 'deaSchedule', 'discontinued'])}
  FROM products ${PRICE_JOINS}
  LEFT JOIN order_lines line ON line.orderId = :orderId AND line.productId = products.id
  WHERE products.id IN (:ids)`;

/** What an edit that names these products needs: a Map of them by id, the draft's `lines` for them, and its whole `lineCount`. */
export const loadForEditing = async (db, store, orderId, productIds) => {
  const { priceTier, today } = store;
  const rows = [];
  for (const ids of chunk(uniq(productIds), PRODUCTS_PER_QUERY)) {
    const [some] = await db.raw(FOR_EDITING, {
      priceTier,
      today,
      orderId,
      ids,
    });
    rows.push(...some);
  }
  return {
    products: new Map(
      toPricedProducts(rows, store).map(product => [product.id, product]),
    ),
    lines: rows
      .filter(row => row.lineId)
      .map(({ lineId, id, qty, unitPrice, status }) => ({
        id: lineId,
        orderId,
        productId: id,
        qty,
        unitPrice,
        status,
      })),
    lineCount: rows[0]?.lineCount ?? 0,
  };
};

const headerOf = row => ({
  id: row.id,
  storeId: row.storeId,
  name: row.name,
  poNumber: row.poNumber,
  note: row.note,
  status: row.status,
  orderNumber: row.orderNumber,
  deliveryDate: row.deliveryDate,
  reason: row.reason,
  createdBy: row.createdBy,
  createdAt: row.createdAt,
  submittedAt: row.submittedAt,
  updatedAt: row.updatedAt,
});

export const toOrder = (row, lines, store) =>
  pricedOn(store.today, { ...headerOf(row), lines });

export const withLines = async (db, store, rows) => {
  const lines = groupBy(
    await loadStoredLines(
      db,
      store,
      rows.map(row => row.id),
    ),
    'orderId',
  );
  return rows.map(row => toOrder(row, lines[row.id] ?? [], store));
};

/** Orders without their lines. Only a draft's total needs today's prices. */
export const summarize = async (db, store, rows) => {
  const drafts = await withLines(
    db,
    store,
    rows.filter(row => row.status === 'draft'),
  );
  const frozen = await db('order_lines')
    .select({ id: 'orderId', total: db.raw('SUM(qty * unitPrice)') })
    .count({ lineCount: '*' })
    .whereIn(
      'orderId',
      rows.filter(row => row.status !== 'draft').map(row => row.id),
    )
    .groupBy('orderId');
  const sums = new Map([...drafts, ...frozen].map(order => [order.id, order]));
  return rows.map(row => {
    const { lineCount = 0, total = '0.00' } = sums.get(row.id) ?? {};
    return { ...headerOf(row), lineCount, total };
  });
};

export const LINES_OF_ORDER =
  '(SELECT COUNT(*) FROM order_lines WHERE orderId = orders.id)';

// A star leaves out the invisible columns.
export const selectOrders = db =>
  db('orders').select('orders.*', 'orderNumber', 'deliveryDate', 'reason');

export const storeOrders = (db, store) =>
  selectOrders(db).where({ storeId: store.id });

const withNoOutcome = draft => ({
  ...draft,
  invoices: [],
  extras: [],
  lines: draft.lines.map(line => ({
    shippedQty: null,
    billedPrice: null,
    ...line,
  })),
});

const withProductsSentInstead = async (db, store, order) => {
  const products = await loadProducts(
    db,
    store,
    [...order.extras, ...order.lines.flatMap(line => line.substitutes)].map(
      other => other.productId,
    ),
  );
  const named = others =>
    others.map(other => ({ ...other, product: products.get(other.productId) }));
  return {
    ...order,
    extras: named(order.extras),
    lines: order.lines.map(line => ({
      ...line,
      substitutes: named(line.substitutes),
    })),
  };
};

const loadWithOutcome = async (db, store, row) => {
  const [order] = await loadOutcomes(db, [row], rows =>
    withLines(db, store, rows),
  );
  return withProductsSentInstead(db, store, order);
};

/** The whole order, with what became of it. */
export const loadOrder = async (db, store, id) => {
  const row = found(
    await storeOrders(db, store).where({ id }).first(),
    'order',
  );
  if (row.status === 'draft') {
    const [draft] = await withLines(db, store, [row]);
    return withNoOutcome(draft);
  }
  const [order, invoices] = await Promise.all([
    loadWithOutcome(db, store, row),
    loadInvoicesOfOrder(db, id),
  ]);
  return { ...order, invoices };
};

/** An edit locks the same row by updating it, so edits, deletes and submits happen one after another. */
export const lockOrder = async (trx, store, id) =>
  found(
    await storeOrders(trx, store).where({ id }).forUpdate().first(),
    'order',
  );
