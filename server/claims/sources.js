// Which of a store's invoices a pack on its shelf can be returned against.
import { recentSince } from '@amberline/rules/receiving';
import { unclaimedOn } from '@amberline/rules/returns';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { findPackIds, storePacks } from '../packs/queries.js';

/** The store's invoice lines for a product. */
export const loadBilled = (db, store, productId) =>
  db('invoices')
    .select('billed.*', 'number', 'date', { toteStatus: 'status' })
    .joinRaw(
      'STRAIGHT_JOIN invoice_lines billed ON billed.invoiceId = invoices.id',
    )
    .leftJoin('totes', 'totes.id', 'toteId')
    .where({ storeId: store.id, productId });

/** These invoices' claims, with no more than their lines for the product. */
const loadClaimed = async (db, invoiceIds, productId) => {
  const rows = await db('claims')
    .select('invoiceId', 'status', 'productId', 'qty', 'claim_lines.amount')
    .join('claim_lines', 'claimId', 'claims.id')
    .whereIn('invoiceId', invoiceIds)
    .where({ productId });
  return rows.map(({ invoiceId, status, ...line }) => ({
    invoiceId,
    status,
    lines: [line],
  }));
};

/** The ids of the invoices under which the product was scanned in with this lot or serial. */
const invoicesThatBrought = async (db, store, productId, mark) =>
  mark
    ? storePacks(db, store)
        .where({ productId })
        .whereIn('packs.id', await findPackIds(db, store, mark))
        .pluck('invoiceId')
    : [];

/**
 * Each invoice that still has some of the product to claim, with that `qty` and `amount`. The likeliest
 * comes first: the one that brought the serial, or the lot, and then the latest that has arrived.
 */
export const loadSources = async (db, store, { productId, lot, serial }) => {
  const billed = groupBy(await loadBilled(db, store, productId), 'invoiceId');
  const claims = groupBy(
    await loadClaimed(db, Object.keys(billed), productId),
    'invoiceId',
  );
  const withSerial = await invoicesThatBrought(db, store, productId, serial);
  const withLot = await invoicesThatBrought(db, store, productId, lot);
  const since = recentSince(store.today);
  const hasArrived = line =>
    line.toteStatus === 'received' || line.date < since;

  const sources = Object.entries(billed).map(([invoiceId, lines]) => ({
    invoiceId,
    invoiceNumber: lines[0].number,
    invoiceDate: lines[0].date,
    ...unclaimedOn({ lines, claims: claims[invoiceId] ?? [] }, productId),
  }));
  return orderBy(
    sources.filter(source => source.qty > 0),
    [
      ({ invoiceId }) => withSerial.includes(invoiceId),
      ({ invoiceId }) => withLot.includes(invoiceId),
      ({ invoiceId }) => billed[invoiceId].some(hasArrived),
      'invoiceDate',
      'invoiceId',
    ],
  ).reverse();
};
