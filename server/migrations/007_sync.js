// What lets the server tell from its indexes alone whether anything has changed. The new columns
// are invisible, so the portal's SELECT * and its INSERTs without a column list work as before.
export const up = async db => {
  await db.raw(
    'ALTER TABLE orders ADD INDEX byChange (storeId, updatedAt, status)',
  );

  await db.raw(
    'ALTER TABLE label_batches ADD INDEX byChange (storeId, status, updatedAt)',
  );

  await db.raw(`ALTER TABLE invoices
    ADD updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3) INVISIBLE,
    ADD INDEX byChange (storeId, updatedAt)`);

  await db.raw(`ALTER TABLE articles
    ADD checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      publishedAt, title, body, IFNULL(recallNumber, ''), IFNULL(classification, ''),
      IFNULL(lotNumbers, ''), checkAllLots
    ))) STORED INVISIBLE,
    DROP INDEX open,
    ADD INDEX open (kind, isTerminated, publishedAt, checksum)`);
};

export const down = async db => {
  await db.raw('ALTER TABLE articles DROP checksum');
  await db.raw('ALTER TABLE invoices DROP INDEX byChange, DROP updatedAt');
  await db.raw('ALTER TABLE label_batches DROP INDEX byChange');
  await db.raw('ALTER TABLE orders DROP INDEX byChange');
};
