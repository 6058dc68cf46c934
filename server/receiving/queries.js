import {
  isReceived,
  shareContainer,
  toteKey,
} from '@amberline/rules/receiving';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { withProducts } from '../catalog/products.js';
import { loadLedger } from '../claims/ledger.js';
import { claimedPacks } from '../claims/queries.js';
import { containing } from '../database.js';
import { found } from '../http/errors.js';
import { groupByLines } from '../manyLines.js';
import { findAddedLines } from './addedLines.js';
import {
  completeReceipts,
  LINES_OF_RECEIPT,
  selectReceipts,
} from './receipts.js';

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

/** The rule is `toteKey`'s. This only spares it the many totes that could never pass. */
export const totesLabelledLike = (db, store, label) =>
  storeTotes(db, store)
    .where('barcode', 'like', containing(toteKey(label)))
    .whereRaw(TOTE_IS_IN_USE);

/** Each tote's receipt, and as many of the latest recounts as make one group of lines. */
const findReceipts = async (db, totes) => {
  const [recounts, firsts] = partition(
    await selectReceipts(db)
      .whereIn(
        'toteId',
        totes.map(tote => tote.id),
      )
      .orderBy('createdAt', 'desc'),
    'isRecount',
  );
  const [latest] = await groupByLines(db, recounts, {
    table: 'receipts',
    lineCount: LINES_OF_RECEIPT,
  });
  return [...firsts, ...latest.reverse()];
};

/** A tote's `lines` are what is expected until it is received, and those of its receipt after. */
export const completeTotes = async (db, store, totes) => {
  const describe = async lines =>
    sortBy(await withProducts(db, store, lines), line => line.product.name);

  const receipts = groupBy(
    await completeReceipts(db, await findReceipts(db, totes), describe),
    'toteId',
  );
  const unreceived = totes
    .filter(tote => !receipts[tote.id])
    .map(tote => tote.id);
  const expected = groupBy(
    unreceived.length > 0
      ? await describe(await loadExpectedLines(db, unreceived))
      : [],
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
    await findAddedLines(
      db,
      store,
      'invoices.id = :invoiceId AND totes.id = :id',
      { invoiceId, id },
    ),
  );

const loadSharers = async (db, store, tote) =>
  (
    await totesLabelledLike(db, store, tote.barcode)
      .where({ date: tote.invoiceDate })
      .whereNot({ invoiceId: tote.invoiceId })
  ).filter(other => shareContainer(tote, other));

/** A return may have claimed some of a line before its tote is received. */
const withReturns = async (db, store, { invoiceId, lines }) => {
  const productIds = lines.map(line => line.productId);
  const [ledger, packs] = await Promise.all([
    loadLedger(db, invoiceId),
    claimedPacks(db, store).whereIn('productId', productIds),
  ]);
  const packsOf = groupBy(packs, 'productId');
  return lines.map(line => ({
    ...line,
    unclaimed: ledger.left(line.productId),
    claimedSerials: (packsOf[line.productId] ?? []).map(pack => pack.serial),
  }));
};

export const loadTote = async (db, store, id) => {
  const row = await findTote(db, store, id);
  const [[tote], counters, addedLines, sharedWith] = await Promise.all([
    completeTotes(db, store, [row]),
    row.status === 'in_progress' ? loadCounters(db, row) : [],
    isReceived(row) ? loadAddedLines(db, store, row) : [],
    loadSharers(db, store, row),
  ]);
  const lines = isReceived(row)
    ? tote.lines
    : await withReturns(db, store, tote);
  return { ...tote, lines, counters, addedLines, sharedWith };
};
