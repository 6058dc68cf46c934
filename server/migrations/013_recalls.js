// A store keeps every answer to a recall, each with the lots and products that it was an answer to.
// The columns that the portal's tables gain are invisible, as in 007.
export default [
  // `lastExpiry` holds only while the lots are those that it was given for.
  // A withdrawn article has no `publishedAt`, so nothing that asks for the published ones finds it.
  `ALTER TABLE articles
    MODIFY publishedAt DATETIME(3),
    ADD updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3) INVISIBLE,
    ADD lastExpiry DATE INVISIBLE,
    ADD datedLotsChecksum INT UNSIGNED INVISIBLE`,

  `ALTER TABLE article_products
    ADD addedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) INVISIBLE`,
  `UPDATE article_products JOIN articles ON articles.id = articleId
    SET addedAt = articles.createdAt`,

  `ALTER TABLE recall_acknowledgements
    DROP PRIMARY KEY,
    ADD id INT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
    ADD PRIMARY KEY (storeId, articleId, id),
    ADD lotNumbers MEDIUMTEXT,
    ADD productIds MEDIUMTEXT,
    ADD checkAllLots BOOLEAN NOT NULL DEFAULT FALSE`,

  // What a stored answer was given to is not known, so it stands for the recall as it is now.
  async db => {
    await db.raw('SET SESSION group_concat_max_len = 16000000');
    await db.raw(`UPDATE recall_acknowledgements answer JOIN articles ON articles.id = answer.articleId
    SET answer.lotNumbers = articles.lotNumbers,
      answer.checkAllLots = articles.checkAllLots,
      answer.productIds = (SELECT GROUP_CONCAT(productId SEPARATOR '\n')
        FROM article_products WHERE article_products.articleId = articles.id)`);
  },
];
