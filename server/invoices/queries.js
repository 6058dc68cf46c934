import { multiply } from '@amberline/rules/money';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { withProducts } from '../catalog/products.js';
import { loadClaims } from '../claims/queries.js';
import { found } from '../http/errors.js';
import { TOTE_IS_IN_USE } from '../receiving/queries.js';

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

export const loadInvoice = async (db, store, id) => {
  const invoice = found(
    await db('invoices').where({ id, storeId: store.id }).first(),
    'invoice',
  );
  const rows = await withProducts(
    db,
    store,
    await db('invoice_lines').where({ invoiceId: id }).orderBy('lineNo'),
  );
  return {
    ...invoice,
    lineCount: rows.length,
    itemCount: sumBy(rows, 'qtyShipped'),
    lines: rows.map(line => ({
      ...line,
      extendedPrice: multiply(line.unitPrice, line.qtyShipped),
    })),
    totes: await db('totes')
      .where({ invoiceId: id })
      .whereRaw(TOTE_IS_IN_USE)
      .orderBy('barcode'),
    claims: await loadClaims(db, { invoiceId: id }),
  };
};
