import { countOf } from '@amberline/rules/words';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { withProducts } from '../catalog/products.js';
import { findAddedLines } from '../receiving/addedLines.js';
import { storeTotes } from '../receiving/queries.js';
import { versionOf } from '../sync/checksums.js';

const nameLines = lines =>
  lines.length === 1
    ? `${lines[0].qty} × ${lines[0].product.name}`
    : countOf(lines.length, 'line');

/** Tells of what an invoice bills in a tote that was counted without it. It opens the `toteId`. */
export const aboutAddedLines = async (db, store, since) => {
  const added = await findAddedLines(db, store, all =>
    all.where('date', '>=', since),
  );
  if (added.length === 0) {
    return [];
  }
  const byTote = groupBy(
    await withProducts(db, store, sortBy(added, 'productId')),
    'toteId',
  );
  const totes = await storeTotes(db, store)
    .select('orderId', 'invoices.updatedAt')
    .whereIn('totes.id', Object.keys(byTote));
  return totes.map(({ id, invoiceId, invoiceNumber, orderId, updatedAt }) => ({
    id: `${id}:${versionOf(byTote[id].map(line => [line.productId, line.qty]))}`,
    topic: 'orderStatus',
    subjectId: orderId ?? invoiceId,
    toteId: id,
    title: `Invoice ${invoiceNumber} now bills ${nameLines(byTote[id])} that nobody was asked to count`,
    createdAt: updatedAt,
  }));
};
