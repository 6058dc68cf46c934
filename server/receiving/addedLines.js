// What an invoice bills in a received tote beyond what its clerks were shown or found. Nobody
// looked for it, so it is neither received nor claimed.

const ACCOUNTED_FOR = 'GREATEST(expectedQty, receivedQty - damagedQty)';

const ADDED_TO_TOTE = `SUM(qtyShipped) - IFNULL(MAX(${ACCOUNTED_FOR}), 0)`;

// A line that only moves from one received tote to another adds nothing to the invoice.
const ADDED_TO_INVOICE = `
  (SELECT SUM(qtyShipped) FROM invoice_lines JOIN totes ON totes.id = invoice_lines.toteId
    WHERE invoice_lines.invoiceId = added.invoiceId AND productId = added.productId
      AND status = 'received')
  - (SELECT IFNULL(SUM(${ACCOUNTED_FOR}), 0) FROM totes
    JOIN receipts ON receipts.toteId = totes.id JOIN receipt_lines ON receiptId = receipts.id
    WHERE invoiceId = added.invoiceId AND productId = added.productId AND NOT isRecount)`;

/** A query of the `{ toteId, productId, qty }` of each, among the store's invoices and totes that `filter` picks. */
export const findAddedLines = (db, store, filter) => {
  const added = db('invoices')
    .select('totes.invoiceId', 'receipts.toteId', 'invoice_lines.productId')
    .select({ qty: db.raw(ADDED_TO_TOTE) })
    .joinRaw('STRAIGHT_JOIN totes ON totes.invoiceId = invoices.id')
    .joinRaw('STRAIGHT_JOIN receipts ON receipts.toteId = totes.id')
    .joinRaw(
      'STRAIGHT_JOIN invoice_lines FORCE INDEX (toteId) ON invoice_lines.toteId = totes.id',
    )
    .leftJoin('receipt_lines', {
      'receipt_lines.receiptId': 'receipts.id',
      'receipt_lines.productId': 'invoice_lines.productId',
    })
    .where({ storeId: store.id, isRecount: false })
    .where(filter)
    .groupBy('totes.invoiceId', 'receipts.toteId', 'invoice_lines.productId')
    .having('qty', '>', 0);
  const lines = db.from(added.as('added')).select('toteId', 'productId', {
    qty: db.raw(`CAST(LEAST(qty, ${ADDED_TO_INVOICE}) AS SIGNED)`),
  });
  return db.from(lines.as('capped')).where('qty', '>', 0);
};
