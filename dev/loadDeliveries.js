// What became of the fixtures' orders, played through the API.
import { subDays } from 'date-fns/subDays';
import { clientFor } from './client.js';
import { dateIn, fixture } from './fixtures/index.js';
import { ORIGIN } from './settings.js';
import { nextOrderNumber, sendCredit, sendInvoice } from './warehouse.js';

// A line's `billed` is how the invoice differs from it.
const deliver = async (db, wholesaler, order) => {
  const { daysAgo, lines } = fixture('orders').find(
    ({ name }) => name === order.name,
  );
  const date = dateIn(1 - daysAgo);
  await wholesaler('POST', `/orders/${order.id}/status`, {
    status: order.status,
    orderNumber: await nextOrderNumber(db),
    deliveryDate: date,
  });
  return sendInvoice(db, wholesaler, order, {
    date,
    lines: lines
      .map(({ qty, billed, ...line }) => ({
        ...line,
        qtyShipped: qty,
        ...billed,
      }))
      .filter(line => line.qtyShipped > 0),
  });
};

const receive = async (clerk, invoice) => {
  const lots = fixture('lots');
  const receivedLine = ({ productId, product, qtyShipped }) => ({
    productId,
    receivedQty: qtyShipped,
    units: lots[product.itemNumber]
      ? [{ ...lots[product.itemNumber], qty: qtyShipped }]
      : [],
  });
  for (const tote of invoice.totes) {
    await clerk('POST', `/totes/${tote.id}/receipt`, {
      lines: invoice.lines
        .filter(line => line.toteId === tote.id)
        .map(receivedLine),
      receivedAt: `${invoice.date}T15:00:00Z`,
    });
  }
};

const loadReturns = async (db, wholesaler, clerk) => {
  for (const {
    invoiceNumber,
    itemNumber,
    daysAgo,
    outcome,
    ...line
  } of fixture('returns')) {
    const invoice = await db('invoices')
      .where({ number: invoiceNumber })
      .first();
    const product = await db('products').where({ itemNumber }).first();
    const claim = await clerk('POST', '/claims', {
      invoiceId: invoice.id,
      lines: [{ productId: product.id, ...line }],
    });
    if (outcome) {
      await sendCredit(db, wholesaler, claim, {
        outcome,
        date: dateIn(-daysAgo),
      });
    }
    const createdAt = subDays(Date.now(), daysAgo);
    await db('claims')
      .where({ id: claim.id })
      .update({ createdAt, settledAt: outcome && createdAt });
  }
};

// All but the last few days' deliveries have been received, with the lots in lots.json.
export const loadDeliveries = async (db, wholesaler) => {
  const { token } = await clientFor(ORIGIN)(
    'POST',
    '/auth/login',
    fixture('stores')[0].users[0],
  );
  const clerk = clientFor(ORIGIN, token);
  const { items } = await wholesaler('GET', '/orders?status=invoiced');
  for (const order of items) {
    const invoice = await deliver(db, wholesaler, order);
    if (invoice.date < dateIn(-3)) {
      await receive(clerk, invoice);
    }
  }
  await loadReturns(db, wholesaler, clerk);
};
