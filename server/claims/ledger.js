import { leftAfter, unclaimedOn, worthOf } from '@amberline/rules/returns';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import { INVOICE_LINE } from '../sync/checksums.js';
import { loadBareClaims } from './queries.js';

/**
 * Keeps count of what an invoice still has to give, once `claims` have had theirs. The portal may
 * change its lines at any moment, so the `invoiceChecksum` is of this very reading.
 */
export const openLedger = async (db, invoiceId, claims) => {
  const invoiceLines = await db('invoice_lines')
    .select('productId', 'qtyShipped', 'unitPrice')
    .select({ checksum: db.raw(INVOICE_LINE) })
    .where({ invoiceId });
  const billed = groupBy(invoiceLines, 'productId');
  const claimed = groupBy(
    claims.flatMap(({ status, lines }) =>
      lines.map(line => ({ status, lines: [line] })),
    ),
    ({ lines }) => lines[0].productId,
  );

  /** A product's `{ qty, amount }`. */
  const left = memoize(productId =>
    unclaimedOn(
      { lines: billed[productId] ?? [], claims: claimed[productId] ?? [] },
      productId,
    ),
  );

  /** Uses up a claim's line, and answers with it. */
  const take = line => {
    const rest = left(line.productId);
    Object.assign(rest, leftAfter(rest, [line]));
    return line;
  };

  /** As `take`, for a line that is worth its share of what is left. */
  const takeShare = line =>
    take({ ...line, amount: worthOf(line.qty, left(line.productId)) });

  const invoiceChecksum = sumBy(invoiceLines, 'checksum');
  return { invoiceChecksum, left, take, takeShare };
};

/** The ledger once all of the invoice's claims have had theirs. */
export const loadLedger = async (db, invoiceId) =>
  openLedger(db, invoiceId, await loadBareClaims(db, invoiceId));
