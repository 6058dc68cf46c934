const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  `CREATE TABLE articles (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    kind ENUM('news', 'recall', 'newsletter') NOT NULL,
    title VARCHAR(300) NOT NULL,
    body MEDIUMTEXT NOT NULL,
    publishedAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    recallNumber VARCHAR(40),
    classification VARCHAR(40),
    isTerminated BOOLEAN NOT NULL DEFAULT FALSE,
    lotNumbers MEDIUMTEXT,
    checkAllLots BOOLEAN NOT NULL DEFAULT FALSE,
    INDEX byKind (kind, publishedAt),
    INDEX (publishedAt),
    INDEX open (kind, isTerminated, publishedAt)
  ) ${OPTIONS}`,

  `CREATE TABLE article_products (
    articleId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    PRIMARY KEY (articleId, productId),
    FOREIGN KEY (articleId) REFERENCES articles (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ${OPTIONS}`,

  `CREATE TABLE recall_acknowledgements (
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    articleId CHAR(36) CHARACTER SET ascii NOT NULL,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    qtyFound INT NOT NULL,
    acknowledgedAt DATETIME(3) NOT NULL,
    PRIMARY KEY (storeId, articleId),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (articleId) REFERENCES articles (id),
    FOREIGN KEY (userId) REFERENCES users (id)
  ) ${OPTIONS}`,
];
