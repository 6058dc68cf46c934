import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { loadOffered } from '../catalog/products.js';
import { found } from '../http/errors.js';
import { idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';

export const activePromotions = (db, store) =>
  db('promotions')
    .where('startsAt', '<=', store.today)
    .where('endsAt', '>=', store.today);

export const promotionRoutes = ({ db }) => {
  const router = Router();

  router.get('/promotions', async (req, res) => {
    const { items, nextCursor } = await pageByDate(
      activePromotions(db, req.store),
      parse(datedPage, req.query),
      {
        table: 'promotions',
        column: 'endsAt',
        order: 'asc',
      },
    );
    const offers = groupBy(
      await db('promotion_items').whereIn(
        'promotionId',
        items.map(({ id }) => id),
      ),
      'promotionId',
    );
    res.json({
      items: items.map(promotion => ({
        ...promotion,
        productIds: (offers[promotion.id] ?? []).map(offer => offer.productId),
      })),
      nextCursor,
    });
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

  return router;
};
