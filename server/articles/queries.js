import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sanitizeHtml from 'sanitize-html';
import { toOffsetPage } from '../http/paging.js';
import { loadAnswers, scopeOf, weighAnswers } from './answers.js';
import {
  loadBoughtByArticle,
  loadPurchases,
  loadReceivedLots,
  weighPurchases,
} from './purchases.js';
import { matchingQuery } from './search.js';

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
  const allProductIds = allLinks.map(link => link.productId);
  const bought = await loadPurchases(db, store, allProductIds);
  const received = await loadReceivedLots(db, store, allProductIds);
  const linksOf = groupBy(allLinks, 'articleId');
  const answersOf = groupBy(await loadAnswers(db, store, ids), 'articleId');

  return rows.map(({ updatedAt, ...row }) => {
    const links = linksOf[row.id] ?? [];
    const scope = scopeOf(
      row,
      links.map(link => link.productId),
    );
    const recall = { ...row, ...scope, updatedAt, links };
    return {
      ...row,
      ...scope,
      isTerminated: Boolean(row.isTerminated),
      checkAllLots: row.kind === 'recall' && scope.checkAllLots,
      ...weighPurchases(recall, bought, received),
      ...weighAnswers(recall, answersOf[row.id] ?? []),
    };
  });
};

// The portal may write a body straight to the table, so it is made safe on the way out.
const loadArticles = async (db, store, ids) => {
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
  return articles.map(article => ({
    ...article,
    body: sanitizeHtml(article.body, SAFE_HTML),
  }));
};

export const loadArticle = async (db, store, id) =>
  (await loadArticles(db, store, [id]))[0];

/** Recalls that affect the store come first, the open before the terminated. Then the rest, newest first. */
export const listArticles = async (
  { db, catalog },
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
  return { items: await loadArticles(db, store, items), nextCursor };
};

/** Open recalls with no more than a scan needs. */
export const listOpenRecalls = async (db, store, { productId, ids }) => {
  const rows = await openRecalls(db, productId)
    .select(allButBody(db))
    .modify(recalls => ids && recalls.whereIn('id', ids));
  return (await withRecallFacts(db, store, rows)).map(
    ({ purchases, ...recall }) => recall,
  );
};
