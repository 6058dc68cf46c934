import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { withProducts } from '../catalog/products.js';
import { found } from '../http/errors.js';

const NOT_RECEIVED = {
  receivedBy: null,
  receivedAt: null,
  note: null,
  unknownItems: [],
  claim: null,
};

/** What the invoice says is in each tote, a row for each product. */
export const loadExpectedLines = async (db, toteIds) => {
  const rows = await db('invoice_lines')
    .select('toteId', 'productId')
    .sum({ expectedQty: 'qtyShipped' })
    .select({ billed: db.raw('SUM(qtyShipped * unitPrice)') })
    .whereIn('toteId', toteIds)
    .where('qtyShipped', '>', 0)
    .groupBy('toteId', 'productId');
  return rows.map(row => ({ ...row, expectedQty: Number(row.expectedQty) }));
};

export const selectReceipts = db =>
  db('receipts')
    .select('receipts.*', { receivedBy: 'users.displayName' })
    .join('users', 'users.id', 'receipts.userId');

/** Gives rows of `selectReceipts` their lines and claims. `describe` adds to each line what names its product. */
export const completeReceipts = async (db, rows, describe) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const lines = groupBy(
    await describe(
      await db('receipt_lines').whereIn('receiptId', ids).orderBy('id'),
    ),
    'receiptId',
  );
  const claims = await db('claims').whereIn('receiptId', ids);
  return rows.map(row => ({
    ...row,
    isRecount: Boolean(row.isRecount),
    unknownItems: JSON.parse(row.unknownItems),
    claim: claims.find(claim => claim.receiptId === row.id) ?? null,
    lines: (lines[row.id] ?? []).map(line => ({
      ...line,
      toteId: row.toteId,
      overage: Boolean(line.overage),
      units: JSON.parse(line.units),
    })),
  }));
};

/** A condition that leaves out the totes that an invoice was emptied of before they were received. */
export const TOTE_IS_IN_USE = `(totes.status = 'received'
  OR EXISTS (SELECT 1 FROM invoice_lines WHERE toteId = totes.id AND qtyShipped > 0))`;

export const storeTotes = (db, store) =>
  db('totes')
    .select('totes.*', { invoiceNumber: 'invoices.number' })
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

/** Totes with the `lineCount` and `itemCount` that their invoice gives them, in place of lines. */
export const summarizeTotes = async (db, totes) => {
  const counts = keyBy(
    await db('invoice_lines')
      .select('toteId')
      .countDistinct({ lineCount: 'productId' })
      .sum({ itemCount: 'qtyShipped' })
      .whereIn('invoiceId', uniq(totes.map(tote => tote.invoiceId)))
      .where('qtyShipped', '>', 0)
      .groupBy('toteId'),
    'toteId',
  );
  return sortBy(totes, 'barcode').map(tote => ({
    ...tote,
    lineCount: counts[tote.id]?.lineCount ?? 0,
    itemCount: Number(counts[tote.id]?.itemCount ?? 0),
  }));
};

export const findTote = async (db, store, id) =>
  found(await storeTotes(db, store).where('totes.id', id).first(), 'tote');

export const loadTote = async (db, store, id) => {
  const [tote] = await completeTotes(db, store, [
    await findTote(db, store, id),
  ]);
  return tote;
};

/** Devices hear of a change to a tote, its receipts or its claim through its invoice's `updatedAt`. */
export const touchInvoice = (trx, id) =>
  trx('invoices')
    .where({ id })
    .update({ updatedAt: trx.fn.now(3) });
