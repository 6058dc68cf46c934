import { textUpTo } from '@amberline/rules/inputs';
import { invoiceFileName, periodFileName } from '@amberline/rules/invoices';
import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { z } from 'zod';
import { dateInput, idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { sendDocument, sendParts } from '../http/sendList.js';
import { storeOrders } from '../orders/queries.js';
import { writeInvoicesCsv } from './csv.js';
import {
  addUp,
  INVOICE_COLUMNS,
  loadBill,
  loadInvoice,
  storeInvoices,
  withItemCounts,
} from './queries.js';

const PDF = new URL('./pdf.js', import.meta.url);

const filterQuery = z.object({
  from: dateInput.optional(),
  to: dateInput.optional(),
  number: textUpTo(MAX_SEARCH_LENGTH).optional(),
});

export const invoiceRoutes = (router, { db, settings, workers }) => {
  router.get('/invoices', async (req, res) => {
    const invoices = storeInvoices(
      db,
      req.store,
      parse(filterQuery, req.query),
    );
    const [{ items, nextCursor }, sums] = await Promise.all([
      pageByDate(
        invoices.clone().select(INVOICE_COLUMNS),
        parse(datedPage, req.query),
        { table: 'invoices', column: 'date' },
      ),
      addUp(invoices),
    ]);
    res.json({ items: await withItemCounts(db, items), nextCursor, ...sums });
  });

  router.get('/invoices.csv', async (req, res) => {
    const filter = parse(filterQuery, req.query);
    const invoices = await db
      .select('listed.*', 'orderNumber', 'poNumber')
      .from(
        storeInvoices(db, req.store, filter)
          .select(INVOICE_COLUMNS)
          .as('listed'),
      )
      .leftJoin('orders', {
        'orders.id': 'orderId',
        'orders.storeId': 'listed.storeId',
      })
      .orderBy(['date', 'listed.id']);
    await sendParts(
      res.attachment(periodFileName(filter)),
      writeInvoicesCsv(db, req.store, invoices),
    );
  });

  router.get('/invoices/:id', async (req, res) => {
    await sendDocument(
      res,
      await loadInvoice(db, req.store, idOf(req, 'invoice')),
    );
  });

  router.get('/invoices/:id/pdf', async (req, res) => {
    const invoice = await loadBill(db, req.store, idOf(req, 'invoice'));
    const order = await storeOrders(db, req.store)
      .where({ id: invoice.orderId })
      .first();
    const pdf = await workers.run(PDF, 'drawInvoice', {
      invoice,
      order,
      store: req.store,
      letterhead: settings.LETTERHEAD,
    });
    res.attachment(invoiceFileName(invoice)).send(pdf);
  });
};
