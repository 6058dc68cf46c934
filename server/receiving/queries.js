import { isReceived, shareContainer } from '@amberline/rules/receiving';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { withProducts } from '../catalog/products.js';
import { found } from '../http/errors.js';
import { findAddedLines } from './addedLines.js';
import { completeReceipts, selectReceipts } from './receipts.js';

const NOT_RECEIVED = {
  receivedBy: null,
  receivedAt: null,
  note: null,
  unknownItems: [],
  claim: null,
};

/** What the invoice says is in each tote, a row for each product. A negative line takes from the others. */
export const loadExpectedLines = async (db, toteIds) => {
  const rows = await db('invoice_lines')
    .select('toteId', 'productId')
    .sum({ expectedQty: 'qtyShipped' })
    .select({ billed: db.raw('GREATEST(SUM(qtyShipped * unitPrice), 0)') })
    .whereIn('toteId', toteIds)
    .groupBy('toteId', 'productId')
    .having('expectedQty', '>', 0);
  return rows.map(row => ({ ...row, expectedQty: Number(row.expectedQty) }));
};

/**
 * A condition that leaves out the totes that an invoice was emptied of before they were received.
 * Left to choose an index, MySQL may read every store's lines in product order for each tote.
 */
export const TOTE_IS_IN_USE = `(totes.status = 'received'
  OR EXISTS (SELECT 1 FROM invoice_lines FORCE INDEX (toteId) WHERE toteId = totes.id
    GROUP BY productId HAVING SUM(qtyShipped) > 0))`;

export const storeTotes = (db, store) =>
  db('totes')
    .select('totes.*', {
      invoiceNumber: 'invoices.number',
      invoiceDate: 'invoices.date',
    })
    .join('invoices', 'invoices.id', 'totes.invoiceId')
    .where({ storeId: store.id });

/** A tote's `lines` are what is expected until it is received, and those of its receipt after. */
export const completeTotes = async (db, store, totes) => {
  const describe = async lines =>
    sortBy(await withProducts(db, store, lines), 'product.name');
  const receiptRows = await selectReceipts(db)
    .whereIn(
      'toteId',
      totes.map(tote => tote.id),
    )
    .orderBy('createdAt');
  const receipts = groupBy(
    await completeReceipts(db, receiptRows, describe),
    'toteId',
  );
  const unreceived = totes
    .filter(tote => !receipts[tote.id])
    .map(tote => tote.id);
  const expected = groupBy(
    await describe(await loadExpectedLines(db, unreceived)),
    'toteId',
  );

  return sortBy(totes, 'barcode').map(tote => {
    const all = receipts[tote.id] ?? [];
    const { receivedBy, receivedAt, note, unknownItems, claim, lines } =
      all.find(receipt => !receipt.isRecount) ?? {
        ...NOT_RECEIVED,
        lines: expected[tote.id] ?? [],
      };
    const recounts = all.filter(receipt => receipt.isRecount);
    return {
      ...tote,
      receivedBy,
      receivedAt,
      note,
      unknownItems,
      claim,
      lines,
      recounts,
    };
  });
};

/** Totes with what their invoice says they hold summed up, in place of lines. */
export const summarizeTotes = async (db, totes) => {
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
      .count({ lineCount: '*', controlledCount: 'deaSchedule' })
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

export const findTote = async (db, store, id) =>
  found(await storeTotes(db, store).where('totes.id', id).first(), 'tote');

const loadCounters = (db, { id }) =>
  db('tote_counters')
    .select('deviceId', 'startedAt', { name: 'displayName' })
    .join('users', 'users.id', 'userId')
    .where({ toteId: id })
    .orderBy('startedAt');

const loadAddedLines = async (db, store, { id, invoiceId }) =>
  withProducts(
    db,
    store,
    await findAddedLines(db, store, {
      'invoices.id': invoiceId,
      'totes.id': id,
    }),
  );

const loadSharers = async (db, store, tote) =>
  (
    await storeTotes(db, store)
      .where({ date: tote.invoiceDate })
      .whereNot({ invoiceId: tote.invoiceId })
      .whereRaw(TOTE_IS_IN_USE)
  ).filter(other => shareContainer(tote, other));

export const loadTote = async (db, store, id) => {
  const [tote] = await completeTotes(db, store, [
    await findTote(db, store, id),
  ]);
  return {
    ...tote,
    counters: tote.status === 'in_progress' ? await loadCounters(db, tote) : [],
    addedLines: isReceived(tote) ? await loadAddedLines(db, store, tote) : [],
    sharedWith: await loadSharers(db, store, tote),
  };
};

/** Devices hear of a change to a tote, its receipts or its claim through its invoice's `updatedAt`. */
export const touchInvoice = (trx, id) =>
  trx('invoices')
    .where({ id })
    .update({ updatedAt: trx.fn.now(3) });
