// What lets the server tell from its indexes alone whether anything has changed. The new columns
// are invisible, so the portal's SELECT * and its INSERTs without a column list work as before.
export default [
  'ALTER TABLE orders ADD INDEX byChange (storeId, updatedAt, status)',

  'ALTER TABLE label_batches ADD INDEX byChange (storeId, status, updatedAt)',

  `ALTER TABLE invoices
    ADD updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3) INVISIBLE,
    ADD INDEX byChange (storeId, updatedAt)`,

  `ALTER TABLE articles
    ADD checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      publishedAt, title, body, IFNULL(recallNumber, ''), IFNULL(classification, ''),
      IFNULL(lotNumbers, ''), checkAllLots
    ))) STORED INVISIBLE,
    DROP INDEX open,
    ADD INDEX open (kind, isTerminated, publishedAt, checksum)`,
];
