import { countInput, noteInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_LINES } from '@amberline/rules/limits';
import { ORDER_STATUSES } from '@amberline/rules/orders';
import { z } from 'zod';
import { toStore, withToday } from '../accounts/accounts.js';
import { found } from '../http/errors.js';
import {
  clearable,
  commaList,
  dateInput,
  eachOnce,
  idOf,
  itemNumberInput,
  parse,
} from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { recordProgress } from './progress.js';
import { LINES_OF_ORDER, selectOrders, withLines } from './queries.js';

// A draft is the store's own business.
const VISIBLE = ORDER_STATUSES.filter(status => status !== 'draft');

const listQuery = datedPage.extend({
  status: commaList(z.enum(VISIBLE)).default(VISIBLE),
});

const confirmedLine = z.strictObject({
  itemNumber: itemNumberInput,
  confirmedQty: countInput,
  reason: clearable(noteInput),
});

const statusBody = z.strictObject({
  status: z.enum(ORDER_STATUSES),
  orderNumber: clearable(textUpTo(40)),
  deliveryDate: dateInput.nullish(),
  reason: clearable(noteInput),
  lines: eachOnce(
    z.array(confirmedLine).max(MAX_LINES),
    'itemNumber',
  ).optional(),
});

const withStoresAndLines = async (db, rows) => {
  const orders = new Map();
  const stores = await db('stores').whereIn(
    'id',
    rows.map(row => row.storeId),
  );
  for (const store of stores.map(toStore)) {
    const ofStore = rows.filter(row => row.storeId === store.id);
    for (const order of await withLines(db, withToday(store), ofStore)) {
      orders.set(order.id, { ...order, accountNumber: store.accountNumber });
    }
  }
  return rows.map(row => orders.get(row.id));
};

export const orderWholesalerRoutes = (router, { db }) => {
  router.get('/orders', async (req, res) => {
    const { status, ...page } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      selectOrders(db).whereIn('status', status),
      page,
      {
        table: 'orders',
        column: 'listedAt',
        order: 'asc',
        lineCount: LINES_OF_ORDER,
      },
    );
    res.json({ items: await withStoresAndLines(db, items), nextCursor });
  });

  router.post('/orders/:id/status', async (req, res) => {
    const id = idOf(req, 'order');
    const progress = parse(statusBody, req.body);
    await writeOnce(db, req, trx => recordProgress(trx, id, progress));
    const [order] = await withStoresAndLines(
      db,
      await selectOrders(db).where({ id }).whereIn('status', VISIBLE),
    );
    res.json(found(order, 'order'));
  });
};
