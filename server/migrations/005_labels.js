const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  `CREATE TABLE label_batches (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    name VARCHAR(200) NOT NULL,
    status ENUM('open', 'printed') NOT NULL DEFAULT 'open',
    showPrice BOOLEAN NOT NULL DEFAULT FALSE,
    createdBy CHAR(36) CHARACTER SET ascii NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3),
    INDEX byStore (storeId, createdAt),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (createdBy) REFERENCES users (id)
  ) ${OPTIONS}`,

  `CREATE TABLE label_items (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
    batchId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    copies INT NOT NULL CHECK (copies BETWEEN 1 AND 99),
    PRIMARY KEY (batchId, productId),
    FOREIGN KEY (batchId) REFERENCES label_batches (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ${OPTIONS}`,
];
