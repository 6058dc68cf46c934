import { loadSwaps } from '../catalog/equivalents.js';
import { idOf } from '../http/input.js';
import { loadOrder } from '../orders/queries.js';
import { loadMostOrdered, loadProductHistory } from './history.js';

export const buyingRoutes = (router, { db, purchases }) => {
  router.get('/most-ordered', async (req, res) => {
    res.json({ items: await loadMostOrdered(db, req.store), nextCursor: null });
  });

  router.get('/purchases', async (req, res) => {
    res.json({ items: await purchases.listFor(req.store), nextCursor: null });
  });

  router.get('/products/:id/history', async (req, res) => {
    res.json(await loadProductHistory(db, req.store, idOf(req, 'product')));
  });

  router.get('/orders/:id/swaps', async (req, res) => {
    const order = await loadOrder(db, req.store, idOf(req, 'order'));
    res.json({
      items: await loadSwaps(db, req.store, order.lines),
      nextCursor: null,
    });
  });
};
