import { todayIn } from '@amberline/rules/calendar';
import { canMove, ORDER_STATUSES } from '@amberline/rules/orders';
import { Router } from 'express';
import { z } from 'zod';
import { found, Refusal } from '../http/errors.js';
import { commaList, idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { withLines } from './queries.js';

// A draft is the store's own business.
const VISIBLE = ORDER_STATUSES.filter(status => status !== 'draft');

const listQuery = datedPage.extend({
  status: commaList(z.enum(VISIBLE)).default(VISIBLE),
});
const statusBody = z.object({ status: z.enum(ORDER_STATUSES) });

const withStoresAndLines = async (db, rows) => {
  const orders = new Map();
  for (const store of await db('stores').whereIn(
    'id',
    rows.map(row => row.storeId),
  )) {
    const ofStore = rows.filter(row => row.storeId === store.id);
    for (const order of await withLines(
      db,
      { ...store, today: todayIn(store.timeZone) },
      ofStore,
    )) {
      orders.set(order.id, { ...order, accountNumber: store.accountNumber });
    }
  }
  return rows.map(row => orders.get(row.id));
};

const moveOrder = async (trx, id, status) => {
  const order = found(
    await trx('orders').where({ id }).forUpdate().first(),
    'order',
  );
  if (order.status !== status && !canMove(order.status, status)) {
    throw new Refusal(
      409,
      'bad_status_move',
      `An order can't go from ${order.status} to ${status}.`,
    );
  }
  await trx('orders').where({ id }).update({ status });
};

export const orderWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.get('/orders', async (req, res) => {
    const { status, ...page } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      db('orders').whereIn('status', status),
      page,
      {
        table: 'orders',
        column: 'listedAt',
        order: 'asc',
      },
    );
    res.json({ items: await withStoresAndLines(db, items), nextCursor });
  });

  router.post('/orders/:id/status', async (req, res) => {
    const id = idOf(req, 'order');
    const { status } = parse(statusBody, req.body);
    await writeOnce(db, req, trx => moveOrder(trx, id, status));
    const [order] = await withStoresAndLines(
      db,
      await db('orders').where({ id }).whereIn('status', VISIBLE),
    );
    res.json(found(order, 'order'));
  });

  return router;
};
