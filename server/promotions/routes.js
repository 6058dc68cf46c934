import sortBy from 'lodash/sortBy.js';
import { loadOffered } from '../catalog/products.js';
import { found } from '../http/errors.js';
import { idOf, parse } from '../http/input.js';
import { datedPage } from '../http/paging.js';
import { sendList } from '../http/sendList.js';
import {
  activePromotions,
  pagePromotions,
  withProductIdLists,
} from './queries.js';

export const promotionRoutes = (router, { db }) => {
  router.get('/promotions', async (req, res) => {
    const page = parse(datedPage, req.query);
    await sendList(
      res,
      await pagePromotions(db, activePromotions(db, req.store), page, {
        order: 'asc',
        withLines: withProductIdLists,
      }),
    );
  });

  router.get('/promotions/:id', async (req, res) => {
    const promotion = found(
      await activePromotions(db, req.store)
        .where({ id: idOf(req, 'promotion') })
        .first(),
      'promotion',
    );
    const productIds = await db('promotion_items')
      .where({ promotionId: promotion.id })
      .pluck('productId');
    res.json({
      ...promotion,
      productIds,
      products: sortBy(await loadOffered(db, req.store, productIds), 'name'),
    });
  });
};
