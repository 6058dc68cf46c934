import groupBy from 'lodash/groupBy.js';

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

/** The totes of the invoices since a date, each with no more than the serials that it was received with. */
export const loadSerialsByTote = async (db, store, since) => {
  const packs = await db('invoices')
    .select('toteId', 'barcode', 'productId', 'serial')
    .joinRaw('STRAIGHT_JOIN totes ON totes.invoiceId = invoices.id')
    .joinRaw('STRAIGHT_JOIN receipts ON receipts.toteId = totes.id')
    .joinRaw('STRAIGHT_JOIN packs ON packs.receiptId = receipts.id')
    .where({ 'invoices.storeId': store.id, isRecount: false })
    .where('date', '>=', since)
    .whereNotNull('serial');
  return Object.entries(groupBy(packs, 'toteId')).map(([id, ofTote]) => ({
    id,
    barcode: ofTote[0].barcode,
    lines: Object.entries(groupBy(ofTote, 'productId')).map(
      ([productId, units]) => ({
        productId,
        units: units.map(({ serial }) => ({ serial })),
      }),
    ),
  }));
};
