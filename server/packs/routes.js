import { textUpTo } from '@amberline/rules/inputs';
import { MAX_CODE_LENGTH } from '@amberline/rules/limits';
import { withProducts } from '../catalog/products.js';
import { idInput, parse } from '../http/input.js';
import { offsetPage, pageByOffset } from '../http/paging.js';
import { sendList } from '../http/sendList.js';
import { findPackIds, selectPacks, serialBatches } from './queries.js';

const packsQuery = offsetPage.extend({
  q: textUpTo(MAX_CODE_LENGTH).default(''),
  productId: idInput.optional(),
});

export const packRoutes = (router, { db }) => {
  router.get('/packs', async (req, res) => {
    const { q, productId, ...page } = parse(packsQuery, req.query);
    const ids = await findPackIds(db, req.store, q);
    const { items, nextCursor } = await pageByOffset(
      selectPacks(db, req.store, ids).where(
        productId ? { 'packs.productId': productId } : {},
      ),
      page,
    );
    res.json({ items: await withProducts(db, req.store, items), nextCursor });
  });

  router.get('/packs/recent-serials', async (req, res) => {
    await sendList(res, { batches: serialBatches(db, req.store) });
  });
};
