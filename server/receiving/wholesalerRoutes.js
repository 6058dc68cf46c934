import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { found } from '../http/errors.js';
import { idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { answerWrite, writeOnce } from '../http/writeOnce.js';
import {
  completeReceipts,
  LINES_OF_RECEIPT,
  selectReceipts,
} from './receipts.js';

const listQuery = datedPage.extend({
  status: z.enum(['new', 'collected']).optional(),
});

const statusBody = z.strictObject({ status: z.literal('collected') });

const withItemNumbers = async (db, lines) => {
  const products = keyBy(
    await db('products')
      .select('id', 'itemNumber')
      .whereIn('id', uniq(lines.map(line => line.productId))),
    'id',
  );
  return lines.map(line => ({
    itemNumber: products[line.productId].itemNumber,
    ...line,
  }));
};

/** In the order of `ids`. */
const loadReceipts = async (db, ids) => {
  const rows = await selectReceipts(db)
    .select('accountNumber', {
      toteBarcode: 'barcode',
      invoiceNumber: 'number',
      status: db.raw("IF(isCollected, 'collected', 'new')"),
    })
    .join('totes', 'totes.id', 'toteId')
    .join('invoices', 'invoices.id', 'invoiceId')
    .join('stores', 'stores.id', 'invoices.storeId')
    .whereIn('receipts.id', ids);
  return completeReceipts(
    db,
    sortBy(rows, row => ids.indexOf(row.id)),
    lines => withItemNumbers(db, lines),
  );
};

export const receivingWholesalerRoutes = (router, { db }) => {
  router.get('/receipts', async (req, res) => {
    const { status, ...page } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      db('receipts')
        .select('id', 'createdAt')
        .where(status ? { isCollected: status === 'collected' } : {}),
      page,
      {
        table: 'receipts',
        column: 'createdAt',
        order: status ? 'asc' : 'desc',
        lineCount: LINES_OF_RECEIPT,
      },
    );
    const ids = items.map(item => item.id);
    res.json({ items: await loadReceipts(db, ids), nextCursor });
  });

  router.post('/receipts/:id/status', async (req, res) => {
    const id = idOf(req, 'receipt');
    parse(statusBody, req.body);
    found(await db('receipts').where({ id }).first('id'), 'receipt');
    await writeOnce(db, req, trx =>
      trx('receipts').where({ id }).update({ isCollected: true }),
    );
    await answerWrite(req, res, async () => (await loadReceipts(db, [id]))[0]);
  });
};
