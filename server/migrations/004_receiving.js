const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  `CREATE TABLE invoices (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    number VARCHAR(40) NOT NULL UNIQUE,
    date DATE NOT NULL,
    total DECIMAL(12, 2) NOT NULL,
    orderId CHAR(36) CHARACTER SET ascii,
    INDEX byStore (storeId, date),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (orderId) REFERENCES orders (id) ON DELETE SET NULL
  ) ${OPTIONS}`,

  `CREATE TABLE totes (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    barcode VARCHAR(64) NOT NULL,
    status ENUM('expected', 'in_progress', 'received') NOT NULL DEFAULT 'expected',
    UNIQUE (invoiceId, barcode),
    FOREIGN KEY (invoiceId) REFERENCES invoices (id) ON DELETE CASCADE
  ) ${OPTIONS}`,

  `CREATE TABLE invoice_lines (
    invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    lineNo INT NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    qtyShipped INT NOT NULL,
    unitPrice DECIMAL(10, 2) NOT NULL,
    toteId CHAR(36) CHARACTER SET ascii,
    PRIMARY KEY (invoiceId, lineNo),
    INDEX byProduct (productId, invoiceId),
    FOREIGN KEY (invoiceId) REFERENCES invoices (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id),
    FOREIGN KEY (toteId) REFERENCES totes (id) ON DELETE SET NULL
  ) ${OPTIONS}`,

  // No cascade from totes: an invoice that has a receipt can't be deleted.
  `CREATE TABLE receipts (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    toteId CHAR(36) CHARACTER SET ascii NOT NULL,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    isRecount BOOLEAN NOT NULL,
    note VARCHAR(1000),
    unknownItems MEDIUMTEXT NOT NULL,
    receivedAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX (createdAt),
    FOREIGN KEY (toteId) REFERENCES totes (id),
    FOREIGN KEY (userId) REFERENCES users (id)
  ) ${OPTIONS}`,

  `CREATE TABLE receipt_lines (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    receiptId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    expectedQty INT NOT NULL,
    receivedQty INT NOT NULL CHECK (receivedQty >= 0),
    damagedQty INT NOT NULL,
    overage BOOLEAN NOT NULL,
    note VARCHAR(1000),
    units MEDIUMTEXT NOT NULL,
    UNIQUE (receiptId, productId),
    FOREIGN KEY (receiptId) REFERENCES receipts (id),
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ${OPTIONS}`,

  `CREATE TABLE claims (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    receiptId CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
    amount DECIMAL(12, 2) NOT NULL,
    status ENUM('open', 'credited', 'declined') NOT NULL DEFAULT 'open',
    FOREIGN KEY (receiptId) REFERENCES receipts (id)
  ) ${OPTIONS}`,
];
