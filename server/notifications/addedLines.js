import { countOf } from '@amberline/rules/words';
import { findAddedLines } from '../receiving/addedLines.js';

const nameLines = ({ lineCount, qty, name }) =>
  lineCount === 1 ? `${qty} × ${name}` : countOf(lineCount, 'line');

/** Tells of what an invoice bills in a tote that was counted without it. It opens the `toteId`. */
export const aboutAddedLines = async (db, store, since) => {
  const byTote = findAddedLines(db, store, 'date >= :since', { since })
    .joinRaw('STRAIGHT_JOIN products ON products.id = productId')
    .select('toteId')
    .count({ lineCount: '*' })
    .max({ qty: 'qty', name: 'name' })
    .sum({ version: db.raw('CRC32(CONCAT(productId, qty))') })
    .groupBy('toteId');
  const totes = await db
    .from(byTote.as('summed'))
    .select('summed.*', 'invoiceId', 'number', 'orderId', 'updatedAt')
    .joinRaw('STRAIGHT_JOIN totes ON totes.id = toteId')
    .joinRaw('STRAIGHT_JOIN invoices ON invoices.id = invoiceId');
  return totes.map(tote => ({
    id: `${tote.toteId}:${tote.version}`,
    topic: 'orderStatus',
    subjectId: tote.orderId ?? tote.invoiceId,
    toteId: tote.toteId,
    title: `Invoice ${tote.number} now bills ${nameLines(tote)} that nobody was asked to count`,
    createdAt: tote.updatedAt,
  }));
};
