import { MAX_LINES } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { withProductIds } from '../catalog/products.js';
import { insertAll } from '../database.js';
import {
  idInput,
  instantInput,
  itemNumberInput,
  parse,
  requiredText,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { kindInput } from './routes.js';

const MAX_BODY_LENGTH = 200_000;

const articleBody = z.object({
  kind: kindInput,
  title: requiredText(300),
  body: z.string().max(MAX_BODY_LENGTH),
  publishedAt: instantInput,
  lotNumbers: z.array(requiredText(60)).max(MAX_LINES).default([]),
  itemNumbers: z.array(itemNumberInput).max(MAX_LINES).default([]),
  recallNumber: requiredText(40).nullish(),
  classification: requiredText(40).nullish(),
  isTerminated: z.boolean().default(false),
});

const saveArticle = async (trx, id, { itemNumbers, lotNumbers, ...fields }) => {
  const items = await withProductIds(
    trx,
    [...new Set(itemNumbers)].map(itemNumber => ({ itemNumber })),
  );
  await trx('articles')
    .insert({ id, ...fields, lotNumbers: lotNumbers.join('\n') })
    .onConflict()
    .merge();
  await trx('article_products').where({ articleId: id }).delete();
  await insertAll(
    trx,
    'article_products',
    items.map(({ productId }) => ({ articleId: id, productId })),
  );
};

export const articleWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.put('/articles/:id', async (req, res) => {
    const id = parse(idInput, req.params.id);
    const article = parse(articleBody, req.body);
    await writeOnce(db, req, trx => saveArticle(trx, id, article));
    res.json({ id, ...article });
  });

  return router;
};
