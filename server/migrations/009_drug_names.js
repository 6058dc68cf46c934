// A row is a brand with its `ingredients`, or an ingredient, which has none. `word` is the name's first.
export default [
  `CREATE TABLE drug_names (
    rowNo INT UNSIGNED PRIMARY KEY,
    word VARCHAR(255) NOT NULL,
    name VARCHAR(255) NOT NULL,
    ingredients TEXT NOT NULL,
    forms TEXT NOT NULL,
    checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|', word, name, ingredients, forms))) STORED,
    INDEX pages (rowNo, checksum)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci`,
];
