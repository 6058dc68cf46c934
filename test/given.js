// Sets the scene for a test, through the API.
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { importDrugNames } from '../server/catalog/importDrugNames.js';
import { bodyOf } from './client';
import { fileWith } from './files';

export const dateIn = days =>
  formatISO(addDays(Date.now(), days), { representation: 'date' });

/** `lines` are `[product, qty]`. */
export const givenDraft = async (client, lines = [], name = 'Restock') => {
  const { id } = await bodyOf(client.post('/orders', { name }));
  return bodyOf(
    client.patch(`/orders/${id}`, {
      lines: lines.map(([product, qty]) => ({ productId: product.id, qty })),
    }),
  );
};

export const givenSubmitted = async (client, lines) => {
  const { id } = await givenDraft(client, lines);
  return bodyOf(client.post(`/orders/${id}/submit`, { confirm: true }));
};

export const givenProductChange = (server, product, change) =>
  bodyOf(
    server.wholesaler.patch('/products', {
      items: [{ itemNumber: product.itemNumber, ...change }],
    }),
  );

export const givenPrice = (server, product, standard) =>
  givenProductChange(server, product, { prices: { standard } });

export const givenPromotion = (server, product, promoPrice, fields) =>
  bodyOf(
    server.wholesaler.put(`/promotions/${randomUUID()}`, {
      title: 'Heart health',
      startsAt: dateIn(-2),
      endsAt: dateIn(10),
      items: [{ itemNumber: product.itemNumber, promoPrice }],
      ...fields,
    }),
  );

/** `fields` are the rest of what the wholesaler says. */
export const givenStatus = (server, { id }, status, fields) =>
  bodyOf(server.wholesaler.post(`/orders/${id}/status`, { status, ...fields }));

/** `lines` are `[product, confirmedQty, reason]`. */
export const givenConfirmation = (server, order, lines) =>
  givenStatus(server, order, 'processing', {
    lines: lines.map(([{ itemNumber }, confirmedQty, reason]) => ({
      itemNumber,
      confirmedQty,
      reason,
    })),
  });

/** A product as an invoice's line gives it, when it is sent in place of another. */
export const inPlaceOf = (ordered, sent) => ({
  ...sent,
  substituteFor: ordered.itemNumber,
});

/** `lines` are `[product, qtyShipped, toteBarcode]`. The invoice is for North, today, unless `fields` say otherwise. */
export const givenInvoice = (
  server,
  lines,
  { number = '9001', ...fields } = {},
) =>
  bodyOf(
    server.wholesaler.put(`/invoices/${number}`, {
      accountNumber: '100',
      date: dateIn(0),
      lines: lines.map(
        ([
          { itemNumber, unitPrice, substituteFor },
          qtyShipped,
          toteBarcode = 'TOTE-A',
        ]) => ({
          itemNumber,
          qtyShipped,
          unitPrice,
          toteBarcode,
          substituteFor,
        }),
      ),
      ...fields,
    }),
  );

/** An order of North's, `ordered`, whose one and last invoice is for `shipped`. */
export const givenDelivered = async (server, ordered, shipped, fields) => {
  const order = await givenSubmitted(server.north, ordered);
  const invoice = await givenInvoice(server, shipped, {
    orderId: order.id,
    ...fields,
  });
  await givenStatus(server, order, 'invoiced');
  return { order, invoice };
};

/** North's return of `qty` of a product, as damaged unless `fields` say otherwise. */
export const givenReturn = (server, invoice, product, qty, fields) =>
  bodyOf(
    server.north.post('/claims', {
      invoiceId: invoice.id,
      lines: [{ productId: product.id, qty, reason: 'damaged', ...fields }],
    }),
  );

export const givenSettled = (server, { id }, status, fields) =>
  bodyOf(server.wholesaler.post(`/claims/${id}/status`, { status, ...fields }));

export const givenArticle = (server, fields) =>
  bodyOf(
    server.wholesaler.put(`/articles/${randomUUID()}`, {
      kind: 'news',
      title: 'Winter routes',
      body: '<p>Totes wait at the depot.</p>',
      publishedAt: addDays(Date.now(), -1),
      ...fields,
    }),
  );

export const givenRecall = (server, product, fields) =>
  givenArticle(server, {
    kind: 'recall',
    title: `Recall of ${product.name}`,
    itemNumbers: [product.itemNumber],
    lotNumbers: ['AB17'],
    ...fields,
  });

/** `items` are `[product, copies]`. */
export const givenBatch = async (client, items = []) => {
  const { id } = await bodyOf(
    client.post('/label-batches', { name: 'Aisle 4' }),
  );
  return bodyOf(
    client.put(`/label-batches/${id}/items`, {
      items: items.map(([product, copies]) => ({
        productId: product.id,
        copies,
      })),
    }),
  );
};

export const givenRetailPrice = (client, product, price) =>
  bodyOf(
    client.patch('/retail-prices', {
      items: [{ productId: product.id, price }],
    }),
  );

/** An order's quantities on the server, by product name. */
export const quantitiesOn = async (client, { id }) =>
  Object.fromEntries(
    (await bodyOf(client.get(`/orders/${id}`))).lines.map(line => [
      line.product.name,
      line.qty,
    ]),
  );

/** Imports `content` as the Orange Book's products.txt. */
export const givenDrugNames = async (server, content) => {
  await importDrugNames(server.db, fileWith(content));
  await server.catalog.refresh();
};

export const ZESTRIL =
  'Ingredient~DF;Route~Trade_Name\nLISINOPRIL~TABLET;ORAL~ZESTRIL\n';
