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

const addedLinesWhere = condition => `
  SELECT toteId, productId, CAST(LEAST(qty, ${ADDED_TO_INVOICE}) AS SIGNED) AS qty FROM (
    SELECT totes.invoiceId, receipts.toteId, invoice_lines.productId, ${ADDED_TO_TOTE} AS qty
    FROM invoices
    STRAIGHT_JOIN totes ON totes.invoiceId = invoices.id
    STRAIGHT_JOIN receipts ON receipts.toteId = totes.id
    STRAIGHT_JOIN invoice_lines FORCE INDEX (toteId) ON invoice_lines.toteId = totes.id
    LEFT JOIN receipt_lines
      ON receiptId = receipts.id AND receipt_lines.productId = invoice_lines.productId
    WHERE storeId = :storeId AND NOT isRecount AND (${condition})
    GROUP BY totes.invoiceId, receipts.toteId, invoice_lines.productId HAVING qty > 0
  ) added`;

/** A query of the `{ toteId, productId, qty }` of each, among the store's invoices and totes that meet the SQL `condition`. */
export const findAddedLines = (db, store, condition, values) =>
  db
    .fromRaw(`(${addedLinesWhere(condition)}) capped`, {
      storeId: store.id,
      ...values,
    })
    .where('qty', '>', 0);
