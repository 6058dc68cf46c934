import { outcomeOf } from '@amberline/rules/outcomes';
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { invoicesOfOrders } from '../invoices/queries.js';
import { groupByLines } from '../manyLines.js';
import { mapInTurns } from '../workers/mapInTurns.js';

const loadBilled = (db, orderIds) =>
  invoicesOfOrders(db, orderIds)
    .select('orderId', 'invoiceId', 'productId', 'qtyShipped', 'unitPrice', {
      substituteForId: 'replaced.id',
    })
    .joinRaw('STRAIGHT_JOIN invoice_lines ON invoiceId = invoices.id')
    .leftJoin({ replaced: 'products' }, 'itemNumber', 'substituteFor')
    .orderBy(['date', 'invoices.id']);

const describeLine = line =>
  `${line.orderId} ${line.productId} ${line.qty ?? line.qtyShipped} ${line.substituteForId ?? ''}`;

const withNoTwinIn = (lines, others) => {
  const described = new Set(others.map(describeLine));
  return lines.filter(line => !described.has(describeLine(line)));
};

/** Only a product that was not billed as ordered can be a substitute, or have one. */
const loadUnmatchedProducts = async (db, lines, billed) => {
  const unmatched = [
    ...withNoTwinIn(lines, billed),
    ...withNoTwinIn(billed, lines),
  ];
  return keyBy(
    await db('products')
      .select('id', 'equivalenceGroup', 'units')
      .whereIn(
        'id',
        unmatched.map(line => line.productId),
      ),
    'id',
  );
};

// An invoice without lines says that nothing shipped, unless the portal has left its total unexplained.
const IS_ITEMIZED = `((SELECT COUNT(*) FROM invoice_lines WHERE invoiceId = invoices.id) > 0
  OR total = (SELECT IFNULL(SUM(amount), 0) FROM invoice_charges WHERE invoiceId = invoices.id))`;

const loadClaimedShort = (db, orderIds) =>
  invoicesOfOrders(db, orderIds)
    .select('invoiceId', 'productId')
    .sum({ qty: 'qty' })
    .joinRaw('STRAIGHT_JOIN claims ON invoiceId = invoices.id')
    .joinRaw('STRAIGHT_JOIN claim_lines ON claimId = claims.id')
    .where({ reason: 'short' })
    .groupBy('invoiceId', 'productId');

/** Gives each billed line its `missingQty`: how much of it was then `claimed` as short. */
const withMissing = (billed, claimed) => {
  const keyOf = ({ invoiceId, productId }) => `${invoiceId} ${productId}`;
  const left = new Map(claimed.map(row => [keyOf(row), Number(row.qty)]));
  return billed.map(line => {
    const qty = left.get(keyOf(line)) ?? 0;
    const missingQty = clamp(line.qtyShipped, 0, qty);
    left.set(keyOf(line), qty - missingQty);
    return { missingQty, ...line };
  });
};

const loadBilling = async (db, orderIds) => {
  // First, or an invoice that arrives meanwhile could be seen without its lines, as all short.
  const invoicedIds = await invoicesOfOrders(db, orderIds)
    .whereRaw(IS_ITEMIZED)
    .pluck('orderId');
  if (invoicedIds.length === 0) {
    return { invoicedIds, billed: [] };
  }
  const [billed, claimed] = await Promise.all([
    loadBilled(db, invoicedIds),
    loadClaimedShort(db, invoicedIds),
  ]);
  return { invoicedIds, billed: withMissing(billed, claimed) };
};

/** The orders of `rows`, with what `outcomeOf` finds. `withLines(rows)` is read beside their invoices. */
export const loadOutcomes = async (db, rows, withLines) => {
  const ids = rows.map(row => row.id);
  const [orders, { invoicedIds, billed }] = await Promise.all([
    withLines(rows),
    loadBilling(db, ids),
  ]);
  const hasInvoice = order => invoicedIds.includes(order.id);
  const products = await loadUnmatchedProducts(
    db,
    orders.filter(hasInvoice).flatMap(order => order.lines),
    billed,
  );

  const billedByOrder = groupBy(billed, 'orderId');
  const outcomes = [];
  for (const order of orders) {
    const { ofLine, extras } = outcomeOf(
      { ...order, hasInvoice: hasInvoice(order) },
      billedByOrder[order.id] ?? [],
      products,
    );
    // Node takes ten times as long to add fields to a spread copy, and a month has thousands of lines.
    const lines = await mapInTurns(order.lines, line =>
      Object.assign({}, line, ofLine(line)),
    );
    outcomes.push({ ...order, lines, extras });
  }
  return outcomes;
};

const withBareLines = async (db, rows) => {
  const lines = groupBy(
    await db('order_lines')
      .select('orderId', 'productId', 'qty', 'unitPrice')
      .select('confirmedQty', 'reason')
      .whereIn(
        'orderId',
        rows.map(row => row.id),
      ),
    'orderId',
  );
  return rows.map(row => ({ ...row, lines: lines[row.id] ?? [] }));
};

const ORDERED_AND_BILLED = `(SELECT COUNT(*) FROM order_lines WHERE orderId = orders.id)
  + (SELECT COUNT(*) FROM invoices STRAIGHT_JOIN invoice_lines ON invoiceId = invoices.id
    WHERE orderId = orders.id)`;

/** Yields the outcomes of many rows of `orders`, a group at a time and in order. Their lines have no `product`. */
export async function* outcomesInGroups(db, rows) {
  for (const group of await groupByLines(db, rows, {
    table: 'orders',
    lineCount: ORDERED_AND_BILLED,
  })) {
    yield loadOutcomes(db, group, some => withBareLines(db, some));
  }
}
