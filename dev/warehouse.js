// Plays the wholesaler: each submitted order is processed, shipped in totes and invoiced.
import { formatISO } from 'date-fns';

const STEP_MS = 10_000;
const LINES_PER_TOTE = 6;
const FIRST_INVOICE_NUMBER = 700_101;

const countRows = async (db, table) =>
  (await db(table).count({ rows: '*' }).first()).rows;

export const invoiceOrder = async (
  db,
  wholesaler,
  order,
  when = Date.now(),
) => {
  const totesSoFar = await countRows(db, 'totes');
  const toteFor = index =>
    `TOTE-${String(totesSoFar + 1 + Math.floor(index / LINES_PER_TOTE)).padStart(4, '0')}`;
  return wholesaler(
    'PUT',
    `/invoices/${FIRST_INVOICE_NUMBER + (await countRows(db, 'invoices'))}`,
    {
      accountNumber: order.accountNumber,
      orderId: order.id,
      date: formatISO(when, { representation: 'date' }),
      lines: order.lines.map(({ product, qty, unitPrice }, index) => ({
        itemNumber: product.itemNumber,
        qtyShipped: Math.min(qty, product.price.qtyAvailable),
        unitPrice,
        toteBarcode: toteFor(index),
      })),
    },
  );
};

const advanceOrders = async (db, wholesaler) => {
  const NEXT = {
    submitted: 'processing',
    processing: 'shipped',
    shipped: 'invoiced',
  };
  const { items } = await wholesaler(
    'GET',
    `/orders?status=${Object.keys(NEXT)}`,
  );
  for (const order of items) {
    if (order.status === 'processing') {
      await invoiceOrder(db, wholesaler, order);
    }
    await wholesaler('POST', `/orders/${order.id}/status`, {
      status: NEXT[order.status],
    });
  }
};

const creditClaims = async wholesaler => {
  const { items } = await wholesaler('GET', '/receipts');
  const due = items.filter(
    ({ claim, createdAt }) =>
      claim?.status === 'open' &&
      Date.now() - new Date(createdAt) > 3 * STEP_MS,
  );
  for (const { claim } of due) {
    await wholesaler('POST', `/claims/${claim.id}/status`, {
      status: 'credited',
    });
  }
};

export const runWarehouse = (db, wholesaler) =>
  setInterval(
    () =>
      Promise.all([
        advanceOrders(db, wholesaler),
        creditClaims(wholesaler),
      ]).catch(console.error),
    STEP_MS,
  );
