import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { loadClaims } from '../claims/queries.js';
import { mapInTurns } from '../workers/mapInTurns.js';

export const selectReceipts = db =>
  db('receipts')
    .select('receipts.*', { receivedBy: 'users.displayName' })
    .join('users', 'users.id', 'receipts.userId');

export const isRecount = async (db, { id }) =>
  Boolean(await db('receipts').where({ id, isRecount: true }).first('id'));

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

/** Gives rows of `selectReceipts` their lines. */
export const withLines = async (db, rows) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  const ofReceipts = table => db(table).whereIn('receiptId', ids).orderBy('id');
  const [lines, packs] = await Promise.all([
    ofReceipts('receipt_lines'),
    ofReceipts('packs'),
  ]);
  const packsByLine = groupBy(packs, lineKey);
  const linesByReceipt = groupBy(lines, 'receiptId');
  const receipts = [];
  for (const row of rows) {
    receipts.push({
      ...row,
      isRecount: Boolean(row.isRecount),
      unknownItems: JSON.parse(row.unknownItems),
      lines: await mapInTurns(linesByReceipt[row.id] ?? [], line => ({
        toteId: row.toteId,
        ...line,
        overage: Boolean(line.overage),
        units: (packsByLine[lineKey(line)] ?? []).map(toUnit),
      })),
    });
  }
  return receipts;
};

/** As `withLines`, and with each receipt's `claim`. `describe` adds to each line what names its product. */
export const completeReceipts = async (db, rows, describe) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  // Packs and then claims, since each can be 20,000 rows, and others get a turn between.
  const receipts = await withLines(db, rows);
  const [lines, claims] = await Promise.all([
    describe(receipts.flatMap(receipt => receipt.lines)),
    loadClaims(db, all => all.whereIn('receiptId', ids)),
  ]);
  const linesOf = groupBy(lines, 'receiptId');
  const claimOf = keyBy(claims, 'receiptId');
  return receipts.map(receipt => ({
    ...receipt,
    lines: linesOf[receipt.id] ?? [],
    claim: claimOf[receipt.id] ?? null,
  }));
};
