const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export const up = async db => {
  await db.raw(`CREATE TABLE retail_prices (
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    price DECIMAL(10, 2) NOT NULL CHECK (price > 0),
    PRIMARY KEY (storeId, productId),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`);

  // Counts a store's writes, so that a sync needn't read thousands of prices to notice one.
  await db.raw(`CREATE TABLE retail_price_versions (
    storeId CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    version INT UNSIGNED NOT NULL DEFAULT 1,
    FOREIGN KEY (storeId) REFERENCES stores (id)
  ) ${OPTIONS}`);
};

export const down = db =>
  db.raw('DROP TABLE retail_price_versions, retail_prices');
