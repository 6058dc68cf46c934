import { numberIn } from '@amberline/rules/invoices';
import { multiply, sum, toCents, toMoney } from '@amberline/rules/money';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { withProducts } from '../catalog/products.js';
import { loadClaims } from '../claims/queries.js';
import { containing } from '../database.js';
import { found } from '../http/errors.js';
import { TOTE_IS_IN_USE } from '../receiving/queries.js';

// A star leaves out the invisible columns.
export const INVOICE_COLUMNS = ['invoices.*', 'dueDate'];

/** The store's invoices between two dates and with a part of their `number`, each if it is given. */
export const storeInvoices = (db, store, { from, to, number } = {}) => {
  const invoices = db('invoices').where({ storeId: store.id });
  if (from) {
    invoices.where('date', '>=', from);
  }
  if (to) {
    invoices.where('date', '<=', to);
  }
  if (number) {
    invoices.where('number', 'like', containing(numberIn(number)));
  }
  return invoices;
};

/** The `count` and `total` of a query's invoices. */
export const addUp = async invoices => {
  const { count, total } = await invoices
    .count({ count: '*' })
    .sum({ total: 'total' })
    .first();
  return { count, total: total ?? '0.00' };
};

export const withItemCounts = async (db, invoices) => {
  const counts = keyBy(
    await db('invoice_lines')
      .select('invoiceId')
      .count({ lineCount: '*' })
      .sum({ itemCount: 'qtyShipped' })
      .whereIn(
        'invoiceId',
        invoices.map(invoice => invoice.id),
      )
      .groupBy('invoiceId'),
    'invoiceId',
  );
  return invoices.map(invoice => ({
    ...invoice,
    lineCount: counts[invoice.id]?.lineCount ?? 0,
    itemCount: Number(counts[invoice.id]?.itemCount ?? 0),
  }));
};

const loadTotes = (db, invoiceId) =>
  db('totes').where({ invoiceId }).whereRaw(TOTE_IS_IN_USE).orderBy('barcode');

/** SQL for the invoices of `:orderIds`. Nothing stops the portal from giving one another store's order. */
export const IS_OF_THE_ORDERS = `orderId IN (:orderIds)
  AND storeId = (SELECT storeId FROM orders WHERE orders.id = orderId)`;

const INVOICES_WITH_TOTES = `
  SELECT invoices.id, number, date, total, totes.* FROM invoices
  LEFT JOIN totes ON invoiceId = invoices.id AND ${TOTE_IS_IN_USE}
  WHERE ${IS_OF_THE_ORDERS} ORDER BY date, invoices.id, barcode`;

/** Oldest first, each with its totes. */
export const loadInvoicesOfOrder = async (db, orderId) => {
  const [rows] = await db
    .raw(INVOICES_WITH_TOTES, { orderIds: [orderId] })
    .options({ nestTables: true });
  const totesOf = groupBy(
    rows.map(row => row.totes),
    'invoiceId',
  );
  return uniqBy(
    rows.map(row => row.invoices),
    'id',
  ).map(invoice => ({ ...invoice, totes: totesOf[invoice.id] ?? [] }));
};

export const totalOf = ({ lines, charges }) =>
  sum([
    ...lines.map(line => multiply(line.unitPrice, line.qtyShipped)),
    ...charges.map(charge => charge.amount),
  ]);

const byInvoice = rows => new Map(Object.entries(groupBy(rows, 'invoiceId')));

const toBill = (invoice, lines, charges) => {
  // The portal may write a total, and not say what is in it besides the lines.
  const rest = toCents(invoice.total) - toCents(totalOf({ lines, charges }));
  return {
    ...invoice,
    lineCount: lines.length,
    itemCount: sumBy(lines, 'qtyShipped'),
    lines: lines.map(line => ({
      extendedPrice: multiply(line.unitPrice, line.qtyShipped),
      ...line,
    })),
    charges: rest
      ? [...charges, { description: 'Not itemized', amount: toMoney(rest) }]
      : charges,
  };
};

/** Gives each invoice's row its `lines` and `charges`, which always come to its total. */
export const withBilling = async (db, store, invoices) => {
  const ids = invoices.map(invoice => invoice.id);
  const lines = await withProducts(
    db,
    store,
    await db('invoice_lines')
      .select('invoice_lines.*', 'substituteFor', { substituteForName: 'name' })
      .leftJoin('products', 'itemNumber', 'substituteFor')
      .whereIn('invoiceId', ids)
      .orderBy(['invoiceId', 'lineNo']),
  );
  const charges = await db('invoice_charges')
    .whereIn('invoiceId', ids)
    .orderBy('lineNo');
  const linesOf = byInvoice(lines);
  const chargesOf = byInvoice(charges);
  return invoices.map(invoice =>
    toBill(
      invoice,
      linesOf.get(invoice.id) ?? [],
      (chargesOf.get(invoice.id) ?? []).map(({ description, amount }) => ({
        description,
        amount,
      })),
    ),
  );
};

export const loadBill = async (db, store, id) => {
  const invoice = await storeInvoices(db, store)
    .where({ id })
    .first(INVOICE_COLUMNS);
  const [bill] = await withBilling(db, store, [found(invoice, 'invoice')]);
  return bill;
};

export const loadInvoice = async (db, store, id) => ({
  ...(await loadBill(db, store, id)),
  totes: await loadTotes(db, id),
  claims: await loadClaims(db, { 'claims.invoiceId': id }),
});

/** Takes the invoice's row, and sets the `updatedAt` by which devices hear of a change to its totes, receipts or claims. */
export const touchInvoice = (trx, id) =>
  trx('invoices')
    .where({ id })
    .update({ updatedAt: trx.fn.now(3) });
