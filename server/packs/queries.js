import { recentSince } from '@amberline/rules/receiving';
import groupBy from 'lodash/groupBy.js';
import { groupByLines } from '../manyLines.js';

// A recount mostly finds the packs that the receipt did, and they arrived only once.
const IS_FIRST_SIGHTING = `(NOT receipts.isRecount OR NOT EXISTS (
  SELECT 1 FROM receipts earlier JOIN packs seen ON seen.receiptId = earlier.id
  WHERE earlier.toteId = receipts.toteId
    AND (earlier.isRecount, earlier.createdAt, earlier.id) < (TRUE, receipts.createdAt, receipts.id)
    AND seen.productId = packs.productId AND seen.lot <=> packs.lot AND seen.serial <=> packs.serial))`;

const PRICE_PAID = `(SELECT ROUND(SUM(qtyShipped * unitPrice) / NULLIF(SUM(qtyShipped), 0), 2)
  FROM invoice_lines WHERE invoiceId = invoices.id AND productId = packs.productId)`;

/** The packs that a store has scanned in, joined to their receipts, totes and invoices. */
export const storePacks = (db, store) =>
  db('packs')
    .joinRaw('STRAIGHT_JOIN receipts ON receipts.id = packs.receiptId')
    .joinRaw('STRAIGHT_JOIN totes ON totes.id = receipts.toteId')
    .joinRaw('STRAIGHT_JOIN invoices ON invoices.id = totes.invoiceId')
    .where('packs.storeId', store.id);

/** A lot is found without its case, spaces or hyphens. With an OR, MySQL would read all of the store's packs. */
export const findPackIds = async (db, store, text) => {
  const idsWith = mark =>
    db('packs')
      .where({ storeId: store.id, ...mark })
      .pluck('id');
  return [
    ...(await idsWith({ bareLot: text.replace(/[- ]/g, '') })),
    ...(await idsWith({ serial: text })),
  ];
};

/** These packs with how they came to the store, newest first. */
export const selectPacks = (db, store, ids) =>
  storePacks(db, store)
    .join('users', 'users.id', 'receipts.userId')
    .select('packs.productId', 'lot', 'serial', 'expiry', 'qty', 'claimReason')
    .select('receipts.toteId', 'totes.invoiceId', 'receivedAt', {
      id: db.raw('CAST(packs.id AS CHAR)'),
      toteBarcode: 'totes.barcode',
      invoiceNumber: 'invoices.number',
      invoiceDate: 'invoices.date',
      receivedBy: 'users.displayName',
      unitPrice: db.raw(PRICE_PAID),
    })
    .whereIn('packs.id', ids)
    .whereRaw(IS_FIRST_SIGHTING)
    .orderBy('receivedAt', 'desc')
    .orderBy('packs.id');

const withSerials = async (db, receipts) => {
  const packs = groupBy(
    await db('packs')
      .select('receiptId', 'productId', 'serial')
      .whereIn(
        'receiptId',
        receipts.map(receipt => receipt.id),
      )
      .whereNotNull('serial'),
    'receiptId',
  );
  return receipts
    .filter(receipt => packs[receipt.id])
    .map(({ id, toteId, barcode }) => ({
      id: toteId,
      barcode,
      lines: Object.entries(groupBy(packs[id], 'productId')).map(
        ([productId, units]) => ({
          productId,
          units: units.map(({ serial }) => ({ serial })),
        }),
      ),
    }));
};

/** The receipts of the last week's invoices, without recounts, joined to their totes and invoices. */
export const recentReceipts = (db, store) =>
  db('invoices')
    .joinRaw('STRAIGHT_JOIN totes ON totes.invoiceId = invoices.id')
    .joinRaw('STRAIGHT_JOIN receipts ON receipts.toteId = totes.id')
    .where({ 'invoices.storeId': store.id, isRecount: false })
    .where('date', '>=', recentSince(store.today));

/** Yields the totes of those receipts, each with no more than the serials that it was received with. */
export async function* serialBatches(db, store) {
  const receipts = await recentReceipts(db, store).select(
    'receipts.id',
    'toteId',
    'barcode',
  );
  for (const group of await groupByLines(db, receipts, {
    table: 'receipts',
    lineCount: '(SELECT COUNT(*) FROM packs WHERE receiptId = receipts.id)',
  })) {
    yield withSerials(db, group);
  }
}
