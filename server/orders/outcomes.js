import { outcomeOf } from '@amberline/rules/outcomes';
import groupBy from 'lodash/groupBy.js';
import { groupByLines } from '../manyLines.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { loadBilling } from './billing.js';

const idsOf = rows => rows.map(row => row.id);

/** The orders of `rows`, with what `outcomeOf` finds. `withLines(rows)` is read beside their invoices. */
export const loadOutcomes = async (db, rows, withLines) => {
  if (rows.length === 0) {
    return [];
  }
  const [orders, billing] = await Promise.all([
    withLines(rows),
    loadBilling(db, idsOf(rows)),
  ]);

  const outcomes = [];
  for (const order of orders) {
    const { ofLine, extras } = outcomeOf(
      { ...order, hasInvoice: billing.has(order.id) },
      billing.get(order.id) ?? [],
    );
    // Node takes ten times as long to add fields to a spread copy, and a month has thousands of lines.
    const lines = await mapInTurns(order.lines, line =>
      Object.assign({}, line, ofLine(line)),
    );
    outcomes.push({ ...order, lines, extras });
  }
  return outcomes;
};

const BARE_LINES = `
  SELECT orderId, productId, qty, unitPrice, confirmedQty, reason, equivalenceGroup, units
  FROM order_lines STRAIGHT_JOIN products ON products.id = productId
  WHERE orderId IN (:orderIds)`;

const toBareLine = ({ equivalenceGroup, units, ...line }) => ({
  product: { id: line.productId, equivalenceGroup, units },
  ...line,
});

const withBareLines = async (db, rows) => {
  const [lines] = await db.raw(BARE_LINES, { orderIds: idsOf(rows) });
  const linesOf = groupBy(await mapInTurns(lines, toBareLine), 'orderId');
  return rows.map(row => ({ ...row, lines: linesOf[row.id] ?? [] }));
};

const ORDERED_AND_BILLED = `(SELECT COUNT(*) FROM order_lines WHERE orderId = orders.id)
  + (SELECT COUNT(*) FROM invoices STRAIGHT_JOIN invoice_lines ON invoiceId = invoices.id
    WHERE orderId = orders.id)`;

/** Yields the outcomes of many rows of `orders`, a group at a time and in order. A line's `product` is only its drug and size. */
export async function* outcomesInGroups(db, rows) {
  for (const group of await groupByLines(db, rows, {
    table: 'orders',
    lineCount: ORDERED_AND_BILLED,
  })) {
    yield loadOutcomes(db, group, some => withBareLines(db, some));
  }
}
