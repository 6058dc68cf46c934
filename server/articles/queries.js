import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sanitizeHtml from 'sanitize-html';
import { containing } from '../database.js';
import { toOffsetPage } from '../http/paging.js';
import { loadPurchases, loadReceivedLots, recalledAmong } from './purchases.js';

const SAFE_HTML = {
  allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img'],
  allowedAttributes: {
    a: ['href'],
    img: ['src', 'alt'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['https'] },
  allowProtocolRelative: false,
};

export const published = db =>
  db('articles').where('publishedAt', '<=', new Date(Date.now()));

/** Gives each row its products and lots, and what the store has to do with it. */
const withRecallFacts = async (db, store, rows, purchases) => {
  const ids = rows.map(row => row.id);
  const products = groupBy(
    await db('article_products').whereIn('articleId', ids),
    'articleId',
  );
  const acknowledgements = keyBy(
    await db('recall_acknowledgements')
      .select('articleId', 'qtyFound', 'acknowledgedAt', {
        acknowledgedBy: 'displayName',
      })
      .join('users', 'users.id', 'userId')
      .where('recall_acknowledgements.storeId', store.id),
    'articleId',
  );
  const bought = new Set(purchases.map(purchase => purchase.articleId));

  return rows.map(row => {
    const lotNumbers =
      row.lotNumbers
        ?.split(/[\n,;]/)
        .map(lot => lot.trim())
        .filter(Boolean) ?? [];
    // Someone may have written "All lots" or "4400 to 4419" where a lot belongs.
    const areLotsUnclear =
      lotNumbers.length === 0 || lotNumbers.some(lot => /\s|^all$/i.test(lot));
    const isRecall = row.kind === 'recall';
    return {
      ...row,
      lotNumbers,
      productIds: (products[row.id] ?? []).map(({ productId }) => productId),
      isTerminated: Boolean(row.isTerminated),
      checkAllLots: isRecall && (Boolean(row.checkAllLots) || areLotsUnclear),
      affected: isRecall && bought.has(row.id),
      acknowledgement: acknowledgements[row.id] ?? null,
    };
  });
};

// The portal may write a body straight to the table, so it is made safe on the way out.
const loadArticles = async (db, store, ids, purchases) => {
  const rows = keyBy(await published(db).whereIn('id', ids), 'id');
  const articles = await withRecallFacts(
    db,
    store,
    ids.map(id => rows[id]).filter(Boolean),
    purchases,
  );
  const receivedLots = await loadReceivedLots(
    db,
    store,
    articles.flatMap(article => article.productIds),
  );
  return articles.map(article => ({
    ...article,
    body: sanitizeHtml(article.body, SAFE_HTML),
    purchases: purchases.filter(
      purchase => article.affected && purchase.articleId === article.id,
    ),
    receivedLots: recalledAmong(receivedLots, article),
  }));
};

export const loadArticle = async (db, store, id) =>
  (await loadArticles(db, store, [id], await loadPurchases(db, store)))[0];

/** Recalls that affect the store come first, the open before the terminated. Then the rest, newest first. */
export const listArticles = async (
  db,
  store,
  { kind, q, affected, ...page },
) => {
  const purchases =
    kind && kind !== 'recall' ? [] : await loadPurchases(db, store);
  const matching = () => {
    const articles = published(db).where(kind ? { kind } : {});
    return q
      ? articles.where(either =>
          either
            .where('title', 'like', containing(q))
            .orWhere('recallNumber', 'like', containing(q)),
        )
      : articles;
  };
  const newestFirst = [
    { column: 'publishedAt', order: 'desc' },
    { column: 'id', order: 'desc' },
  ];

  const first = await matching()
    .where({ kind: 'recall' })
    .whereIn('id', [...new Set(purchases.map(purchase => purchase.articleId))])
    .orderBy(['isTerminated', ...newestFirst])
    .pluck('id');
  const ids = affected === false ? [] : [...first];
  const wanted = page.cursor + page.limit + 1;
  if (affected !== true && ids.length < wanted) {
    ids.push(
      ...(await matching()
        .whereNotIn('id', first)
        .orderBy(newestFirst)
        .limit(wanted - ids.length)
        .pluck('id')),
    );
  }

  const { items, nextCursor } = toOffsetPage(ids.slice(page.cursor), page);
  return { items: await loadArticles(db, store, items, purchases), nextCursor };
};

/** The recalls that are not terminated and name a product in the catalog, without their bodies. */
export const listOpenRecalls = async (db, store, productId) => {
  const rows = await published(db)
    .select(
      'id',
      'kind',
      'title',
      'publishedAt',
      'recallNumber',
      'isTerminated',
      'lotNumbers',
      'checkAllLots',
    )
    .where({ kind: 'recall', isTerminated: false })
    .whereIn(
      'id',
      db('article_products')
        .select('articleId')
        .where(productId ? { productId } : {}),
    );
  return rows.length > 0
    ? withRecallFacts(db, store, rows, await loadPurchases(db, store))
    : [];
};
