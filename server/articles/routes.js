import { countInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { found } from '../http/errors.js';
import { commaList, idInput, idOf, parse } from '../http/input.js';
import { offsetPage } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { saveAnswer } from './answers.js';
import { listArticles, listOpenRecalls, loadArticle } from './queries.js';

export const kindInput = z.enum(['news', 'recall', 'newsletter']);

const listQuery = offsetPage.extend({
  kind: kindInput.optional(),
  q: textUpTo(MAX_SEARCH_LENGTH).optional(),
  affected: z.stringbool().optional(),
});
const openRecallsQuery = z.object({
  productId: idInput.optional(),
  ids: commaList(idInput).optional(),
});
const acknowledgementBody = z.object({
  qtyFound: countInput,
  shown: z
    .object({
      lotNumbers: z.array(z.string()),
      productIds: z.array(idInput),
      checkAllLots: z.boolean(),
    })
    .optional(),
});

export const articleRoutes = ({ db, catalog }) => {
  const router = Router();

  router.get('/articles', async (req, res) => {
    res.json(
      await listArticles(
        { db, catalog },
        req.store,
        parse(listQuery, req.query),
      ),
    );
  });

  router.get('/articles/:id', async (req, res) => {
    res.json(
      found(await loadArticle(db, req.store, idOf(req, 'article')), 'article'),
    );
  });

  router.put('/articles/:id/acknowledgement', async (req, res) => {
    const { qtyFound, shown } = parse(acknowledgementBody, req.body);
    const id = idOf(req, 'recall');
    const article = await loadArticle(db, req.store, id);
    const recall = found(article?.kind === 'recall' ? article : null, 'recall');
    await writeOnce(db, req, trx =>
      saveAnswer(trx, {
        storeId: req.store.id,
        articleId: id,
        userId: req.user.id,
        qtyFound,
        scope: shown ?? recall,
      }),
    );
    res.json(await loadArticle(db, req.store, id));
  });

  router.get('/open-recalls', async (req, res) => {
    res.json({
      items: await listOpenRecalls(
        db,
        req.store,
        parse(openRecallsQuery, req.query),
      ),
      nextCursor: null,
    });
  });

  return router;
};
