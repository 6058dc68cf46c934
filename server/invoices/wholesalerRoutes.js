import { shippedInput } from '@amberline/rules/inputs';
import { MAX_CHARGES, MAX_LINES } from '@amberline/rules/limits';
import { z } from 'zod';
import { storeWithAccount, withToday } from '../accounts/accounts.js';
import { found } from '../http/errors.js';
import {
  accountNumberInput,
  dateInput,
  idInput,
  itemNumberInput,
  moneyInput,
  parse,
  requiredText,
  signedMoneyInput,
} from '../http/input.js';
import { sendDocument } from '../http/sendList.js';
import { writeOnce } from '../http/writeOnce.js';
import { loadInvoice } from './queries.js';
import { saveInvoice } from './saveInvoice.js';

const invoiceLine = z.strictObject({
  itemNumber: itemNumberInput,
  qtyShipped: shippedInput,
  unitPrice: moneyInput,
  toteBarcode: requiredText(64).nullish(),
  substituteFor: itemNumberInput.nullish(),
});

const charge = z.strictObject({
  description: requiredText(200),
  amount: signedMoneyInput,
});

const invoiceBody = z
  .strictObject({
    accountNumber: accountNumberInput,
    orderId: idInput.nullish(),
    date: dateInput,
    dueDate: dateInput.nullish(),
    lines: z.array(invoiceLine).max(MAX_LINES).optional(),
    charges: z.array(charge).max(MAX_CHARGES).optional(),
  })
  .refine(
    ({ lines, charges }) => lines || charges,
    'Give lines, charges or both.',
  );

export const invoiceWholesalerRoutes = (router, { db }) => {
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
    await sendDocument(res, await loadInvoice(db, withToday(store), id));
  });
};
