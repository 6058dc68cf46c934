// A shipment is an invoice with a tote still to receive.
import { recentSince } from '@amberline/rules/receiving';
import { NOT_CONTROLLED } from '@amberline/rules/schedules';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { pageByDate } from '../http/paging.js';
import { storeInvoices } from '../invoices/queries.js';
import { completeTotes, storeTotes, TOTE_IS_IN_USE } from './queries.js';
import { LINES_OF_RECEIPT } from './receipts.js';

// Written with EXISTS, MySQL would work this out for every store's totes first.
const HAS_TOTE_TO_RECEIVE = `(SELECT TRUE FROM totes
  WHERE invoiceId = invoices.id AND status <> 'received' AND ${TOTE_IS_IN_USE} LIMIT 1)`;

const TOTES_OF_INVOICE =
  '(SELECT COUNT(*) FROM totes WHERE invoiceId = invoices.id)';

const BILLED_AND_RECEIVED = `(SELECT COUNT(*) FROM invoice_lines WHERE invoiceId = invoices.id)
  + (SELECT IFNULL(SUM(${LINES_OF_RECEIPT}), 0)
    FROM totes STRAIGHT_JOIN receipts ON toteId = totes.id WHERE invoiceId = invoices.id)`;

/** Totes with what their invoice says they hold summed up, in place of lines. */
const summarizeTotes = async (db, totes) => {
  const lines = db('invoice_lines')
    .select('toteId', 'productId')
    .sum({ qty: 'qtyShipped' })
    .whereIn(
      'toteId',
      totes.map(tote => tote.id),
    )
    .groupBy('toteId', 'productId')
    .having('qty', '>', 0);
  const sums = keyBy(
    await db
      .from(lines.as('expected'))
      .join('products', 'products.id', 'productId')
      .select('toteId')
      .count({ lineCount: '*' })
      .sum({
        controlledCount: db.raw('deaSchedule NOT IN (?)', [NOT_CONTROLLED]),
      })
      .sum({ itemCount: 'qty', refrigeratedCount: 'refrigerated' })
      .groupBy('toteId'),
    'toteId',
  );
  return sortBy(totes, 'barcode').map(tote => ({
    ...tote,
    lineCount: sums[tote.id]?.lineCount ?? 0,
    itemCount: Number(sums[tote.id]?.itemCount ?? 0),
    hasRefrigerated: sums[tote.id]?.refrigeratedCount > 0,
    hasControlled: sums[tote.id]?.controlledCount > 0,
  }));
};

/** Without `lines`, totes are summed up, and those that were received over a week ago are left out. */
export const pageOfShipments = async (db, store, { lines, ...page }) => {
  const { items, nextCursor } = await pageByDate(
    storeInvoices(db, store).whereRaw(HAS_TOTE_TO_RECEIVE),
    page,
    {
      table: 'invoices',
      column: 'date',
      lineCount: lines ? BILLED_AND_RECEIVED : TOTES_OF_INVOICE,
    },
  );
  const shipped = storeTotes(db, store)
    .whereRaw(TOTE_IS_IN_USE)
    .whereIn(
      'invoiceId',
      items.map(invoice => invoice.id),
    );
  if (!lines) {
    shipped.whereRaw("(status <> 'received' OR date >= ?)", [
      recentSince(store.today),
    ]);
  }
  const rows = await shipped;
  const totes = groupBy(
    await (lines ? completeTotes(db, store, rows) : summarizeTotes(db, rows)),
    'invoiceId',
  );
  return {
    items: items.map(invoice => ({
      ...invoice,
      totes: totes[invoice.id] ?? [],
    })),
    nextCursor,
  };
};
