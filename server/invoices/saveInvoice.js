import { v7 as uuid } from 'uuid';
import { withProductIds } from '../catalog/products.js';
import { followInvoice } from '../claims/followInvoice.js';
import { insertAll } from '../database.js';
import { badInput, Refusal } from '../http/errors.js';
import { totalOf } from './queries.js';
import { placeLooseLines, saveTotes } from './totes.js';

// What the total's column holds.
const MAX_TOTAL = 1e10;

const checkOrder = async (trx, store, id) => {
  const order = await trx('orders').where({ id, storeId: store.id }).first();
  if (!order) {
    throw badInput(`Store ${store.accountNumber} has no order ${id}.`);
  }
  if (order.status === 'draft') {
    throw new Refusal(
      409,
      'order_is_draft',
      `Order ${id} is still a draft. It can be invoiced once the store has submitted it.`,
    );
  }
};

const saveHeader = async (
  trx,
  store,
  { number, orderId = null, date, dueDate = null, total },
) => {
  if (Math.abs(total) >= MAX_TOTAL) {
    throw badInput("The invoice's total is too large.");
  }
  if (orderId) {
    await checkOrder(trx, store, orderId);
  }

  await trx('invoices')
    .insert({
      id: uuid(),
      storeId: store.id,
      number,
      orderId,
      date,
      dueDate,
      total,
      updatedAt: trx.fn.now(3),
    })
    .onConflict()
    .merge(['orderId', 'date', 'dueDate', 'total', 'updatedAt']);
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

const checkSubstitutes = (trx, lines) =>
  withProductIds(
    trx,
    lines
      .filter(line => line.substituteFor)
      .map(line => ({ itemNumber: line.substituteFor })),
  );

const saveCharges = async (trx, invoiceId, charges) => {
  await trx('invoice_charges').where({ invoiceId }).delete();
  await insertAll(
    trx,
    'invoice_charges',
    charges.map((charge, index) => ({
      ...charge,
      invoiceId,
      lineNo: index + 1,
    })),
  );
};

const saveLines = async (trx, invoiceId, lines) => {
  const toteIds = await saveTotes(trx, invoiceId, lines);
  await trx('invoice_lines').where({ invoiceId }).delete();
  await insertAll(
    trx,
    'invoice_lines',
    lines.map((line, index) => ({
      invoiceId,
      lineNo: index + 1,
      productId: line.productId,
      qtyShipped: line.qtyShipped,
      unitPrice: line.unitPrice,
      substituteFor: line.substituteFor ?? null,
      toteId: toteIds.get(line.toteBarcode) ?? null,
    })),
  );
  await placeLooseLines(trx, invoiceId);
};

export const saveInvoice = async (
  trx,
  store,
  { lines = [], charges = [], ...header },
) => {
  const identified = await withProductIds(trx, lines);
  await checkSubstitutes(trx, lines);
  const invoiceId = await saveHeader(trx, store, {
    ...header,
    total: totalOf({ lines, charges }),
  });
  await saveLines(trx, invoiceId, identified);
  await saveCharges(trx, invoiceId, charges);
  await followInvoice(trx, invoiceId);
};
