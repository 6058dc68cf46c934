import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { loadClaims } from '../claims/queries.js';

export const selectReceipts = db =>
  db('receipts')
    .select('receipts.*', { receivedBy: 'users.displayName' })
    .join('users', 'users.id', 'receipts.userId');

/** SQL for how much there is to a receipt, in lines. An unknown item takes at least 20 bytes. */
export const LINES_OF_RECEIPT = `(SELECT COUNT(*) FROM receipt_lines WHERE receiptId = receipts.id)
  + (SELECT COUNT(*) FROM packs WHERE receiptId = receipts.id) + LENGTH(unknownItems) DIV 20`;

const lineKey = ({ receiptId, productId }) => `${receiptId} ${productId}`;

const toUnit = ({ lot, serial, expiry, qty, claimReason }) => ({
  lot,
  serial,
  expiry,
  qty,
  ...(claimReason && { claimReason }),
});

/** Gives rows of `selectReceipts` their lines. `describe` adds to each line what names its product. */
export const withLines = async (db, rows, describe = lines => lines) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const ofReceipts = table => db(table).whereIn('receiptId', ids).orderBy('id');
  const lines = groupBy(
    await describe(await ofReceipts('receipt_lines')),
    'receiptId',
  );
  const packs = groupBy(await ofReceipts('packs'), lineKey);
  return rows.map(row => ({
    ...row,
    isRecount: Boolean(row.isRecount),
    unknownItems: JSON.parse(row.unknownItems),
    lines: (lines[row.id] ?? []).map(line => ({
      toteId: row.toteId,
      ...line,
      overage: Boolean(line.overage),
      units: (packs[lineKey(line)] ?? []).map(toUnit),
    })),
  }));
};

/** As `withLines`, and with each receipt's `claim`. */
export const completeReceipts = async (db, rows, describe) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const claims = keyBy(
    await loadClaims(db, all => all.whereIn('receiptId', ids)),
    'receiptId',
  );
  return (await withLines(db, rows, describe)).map(receipt => ({
    ...receipt,
    claim: claims[receipt.id] ?? null,
  }));
};
