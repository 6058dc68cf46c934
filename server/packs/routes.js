import { textUpTo } from '@amberline/rules/inputs';
import { MAX_CODE_LENGTH } from '@amberline/rules/limits';
import { recentSince } from '@amberline/rules/receiving';
import { Router } from 'express';
import { withProducts } from '../catalog/products.js';
import { idInput, parse } from '../http/input.js';
import { offsetPage, toOffsetPage } from '../http/paging.js';
import { findPackIds, loadSerialsByTote, selectPacks } from './queries.js';

const packsQuery = offsetPage.extend({
  q: textUpTo(MAX_CODE_LENGTH).default(''),
  productId: idInput.optional(),
});

export const packRoutes = ({ db }) => {
  const router = Router();

  router.get('/packs', async (req, res) => {
    const { q, productId, ...page } = parse(packsQuery, req.query);
    const ids = await findPackIds(db, req.store, q);
    const rows = await selectPacks(db, req.store, ids)
      .where(productId ? { 'packs.productId': productId } : {})
      .offset(page.cursor)
      .limit(page.limit + 1);
    res.json(toOffsetPage(await withProducts(db, req.store, rows), page));
  });

  router.get('/packs/recent-serials', async (req, res) => {
    const since = recentSince(req.store.today);
    res.json({
      items: await loadSerialsByTote(db, req.store, since),
      nextCursor: null,
    });
  });

  return router;
};
