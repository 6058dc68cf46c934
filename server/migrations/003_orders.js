const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  // Lists are in order of `listedAt`: when a draft was made, and later when it was submitted.
  `CREATE TABLE orders (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    name VARCHAR(200) NOT NULL,
    poNumber VARCHAR(40),
    note VARCHAR(1000),
    status ENUM('draft', 'submitted', 'processing', 'shipped', 'invoiced', 'cancelled') NOT NULL DEFAULT 'draft',
    createdBy CHAR(36) CHARACTER SET ascii NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    submittedAt DATETIME(3),
    updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3),
    listedAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX byStore (storeId, listedAt),
    INDEX byStoreAndStatus (storeId, status, listedAt),
    INDEX byStatus (status, listedAt),
    INDEX byTime (listedAt),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (createdBy) REFERENCES users (id)
  ) ${OPTIONS}`,

  `CREATE TABLE order_lines (
    id CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
    orderId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    qty INT NOT NULL CHECK (qty BETWEEN 1 AND 9999),
    unitPrice DECIMAL(10, 2) NOT NULL,
    status ENUM('in_stock', 'low', 'out', 'discontinued') NOT NULL DEFAULT 'in_stock',
    PRIMARY KEY (orderId, productId),
    FOREIGN KEY (orderId) REFERENCES orders (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ${OPTIONS}`,
];
