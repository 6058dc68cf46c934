import { countInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { z } from 'zod';
import { found } from '../http/errors.js';
import { commaList, idInput, idOf, parse } from '../http/input.js';
import { offsetPage } from '../http/paging.js';
import { sendList } from '../http/sendList.js';
import { writeOnce } from '../http/writeOnce.js';
import { saveAnswer } from './answers.js';
import {
  ARTICLE_KINDS,
  listArticles,
  loadArticle,
  openRecallBatches,
} from './queries.js';

// Far more than any notice names.
const MAX_SHOWN = 50_000;

const listQuery = offsetPage.extend({
  kind: z.enum(ARTICLE_KINDS).optional(),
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
      lotNumbers: z.array(z.string()).max(MAX_SHOWN),
      productIds: z.array(idInput).max(MAX_SHOWN),
      checkAllLots: z.boolean(),
    })
    .optional(),
});

export const articleRoutes = (router, context) => {
  const { db } = context;

  router.get('/articles', async (req, res) => {
    await sendList(
      res,
      await listArticles(context, req.store, parse(listQuery, req.query)),
    );
  });

  router.get('/articles/:id', async (req, res) => {
    res.json(
      found(
        await loadArticle(context, req.store, idOf(req, 'article')),
        'article',
      ),
    );
  });

  router.put('/articles/:id/acknowledgement', async (req, res) => {
    const { qtyFound, shown } = parse(acknowledgementBody, req.body);
    const id = idOf(req, 'recall');
    const article = await loadArticle(context, req.store, id);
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
    res.json(await loadArticle(context, req.store, id));
  });

  router.get('/open-recalls', async (req, res) => {
    const query = parse(openRecallsQuery, req.query);
    await sendList(res, {
      batches: await openRecallBatches(db, req.store, query),
    });
  });
};
