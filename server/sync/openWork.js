// The `{ id, version }` of everything that a store has not finished with. A device asks for
// one of these when its area has changed, and then fetches only what it doesn't have.
import { storeBatches } from '../labels/batches.js';
import { storeTotes, TOTE_IS_IN_USE } from '../receiving/queries.js';
import { DRAFT, INVOICE_LINE, versionOf } from './checksums.js';

const toVersions = rows =>
  rows.map(({ id, ...parts }) => ({ id, version: versionOf(parts) }));

const drafts = async (db, store) =>
  toVersions(
    await db('orders')
      .select('id', { checksum: db.raw(DRAFT) })
      .where({ storeId: store.id, status: 'draft' })
      .orderBy('listedAt', 'desc'),
  );

const batches = async (db, store) =>
  toVersions(
    await storeBatches(db, store)
      .select('id', 'updatedAt')
      .where({ status: 'open' })
      .orderBy('createdAt', 'desc'),
  );

const totes = async (db, store) =>
  toVersions(
    await storeTotes(db, store)
      .select({
        checksum: db.raw(
          `(SELECT SUM(${INVOICE_LINE}) FROM invoice_lines WHERE toteId = totes.id)`,
        ),
        counters: db.raw(
          '(SELECT COUNT(*) FROM tote_counters WHERE toteId = totes.id)',
        ),
        claims: db.raw(
          '(SELECT SUM(CRC32(CONCAT(id, status))) FROM claims WHERE claims.invoiceId = totes.invoiceId)',
        ),
      })
      .whereNot({ status: 'received' })
      .whereRaw(TOTE_IS_IN_USE)
      .orderBy('date', 'desc')
      .orderBy('totes.id'),
  );

export const OPEN_WORK = { drafts, batches, totes };
