import { countInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { found } from '../http/errors.js';
import { commaList, idInput, idOf, parse } from '../http/input.js';
import { offsetPage } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import {
  listArticles,
  listOpenRecalls,
  loadArticle,
  published,
} from './queries.js';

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
const acknowledgementBody = z.object({ qtyFound: countInput });

export const articleRoutes = ({ db }) => {
  const router = Router();

  router.get('/articles', async (req, res) => {
    res.json(await listArticles(db, req.store, parse(listQuery, req.query)));
  });

  router.get('/articles/:id', async (req, res) => {
    res.json(
      found(await loadArticle(db, req.store, idOf(req, 'article')), 'article'),
    );
  });

  router.put('/articles/:id/acknowledgement', async (req, res) => {
    const { qtyFound } = parse(acknowledgementBody, req.body);
    const { id } = found(
      await published(db)
        .where({ id: idOf(req, 'recall'), kind: 'recall' })
        .first('id'),
      'recall',
    );
    await writeOnce(db, req, trx =>
      trx('recall_acknowledgements')
        .insert({
          storeId: req.store.id,
          articleId: id,
          userId: req.user.id,
          qtyFound,
          acknowledgedAt: new Date(),
        })
        .onConflict()
        .merge(),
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
