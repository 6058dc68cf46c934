import { Router } from 'express';
import keyBy from 'lodash/keyBy.js';
import { z } from 'zod';
import { loadClaims } from '../claims/queries.js';
import { found } from '../http/errors.js';
import { idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { touchInvoice } from './queries.js';
import { completeReceipts, selectReceipts } from './receipts.js';

const statusBody = z.object({ status: z.enum(['credited', 'declined']) });

const withItemNumbers = async (db, lines) => {
  const products = keyBy(
    await db('products')
      .select('id', 'itemNumber')
      .whereIn(
        'id',
        lines.map(line => line.productId),
      ),
    'id',
  );
  return lines.map(line => ({
    ...line,
    itemNumber: products[line.productId].itemNumber,
  }));
};

const settleClaim = async (trx, id, status) => {
  const { invoiceId } = found(
    await trx('claims').where({ id }).first(),
    'claim',
  );
  await touchInvoice(trx, invoiceId);
  await trx('claims').where({ id }).update({ status });
};

export const receivingWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.get('/receipts', async (req, res) => {
    const { items, nextCursor } = await pageByDate(
      db('receipts').select('id', 'createdAt'),
      parse(datedPage, req.query),
      {
        table: 'receipts',
        column: 'createdAt',
      },
    );
    const rows = await selectReceipts(db)
      .select(
        { toteBarcode: 'barcode', invoiceNumber: 'number' },
        'accountNumber',
      )
      .join('totes', 'totes.id', 'toteId')
      .join('invoices', 'invoices.id', 'invoiceId')
      .join('stores', 'stores.id', 'invoices.storeId')
      .whereIn(
        'receipts.id',
        items.map(item => item.id),
      )
      .orderBy('createdAt', 'desc');
    res.json({
      items: await completeReceipts(db, rows, lines =>
        withItemNumbers(db, lines),
      ),
      nextCursor,
    });
  });

  router.post('/claims/:id/status', async (req, res) => {
    const id = idOf(req, 'claim');
    const { status } = parse(statusBody, req.body);
    await writeOnce(db, req, trx => settleClaim(trx, id, status));
    const [claim] = await loadClaims(db, { 'claims.id': id });
    res.json(found(claim, 'claim'));
  });

  return router;
};
