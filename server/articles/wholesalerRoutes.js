import { MAX_LINES } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { withProductIds } from '../catalog/products.js';
import {
  dateInput,
  idInput,
  instantInput,
  itemNumberInput,
  parse,
  requiredText,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { kindInput } from './routes.js';
import { saveArticles } from './saveArticles.js';

const MAX_BODY_LENGTH = 200_000;

const articleBody = z.object({
  kind: kindInput,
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

const saveArticle = async (trx, id, { itemNumbers, ...fields }) => {
  const items = await withProductIds(
    trx,
    [...new Set(itemNumbers)].map(itemNumber => ({ itemNumber })),
  );
  await saveArticles(trx, [
    { id, ...fields, productIds: items.map(item => item.productId) },
  ]);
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
