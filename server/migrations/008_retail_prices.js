const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  `CREATE TABLE retail_prices (
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    price DECIMAL(10, 2) NOT NULL CHECK (price > 0),
    PRIMARY KEY (storeId, productId),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`,
];
