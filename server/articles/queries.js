import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sanitizeHtml from 'sanitize-html';
import { containing } from '../database.js';
import { toOffsetPage } from '../http/paging.js';
import {
  loadBoughtByArticle,
  loadPurchases,
  loadReceivedLots,
  recalledAmong,
} from './purchases.js';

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

/** The recalls that are not terminated and name a product in the catalog, or this one. */
export const openRecalls = (db, productId) =>
  published(db)
    .where({ kind: 'recall', isTerminated: false })
    .whereIn(
      'id',
      db('article_products')
        .select('articleId')
        .where(productId ? { productId } : {}),
    );

/** Gives each row its products and lots, and what the store has to do with it. */
const withRecallFacts = async (db, store, rows) => {
  const ids = rows.map(row => row.id);
  const links = await db('article_products').whereIn('articleId', ids);
  const products = groupBy(links, 'articleId');
  const bought = await loadPurchases(
    db,
    store,
    links.map(link => link.productId),
  );
  const boughtIds = new Set(bought.map(line => line.productId));
  const acknowledgements = keyBy(
    await db('recall_acknowledgements')
      .select('articleId', 'qtyFound', 'acknowledgedAt', {
        acknowledgedBy: 'displayName',
      })
      .join('users', 'users.id', 'userId')
      .where('recall_acknowledgements.storeId', store.id),
    'articleId',
  );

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
    const productIds = (products[row.id] ?? []).map(link => link.productId);
    const affected = isRecall && productIds.some(id => boughtIds.has(id));
    return {
      ...row,
      lotNumbers,
      productIds,
      isTerminated: Boolean(row.isTerminated),
      checkAllLots: isRecall && (Boolean(row.checkAllLots) || areLotsUnclear),
      affected,
      purchases: affected
        ? bought.filter(line => productIds.includes(line.productId))
        : [],
      acknowledgement: acknowledgements[row.id] ?? null,
    };
  });
};

// The portal may write a body straight to the table, so it is made safe on the way out.
const loadArticles = async (db, store, ids) => {
  const rows = keyBy(await published(db).whereIn('id', ids), 'id');
  const articles = await withRecallFacts(
    db,
    store,
    ids.map(id => rows[id]).filter(Boolean),
  );
  const receivedLots = await loadReceivedLots(
    db,
    store,
    articles.flatMap(article => article.productIds),
  );
  return articles.map(article => ({
    ...article,
    body: sanitizeHtml(article.body, SAFE_HTML),

    receivedLots: recalledAmong(receivedLots, article),
  }));
};

export const loadArticle = async (db, store, id) =>
  (await loadArticles(db, store, [id]))[0];

/** Recalls that affect the store come first, the open before the terminated. Then the rest, newest first. */
export const listArticles = async (
  db,
  store,
  { kind, q, affected, ...page },
) => {
  const bought =
    kind && kind !== 'recall' ? [] : await loadBoughtByArticle(db, store);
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
    .whereIn(
      'id',
      bought.map(row => row.articleId),
    )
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
  return { items: await loadArticles(db, store, items), nextCursor };
};

/** Open recalls with no more than a scan needs. */
export const listOpenRecalls = async (db, store, { productId, ids }) => {
  const rows = await openRecalls(db, productId)
    .select(
      'id',
      'kind',
      'title',
      'publishedAt',
      'recallNumber',
      'classification',
      'isTerminated',
      'lotNumbers',
      'checkAllLots',
    )
    .modify(recalls => ids && recalls.whereIn('id', ids));
  return (await withRecallFacts(db, store, rows)).map(
    ({ purchases, ...recall }) => recall,
  );
};
