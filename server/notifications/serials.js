// A tablet refuses a serial that it knows to be counted, but two that count at once don't know.
import { withCommas } from '@amberline/rules/words';
import { recentReceipts } from '../packs/queries.js';

const titleOf = ({ count, serial, name, barcode, otherBarcode }) => {
  const subject =
    count === 1
      ? `Serial ${serial} of ${name} was`
      : `${withCommas(count)} serials were`;
  return `${subject} counted twice, in ${[barcode, otherBarcode].sort().join(' and ')}`;
};

/** Tells of serials that were received in two totes. It opens the `toteId` of one. */
export const aboutSerialsCountedTwice = async (db, store) => {
  const twice = recentReceipts(db, store)
    .joinRaw('STRAIGHT_JOIN packs ON receiptId = receipts.id')
    .select('productId', 'serial')
    .max({ toteId: 'toteId', createdAt: 'receipts.createdAt' })
    .min({ otherId: 'toteId' })
    .where('serial', '<>', '')
    .groupBy('productId', 'serial')
    .havingRaw('COUNT(DISTINCT receiptId) > 1');
  const byTotes = db
    .from(twice.as('twice'))
    .joinRaw('STRAIGHT_JOIN products ON products.id = productId')
    .select('toteId', 'otherId')
    .count({ count: '*' })
    .max({ serial: 'serial', name: 'name', createdAt: 'createdAt' })
    .groupBy('toteId', 'otherId');
  const pairs = await db
    .from(byTotes.as('pairs'))
    .select('pairs.*', 'tote.invoiceId', 'orderId', 'tote.barcode', {
      otherBarcode: 'other.barcode',
    })
    .joinRaw('STRAIGHT_JOIN totes tote ON tote.id = toteId')
    .joinRaw('STRAIGHT_JOIN totes other ON other.id = otherId')
    .joinRaw('STRAIGHT_JOIN invoices ON invoices.id = tote.invoiceId');
  return pairs.map(pair => ({
    id: `${pair.toteId}:${pair.otherId}`,
    topic: 'orderStatus',
    subjectId: pair.orderId ?? pair.invoiceId,
    toteId: pair.toteId,
    title: titleOf(pair),
    createdAt: pair.createdAt,
  }));
};
