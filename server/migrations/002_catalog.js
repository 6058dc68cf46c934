const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  // The database keeps `checksum` itself, so it also follows what the portal writes.
  `CREATE TABLE products (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    rowNo INT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
    itemNumber VARCHAR(20) NOT NULL UNIQUE,
    ndc VARCHAR(20),
    innerNdcs VARCHAR(1000),
    upc VARCHAR(14),
    gtin VARCHAR(14),
    name VARCHAR(255) NOT NULL,
    genericName VARCHAR(255),
    brandName VARCHAR(255),
    manufacturer VARCHAR(255),
    size VARCHAR(60) NOT NULL DEFAULT '',
    units DOUBLE,
    unit VARCHAR(10),
    packQty INT NOT NULL DEFAULT 1,
    description VARCHAR(1000),
    imageUrl VARCHAR(1000),
    rx BOOLEAN NOT NULL DEFAULT FALSE,
    deaSchedule VARCHAR(4),
    serialized BOOLEAN NOT NULL DEFAULT FALSE,
    discontinued BOOLEAN NOT NULL DEFAULT FALSE,
    equivalenceGroup VARCHAR(40),
    checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      itemNumber, IFNULL(ndc, ''), IFNULL(innerNdcs, ''), IFNULL(upc, ''), IFNULL(gtin, ''),
      name, IFNULL(genericName, ''), IFNULL(brandName, ''), IFNULL(manufacturer, ''),
      size, IFNULL(units, 0), IFNULL(unit, ''), packQty, IFNULL(description, ''),
      IFNULL(imageUrl, ''), rx, IFNULL(deaSchedule, ''), serialized, discontinued,
      IFNULL(equivalenceGroup, '')
    ))) STORED,
    INDEX pages (rowNo, checksum),
    INDEX equivalents (equivalenceGroup, size, packQty)
  ) ${OPTIONS}`,

  // Apart from products, because adding an order line waits for any uncommitted write to its product's row.
  `CREATE TABLE stock (
    productId CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    qtyAvailable INT NOT NULL,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`,

  `CREATE TABLE prices (
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    tier VARCHAR(40) NOT NULL,
    unitPrice DECIMAL(10, 2) NOT NULL,
    PRIMARY KEY (productId, tier),
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`,

  `CREATE TABLE promotions (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    title VARCHAR(200) NOT NULL,
    startsAt DATE NOT NULL,
    endsAt DATE NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX (endsAt)
  ) ${OPTIONS}`,

  `CREATE TABLE promotion_items (
    promotionId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    promoPrice DECIMAL(10, 2) NOT NULL,
    PRIMARY KEY (productId, promotionId),
    FOREIGN KEY (promotionId) REFERENCES promotions (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`,
];
