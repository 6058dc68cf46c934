import { swapFor } from '@amberline/rules/equivalents';
import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import { loadEquivalents } from '../catalog/equivalents.js';
import { idOf } from '../http/input.js';
import { loadOrder } from '../orders/queries.js';
import { loadMostOrdered, loadProductHistory } from './history.js';

const loadSwaps = async (db, store, { lines }) => {
  const groups = [
    ...new Set(
      lines.map(line => line.product.equivalenceGroup).filter(Boolean),
    ),
  ];
  const byGroup = groupBy(
    await loadEquivalents(db, store, groups),
    'equivalenceGroup',
  );
  return lines.flatMap(line => {
    const swap = swapFor(
      store.today,
      line,
      byGroup[line.product.equivalenceGroup] ?? [],
    );
    return swap ? { productId: line.productId, ...swap } : [];
  });
};

export const buyingRoutes = ({ db }) => {
  const router = Router();

  router.get('/most-ordered', async (req, res) => {
    res.json({ items: await loadMostOrdered(db, req.store), nextCursor: null });
  });

  router.get('/products/:id/history', async (req, res) => {
    res.json(await loadProductHistory(db, req.store, idOf(req, 'product')));
  });

  router.get('/orders/:id/swaps', async (req, res) => {
    const order = await loadOrder(db, req.store, idOf(req, 'order'));
    res.json({
      items: await loadSwaps(db, req.store, order),
      nextCursor: null,
    });
  });

  return router;
};
