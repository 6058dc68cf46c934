// The column is invisible, so the portal's SELECT * and its INSERTs without a column list work as
// before. Only a refrigerated product's checksum changes, so no tablet fetches the whole catalog.
export const up = async db => {
  await db.raw(
    'ALTER TABLE products ADD refrigerated BOOLEAN NOT NULL DEFAULT FALSE INVISIBLE',
  );
  await db.raw(`ALTER TABLE products
    MODIFY checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      itemNumber, IFNULL(ndc, ''), IFNULL(innerNdcs, ''), IFNULL(upc, ''), IFNULL(gtin, ''),
      name, IFNULL(genericName, ''), IFNULL(brandName, ''), IFNULL(manufacturer, ''),
      size, IFNULL(units, 0), IFNULL(unit, ''), packQty, IFNULL(description, ''),
      IFNULL(imageUrl, ''), rx, IFNULL(deaSchedule, ''), serialized, discontinued,
      IFNULL(equivalenceGroup, ''), IF(refrigerated, 'refrigerated', NULL)
    ))) STORED`);
};

export const down = () => {
  throw new Error(
    'To go back to before the refrigerated column, restore a backup.',
  );
};
