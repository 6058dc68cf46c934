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

const LINE_COLUMNS = [
  'id',
  'expectedQty',
  'receivedQty',
  'damagedQty',
  'overage',
  'note',
];
const PACK_COLUMNS = ['lot', 'serial', 'expiry', 'qty', 'claimReason'];

const loadLines = async (db, receipts) => {
  const toteIds = new Map(receipts.map(({ id, toteId }) => [id, toteId]));
  const ofReceipts = (table, columns) =>
    db(table)
      .select('receiptId', 'productId', ...columns)
      .whereIn('receiptId', [...toteIds.keys()])
      .orderBy('id');
  const [lines, packs] = await Promise.all([
    ofReceipts('receipt_lines', LINE_COLUMNS),
    ofReceipts('packs', PACK_COLUMNS),
  ]);
  const units = new Map(lines.map(line => [lineKey(line), []]));
  packs.forEach(pack => units.get(lineKey(pack))?.push(toUnit(pack)));
  return mapInTurns(lines, line => ({
    toteId: toteIds.get(line.receiptId),
    ...line,
    overage: Boolean(line.overage),
    units: units.get(lineKey(line)),
  }));
};

/** Gives rows of `selectReceipts` their `lines` and `claim`. `describe` adds to each line what names its product. */
export const completeReceipts = async (db, rows, describe) => {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(row => row.id);
  // Packs and then claims, since each can be 20,000 rows, and others get a turn between.
  const bareLines = await loadLines(db, rows);
  const [lines, claims] = await Promise.all([
    describe(bareLines),
    loadClaims(db, all => all.whereIn('receiptId', ids)),
  ]);
  const linesOf = groupBy(lines, 'receiptId');
  const claimOf = keyBy(claims, 'receiptId');
  return rows.map(row => ({
    lines: linesOf[row.id] ?? [],
    claim: claimOf[row.id] ?? null,
    ...row,
    isRecount: Boolean(row.isRecount),
    unknownItems: JSON.parse(row.unknownItems),
  }));
};
