import { crc32 } from 'node:zlib';
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import { insertAll, upsertAll } from '../database.js';

const toRow = ({ productIds, lotNumbers, ...fields }) => ({
  ...fields,
  lotNumbers: lotNumbers.join('\n'),
  datedLotsChecksum: crc32(lotNumbers.join('\n')),
});

const keyOf = ({ articleId, productId }) => articleId + productId;

/**
 * Adds articles, or replaces all but their columns to `keep`. A link that stays is left alone, so
 * that its `addedAt` is true.
 */
export const saveArticles = async (trx, articles, { keep = [] } = {}) => {
  const rows = articles.map(toRow);
  await upsertAll(
    trx,
    'articles',
    rows,
    difference(Object.keys(rows[0]), keep),
  );

  const wanted = articles.flatMap(({ id, productIds }) =>
    productIds.map(productId => ({ articleId: id, productId })),
  );
  const stored = await trx('article_products').whereIn(
    'articleId',
    articles.map(article => article.id),
  );
  for (const link of differenceBy(stored, wanted, keyOf)) {
    await trx('article_products').where(link).delete();
  }
  await insertAll(trx, 'article_products', differenceBy(wanted, stored, keyOf));
};
