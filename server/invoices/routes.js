import { textUpTo } from '@amberline/rules/inputs';
import { Router } from 'express';
import { containing } from '../database.js';
import { dateInput, idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { drawInvoice } from './pdf.js';
import { loadInvoice, withItemCounts } from './queries.js';

const listQuery = datedPage.extend({
  from: dateInput.optional(),
  to: dateInput.optional(),
  number: textUpTo(40).optional(),
});

export const invoiceRoutes = ({ db, settings }) => {
  const router = Router();

  router.get('/invoices', async (req, res) => {
    const { from, to, number, ...page } = parse(listQuery, req.query);
    const invoices = db('invoices').where({ storeId: req.store.id });
    if (from) {
      invoices.where('date', '>=', from);
    }
    if (to) {
      invoices.where('date', '<=', to);
    }
    if (number) {
      invoices.where('number', 'like', containing(number));
    }
    const { items, nextCursor } = await pageByDate(invoices, page, {
      table: 'invoices',
      column: 'date',
    });
    res.json({ items: await withItemCounts(db, items), nextCursor });
  });

  router.get('/invoices/:id', async (req, res) => {
    res.json(await loadInvoice(db, req.store, idOf(req, 'invoice')));
  });

  router.get('/invoices/:id/pdf', async (req, res) => {
    const invoice = await loadInvoice(db, req.store, idOf(req, 'invoice'));
    const order = await db('orders').where({ id: invoice.orderId }).first();
    const pdf = await drawInvoice({
      invoice,
      order,
      store: req.store,
      letterhead: settings.LETTERHEAD,
    });
    res
      .attachment(`Invoice-${invoice.number.replace(/[^\w-]/g, '_')}.pdf`)
      .send(pdf);
  });

  return router;
};
