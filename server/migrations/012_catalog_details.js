export default [
  // So that one tier's prices can be read without every other's.
  'ALTER TABLE prices ADD INDEX byTier (tier, productId, unitPrice)',

  // Room for "Schedule III". Cut to four characters, "C-III" would read as "C-II".
  `ALTER TABLE products
    MODIFY deaSchedule VARCHAR(20),
    ADD refrigerated BOOLEAN NOT NULL DEFAULT FALSE INVISIBLE`,

  // Only a refrigerated product's checksum changes, so no tablet fetches the whole catalog.
  `ALTER TABLE products
    MODIFY checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      itemNumber, IFNULL(ndc, ''), IFNULL(innerNdcs, ''), IFNULL(upc, ''), IFNULL(gtin, ''),
      name, IFNULL(genericName, ''), IFNULL(brandName, ''), IFNULL(manufacturer, ''),
      size, IFNULL(units, 0), IFNULL(unit, ''), packQty, IFNULL(description, ''),
      IFNULL(imageUrl, ''), rx, IFNULL(deaSchedule, ''), serialized, discontinued,
      IFNULL(equivalenceGroup, ''), IF(refrigerated, 'refrigerated', NULL)
    ))) STORED`,
];
