import { multiply, sum } from '@amberline/rules/money';
import { v7 as uuid } from 'uuid';
import { withProductIds } from '../catalog/products.js';
import { followInvoice } from '../claims/followInvoice.js';
import { insertAll } from '../database.js';
import { badInput, Refusal } from '../http/errors.js';
import { placeLooseLines, saveTotes } from './totes.js';

// What the total's column holds.
const MAX_TOTAL = 1e10;

const saveHeader = async (
  trx,
  store,
  { number, orderId = null, date, lines },
) => {
  const total = sum(
    lines.map(line => multiply(line.unitPrice, line.qtyShipped)),
  );
  if (Math.abs(total) >= MAX_TOTAL) {
    throw badInput("The invoice's total is too large.");
  }
  if (
    orderId &&
    !(await trx('orders').where({ id: orderId, storeId: store.id }).first())
  ) {
    throw badInput(`Store ${store.accountNumber} has no order ${orderId}.`);
  }

  await trx('invoices')
    .insert({
      id: uuid(),
      storeId: store.id,
      number,
      orderId,
      date,
      total,
      updatedAt: trx.fn.now(3),
    })
    .onConflict()
    .merge(['orderId', 'date', 'total', 'updatedAt']);
  const invoice = await trx('invoices').where({ number }).first();
  if (invoice.storeId !== store.id) {
    throw new Refusal(
      409,
      'number_taken',
      `Invoice ${number} belongs to another store.`,
    );
  }
  return invoice.id;
};

export const saveInvoice = async (trx, store, invoice) => {
  const lines = await withProductIds(trx, invoice.lines);
  const invoiceId = await saveHeader(trx, store, invoice);
  const toteIds = await saveTotes(trx, invoiceId, lines);
  await trx('invoice_lines').where({ invoiceId }).delete();
  await insertAll(
    trx,
    'invoice_lines',
    lines.map(({ productId, qtyShipped, unitPrice, toteBarcode }, index) => ({
      invoiceId,
      lineNo: index + 1,
      productId,
      qtyShipped,
      unitPrice,
      toteId: toteIds.get(toteBarcode) ?? null,
    })),
  );
  await placeLooseLines(trx, invoiceId);
  await followInvoice(trx, invoiceId);
};
