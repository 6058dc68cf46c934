import groupBy from 'lodash/groupBy.js';
import { found } from '../http/errors.js';
import { pageByDate } from '../http/paging.js';

const PRODUCT_COLUMNS = ['itemNumber', 'name', 'ndc', 'size', 'packQty'];

const selectClaims = db =>
  db('claims')
    .select('claims.*', 'toteId', 'accountNumber', {
      invoiceNumber: 'number',
      toteBarcode: 'barcode',
      claimedBy: 'displayName',
    })
    .join('invoices', 'invoices.id', 'claims.invoiceId')
    .join('stores', 'stores.id', 'invoices.storeId')
    .leftJoin('receipts', 'receipts.id', 'receiptId')
    .leftJoin('totes', 'totes.id', 'toteId')
    .leftJoin(
      'users',
      'users.id',
      db.raw('IFNULL(claims.userId, receipts.userId)'),
    );

const withLines = async (db, claims) => {
  if (claims.length === 0) {
    return [];
  }
  const lines = groupBy(
    await db('claim_lines')
      .select('claim_lines.*', ...PRODUCT_COLUMNS)
      .join('products', 'products.id', 'productId')
      .whereIn(
        'claimId',
        claims.map(claim => claim.id),
      )
      .orderBy('lineNo'),
    'claimId',
  );
  return claims.map(claim => ({
    ...claim,
    lines: (lines[claim.id] ?? []).map(({ claimId, lineNo, ...line }) => line),
  }));
};

/** The claims that `filter` picks, oldest first, each with its lines. */
export const loadClaims = async (db, filter) =>
  withLines(
    db,
    await selectClaims(db)
      .where(filter)
      .orderBy(['claims.createdAt', 'claims.id']),
  );

/** An invoice's claims with their lines, in no order and without their tote, store or author. */
export const loadBareClaims = async (db, invoiceId) =>
  withLines(db, await db('claims').where({ invoiceId }));

/** Refuses with 404 unless `filter` picks it. */
export const loadClaim = async (db, id, filter) => {
  const [claim] = await loadClaims(db, { 'claims.id': id, ...filter });
  return found(claim, 'claim');
};

/** One page of the claims that `filter` picks and that have one of the statuses. */
export const pageOfClaims = async (db, filter, { status, ...page }, order) => {
  const { items, nextCursor } = await pageByDate(
    selectClaims(db).where(filter).whereIn('claims.status', status),
    page,
    {
      table: 'claims',
      column: 'createdAt',
      order,
      lineCount: '(SELECT COUNT(*) FROM claim_lines WHERE claimId = claims.id)',
    },
  );
  return { items: await withLines(db, items), nextCursor };
};

/** The `productId` and `serial` of each pack on a claim of the store's that was not declined. */
export const claimedPacks = (db, store) =>
  db('invoices')
    .select('productId', 'serial')
    .join('claims', 'invoiceId', 'invoices.id')
    .joinRaw('STRAIGHT_JOIN claim_lines ON claimId = claims.id')
    .where({ storeId: store.id })
    .whereNot({ status: 'declined' })
    .whereNotNull('serial');

export const packKey = ({ productId, serial }) => `${productId} ${serial}`;

/**
 * A Set with the `packKey` of each of these packs that is among the `claimedPacks`.
 * Until the caller is done, nobody else at the store can claim a serial, whatever its invoice.
 */
export const loadClaimedPacks = async (trx, store, packs) => {
  const serials = packs.map(pack => pack.serial).filter(Boolean);
  if (serials.length === 0) {
    return new Set();
  }
  await trx('serial_locks').insert({ storeId: store.id }).onConflict().merge();
  const claimed = await claimedPacks(trx, store).whereIn('serial', serials);
  return new Set(claimed.map(packKey));
};
