import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { toOffsetPage } from '../http/paging.js';
import { inBatches } from '../http/sendList.js';
import { loadAnswers, scopeOf, weighAnswers } from './answers.js';
import {
  loadBoughtByArticle,
  loadPurchases,
  loadReceivedLots,
  weighPurchases,
} from './purchases.js';
import { matchingQuery } from './search.js';

export const ARTICLE_KINDS = ['news', 'recall', 'newsletter'];

const SANITIZER = new URL('./sanitize.js', import.meta.url);

// About how many characters an article comes to, apart from its body.
const SIZE_OF_FACTS = `COALESCE(LENGTH(lotNumbers), 0) +
  100 * (SELECT COUNT(*) FROM article_products WHERE articleId = articles.id)`;

const published = db =>
  db('articles').where('publishedAt', '<=', new Date(Date.now()));

const ongoingRecalls = db =>
  published(db).where({ kind: 'recall', isTerminated: false });

/** The recalls that are not terminated and name a product in the catalog, or this one. */
export const openRecalls = (db, productId) =>
  ongoingRecalls(db).whereIn(
    'id',
    db('article_products')
      .select('articleId')
      .where(productId ? { productId } : {}),
  );

/** A Set of those among the products that an open recall names. */
export const loadRecalledIds = async (db, productIds) =>
  new Set(
    await ongoingRecalls(db)
      .join('article_products', 'articleId', 'articles.id')
      .whereIn('productId', productIds)
      .pluck('productId'),
  );

const allButBody = db => [
  'id',
  'kind',
  'title',
  'publishedAt',
  'createdAt',
  'updatedAt',
  'recallNumber',
  'classification',
  'isTerminated',
  'lotNumbers',
  'checkAllLots',
  // Nobody knows the expiry of a lot that the portal has added since.
  db.raw(
    'IF(datedLotsChecksum = CRC32(lotNumbers), lastExpiry, NULL) AS lastExpiry',
  ),
];

/** Gives each row its products and lots, and what the store has to do with it. */
const withRecallFacts = async (db, store, rows) => {
  const ids = rows.map(row => row.id);
  const allLinks = await db('article_products')
    .select('articleId', 'productId', 'addedAt')
    .whereIn('articleId', ids);
  const allProductIds = [...new Set(allLinks.map(link => link.productId))];
  const [purchases, lots, answers] = await Promise.all([
    loadPurchases(db, store, allProductIds),
    loadReceivedLots(db, store, allProductIds),
    loadAnswers(db, store, ids),
  ]);
  const bought = groupBy(purchases, 'productId');
  const received = groupBy(lots, 'productId');
  const linksOf = groupBy(allLinks, 'articleId');
  const answersOf = groupBy(answers, 'articleId');

  return rows.map(row => {
    const links = linksOf[row.id] ?? [];
    const scope = scopeOf(
      row,
      links.map(link => link.productId),
    );
    const recall = { links, ...row, ...scope };
    return {
      id: row.id,
      kind: row.kind,
      title: row.title,
      publishedAt: row.publishedAt,
      createdAt: row.createdAt,
      recallNumber: row.recallNumber,
      classification: row.classification,
      isTerminated: Boolean(row.isTerminated),
      lastExpiry: row.lastExpiry,
      lotNumbers: scope.lotNumbers,
      productIds: scope.productIds,
      checkAllLots: row.kind === 'recall' && scope.checkAllLots,
      ...weighPurchases(recall, bought, received),
      ...weighAnswers(recall, answersOf[row.id] ?? []),
    };
  });
};

// The portal may write a body straight to the table, so it is made safe on the way out.
const loadArticles = async ({ db, workers }, store, ids) => {
  const rows = keyBy(
    await published(db)
      .select(...allButBody(db), 'body')
      .whereIn('id', ids),
    'id',
  );
  const articles = await withRecallFacts(
    db,
    store,
    ids.map(id => rows[id]).filter(Boolean),
  );
  const bodies = await workers.run(
    SANITIZER,
    'sanitizeAll',
    articles.map(({ id }) => rows[id].body),
  );
  return articles.map((article, at) => ({ body: bodies[at], ...article }));
};

export const loadArticle = async (context, store, id) =>
  (await loadArticles(context, store, [id]))[0];

const articleBatches = async (context, store, ids) => {
  const { db } = context;
  const sizes = keyBy(
    await db('articles')
      .select('id', { size: db.raw(`LENGTH(body) + ${SIZE_OF_FACTS}`) })
      .whereIn('id', ids),
    'id',
  );
  return inBatches(
    ids,
    id => sizes[id]?.size ?? 0,
    batch => loadArticles(context, store, batch),
  );
};

/** Recalls that affect the store come first, the open before the terminated. Then the rest, newest first. */
export const listArticles = async (
  { db, catalog, workers },
  store,
  { kind, q, affected, ...page },
) => {
  const bought =
    kind && kind !== 'recall' ? [] : await loadBoughtByArticle(db, store);
  const matching = () => {
    const articles = published(db).where(kind ? { kind } : {});
    return q ? articles.where(matchingQuery({ db, catalog }, q)) : articles;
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
  return {
    batches: await articleBatches({ db, workers }, store, items),
    nextCursor,
  };
};

/** The open recalls among these articles, which each name a product, with no more than a scan needs. */
export const listOpenRecalls = async (db, store, { ids }) => {
  const rows = await ongoingRecalls(db)
    .select(allButBody(db))
    .whereIn('id', ids);
  return (await withRecallFacts(db, store, rows)).map(recall => ({
    ...recall,
    purchases: undefined,
  }));
};

/** For `sendList`: every open recall, or those of one product or with these `ids`. */
export const openRecallBatches = async (db, store, { productId, ids }) =>
  inBatches(
    await openRecalls(db, productId)
      .select('id', { size: db.raw(SIZE_OF_FACTS) })
      .modify(recalls => ids && recalls.whereIn('id', ids)),
    ({ size }) => size,
    batch => listOpenRecalls(db, store, { ids: batch.map(({ id }) => id) }),
  );
