import sumBy from 'lodash/sumBy.js';

const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

// 1.0 kept only a claim's amount. Its lines are what the receipt lacked, and they share that
// amount by their invoiced worth, or evenly if the invoice no longer prices them all.
const linesOf = async (db, claim) => {
  const lacking = await db('receipt_lines')
    .select('receipt_lines.*', {
      price: db.raw(
        `(SELECT SUM(qtyShipped * unitPrice) / SUM(qtyShipped) FROM invoice_lines
          WHERE invoiceId = ? AND productId = receipt_lines.productId AND qtyShipped > 0)`,
        [claim.invoiceId],
      ),
    })
    .where({ receiptId: claim.receiptId })
    .whereRaw('expectedQty > receivedQty - damagedQty')
    .orderBy('id');
  const isPriced =
    lacking.every(line => line.price !== null) &&
    lacking.some(line => line.price > 0);
  const losses = lacking
    .flatMap(({ productId, expectedQty, receivedQty, damagedQty, price }) => {
      const short = Math.max(expectedQty - receivedQty, 0);
      const damaged = expectedQty - receivedQty + damagedQty - short;
      return Object.entries({ short, damaged }).map(([reason, qty]) => ({
        productId,
        reason,
        qty,
        worth: qty * (isPriced ? price : 1),
      }));
    })
    .filter(loss => loss.qty > 0);

  let centsLeft = Math.round(claim.amount * 100);
  return losses.map(({ worth, ...loss }, at) => {
    const cents =
      worth &&
      Math.round((centsLeft * worth) / sumBy(losses.slice(at), 'worth'));
    centsLeft -= cents;
    return { ...loss, claimId: claim.id, lineNo: at + 1, amount: cents / 100 };
  });
};

const addClaimLines = async db => {
  for (const claim of await db('claims')) {
    for (const line of await linesOf(db, claim)) {
      await db('claim_lines').insert(line);
    }
  }
};

// A claim belongs to an invoice, and has lines with reasons. It need not come from a receipt.
// A return that takes several invoices is several claims, each `madeWithId` of the first.
export default [
  `ALTER TABLE claims
    MODIFY receiptId CHAR(36) CHARACTER SET ascii,
    ADD invoiceId CHAR(36) CHARACTER SET ascii,
    ADD createdAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3),
    ADD invoiceChecksum BIGINT UNSIGNED INVISIBLE,
    ADD userId CHAR(36) CHARACTER SET ascii,
    ADD madeWithId CHAR(36) CHARACTER SET ascii INVISIBLE,
    ADD note VARCHAR(1000),
    ADD creditedAmount DECIMAL(12, 2),
    ADD wholesalerNote VARCHAR(1000),
    ADD settledAt DATETIME(3),
    ADD INDEX byStatus (status, createdAt),
    ADD INDEX (madeWithId)`,
  `UPDATE claims
    JOIN receipts ON receipts.id = receiptId JOIN totes ON totes.id = toteId
    SET claims.invoiceId = totes.invoiceId, claims.createdAt = receipts.createdAt,
      creditedAmount = CASE claims.status WHEN 'credited' THEN amount WHEN 'declined' THEN 0 END,
      invoiceChecksum = (
        SELECT IFNULL(SUM(CRC32(CONCAT_WS(' ', productId, qtyShipped, unitPrice, billed.toteId))), 0)
        FROM invoice_lines billed WHERE billed.invoiceId = totes.invoiceId)`,
  `ALTER TABLE claims
    MODIFY invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    ADD FOREIGN KEY (invoiceId) REFERENCES invoices (id),
    ADD FOREIGN KEY (userId) REFERENCES users (id) ON DELETE SET NULL`,

  `CREATE TABLE claim_lines (
    claimId CHAR(36) CHARACTER SET ascii NOT NULL,
    lineNo INT NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    reason VARCHAR(40) NOT NULL,
    qty INT NOT NULL CHECK (qty > 0),
    lot VARCHAR(500),
    serial VARCHAR(500),
    amount DECIMAL(12, 2) NOT NULL,
    PRIMARY KEY (claimId, lineNo),
    FOREIGN KEY (claimId) REFERENCES claims (id),
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ${OPTIONS}`,
  addClaimLines,
];
