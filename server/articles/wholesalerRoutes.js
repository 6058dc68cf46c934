import { MAX_LINES } from '@amberline/rules/limits';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import { withProductIds } from '../catalog/products.js';
import { found } from '../http/errors.js';
import {
  dateInput,
  idOf,
  instantInput,
  itemNumberInput,
  newIdInput,
  noFields,
  parse,
  requiredText,
} from '../http/input.js';
import { datedPage, offsetPage, pageByDate } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { ARTICLE_KINDS } from './queries.js';
import { saveArticles } from './saveArticles.js';
import { listStoresOfRecall } from './storesOfRecall.js';

const MAX_BODY_LENGTH = 200_000;

const articleBody = z.strictObject({
  kind: z.enum(ARTICLE_KINDS),
  title: requiredText(300),
  body: z.string().max(MAX_BODY_LENGTH),
  publishedAt: instantInput,
  lotNumbers: z.array(requiredText(60)).max(MAX_LINES).default([]),
  lastExpiry: dateInput.nullable().default(null),
  itemNumbers: z.array(itemNumberInput).max(MAX_LINES).default([]),
  recallNumber: requiredText(40).nullish(),
  classification: requiredText(40).nullish(),
  isTerminated: z.boolean().default(false),
});

const listQuery = datedPage.extend({
  kind: z.enum(ARTICLE_KINDS).optional(),
  recallNumber: requiredText(40).optional(),
});

const storesQuery = offsetPage.extend({ answered: z.stringbool().optional() });

const HEADING = [
  'id',
  'kind',
  'title',
  'publishedAt',
  'recallNumber',
  'classification',
  'isTerminated',
];

const toHeading = row => ({
  ...pick(row, HEADING),
  isTerminated: Boolean(row.isTerminated),
});

const loadAsWritten = async (db, id) => {
  const row = found(
    await db('articles')
      .where({ id })
      .first(...HEADING, 'body', 'lotNumbers', 'lastExpiry'),
    'article',
  );
  return {
    ...toHeading(row),
    body: row.body,
    lotNumbers: row.lotNumbers ? row.lotNumbers.split('\n') : [],
    lastExpiry: row.lastExpiry,
    itemNumbers: await db('article_products')
      .join('products', 'products.id', 'productId')
      .where({ articleId: id })
      .orderBy('itemNumber')
      .pluck('itemNumber'),
  };
};

// The row stays, and so do the stores' answers.
const withdraw = async (trx, id) =>
  found(
    await trx('articles').where({ id }).update({ publishedAt: null }),
    'article',
  );

const saveArticle = async (trx, id, { itemNumbers, ...fields }) => {
  const items = await withProductIds(
    trx,
    [...new Set(itemNumbers)].map(itemNumber => ({ itemNumber })),
  );
  await saveArticles(trx, [
    { id, ...fields, productIds: items.map(item => item.productId) },
  ]);
};

export const articleWholesalerRoutes = (router, { db }) => {
  router.get('/articles', async (req, res) => {
    const { cursor, limit, ...wanted } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      db('articles')
        .select(...HEADING, 'createdAt')
        .where(wanted),
      { cursor, limit },
      { table: 'articles', column: 'createdAt' },
    );
    res.json({ items: items.map(toHeading), nextCursor });
  });

  router.get('/articles/:id', async (req, res) => {
    res.json(await loadAsWritten(db, idOf(req, 'article')));
  });

  router.get('/articles/:id/stores', async (req, res) => {
    const wanted = parse(storesQuery, req.query);
    const row = await db('articles')
      .where({ id: idOf(req, 'recall'), kind: 'recall' })
      .first('id', 'lotNumbers', 'checkAllLots', 'updatedAt');
    res.json(await listStoresOfRecall(db, found(row, 'recall'), wanted));
  });

  router.put('/articles/:id', async (req, res) => {
    const id = parse(newIdInput, req.params.id);
    const article = parse(articleBody, req.body);
    await writeOnce(db, req, trx => saveArticle(trx, id, article));
    res.json({ id, ...article });
  });

  router.delete('/articles/:id', async (req, res) => {
    parse(noFields, req.body);
    const id = idOf(req, 'article');
    await writeOnce(db, req, trx => withdraw(trx, id));
    res.status(204).end();
  });
};
