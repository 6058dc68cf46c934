import chunk from 'lodash/chunk.js';

const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

const LINES_AT_ONCE = 2000;

const copyUnits = async db => {
  let lastId = '';
  while (lastId !== undefined) {
    const lines = await db('receipt_lines')
      .select('receipt_lines.id', 'receiptId', 'storeId', 'productId', 'units')
      .joinRaw('STRAIGHT_JOIN receipts ON receipts.id = receiptId')
      .joinRaw('STRAIGHT_JOIN totes ON totes.id = toteId')
      .joinRaw('STRAIGHT_JOIN invoices ON invoices.id = invoiceId')
      .where('receipt_lines.id', '>', lastId)
      .whereNot({ units: '[]' })
      .orderBy('receipt_lines.id')
      .limit(LINES_AT_ONCE);
    const packs = lines.flatMap(({ id, units, ...line }) =>
      JSON.parse(units).map(unit => ({ ...line, ...unit })),
    );
    for (const some of chunk(packs, LINES_AT_ONCE)) {
      await db('packs').insert(some);
    }
    lastId = lines.at(-1)?.id;
  }
};

// Lots and serials move out of each receipt line's JSON, to where they can be looked up.
export default [
  `CREATE TABLE packs (
    id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    receiptId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    lot VARCHAR(500),
    serial VARCHAR(500),
    expiry DATE,
    qty INT NOT NULL,
    claimReason VARCHAR(40),
    bareLot VARCHAR(500) AS (REPLACE(REPLACE(lot, '-', ''), ' ', '')) STORED,
    INDEX byLot (storeId, bareLot(20)),
    INDEX bySerial (storeId, serial(20)),
    INDEX byProduct (storeId, productId),
    FOREIGN KEY (receiptId, productId) REFERENCES receipt_lines (receiptId, productId)
  ) ${OPTIONS}`,
  copyUnits,
  'ALTER TABLE receipt_lines DROP units',
];
