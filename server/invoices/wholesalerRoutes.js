import { todayIn } from '@amberline/rules/calendar';
import { shippedInput } from '@amberline/rules/inputs';
import { MAX_LINES } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { storeWithAccount } from '../accounts/accounts.js';
import { found } from '../http/errors.js';
import {
  accountNumberInput,
  dateInput,
  idInput,
  itemNumberInput,
  moneyInput,
  parse,
  requiredText,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { loadInvoice } from './queries.js';
import { saveInvoice } from './saveInvoice.js';

const invoiceLine = z.object({
  itemNumber: itemNumberInput,
  qtyShipped: shippedInput,
  unitPrice: moneyInput,
  toteBarcode: requiredText(64).nullish(),
});

const invoiceBody = z.object({
  accountNumber: accountNumberInput,
  orderId: idInput.nullish(),
  date: dateInput,
  lines: z.array(invoiceLine).max(MAX_LINES),
});

export const invoiceWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.put('/invoices/:number', async (req, res) => {
    const number = parse(requiredText(40), req.params.number);
    const invoice = parse(invoiceBody, req.body);
    const store = await storeWithAccount(db, invoice.accountNumber);
    await writeOnce(db, req, trx =>
      saveInvoice(trx, store, { ...invoice, number }),
    );

    const { id } = found(
      await db('invoices').where({ number }).first(),
      'invoice',
    );
    res.json(
      await loadInvoice(db, { ...store, today: todayIn(store.timeZone) }, id),
    );
  });

  return router;
};
