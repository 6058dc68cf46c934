// The rows of one day's order, with its invoice, totes and receipts.
import { multiply, sum, toCents, toMoney } from '@amberline/rules/money';
import { addHours } from 'date-fns/addHours';
import { addYears } from 'date-fns/addYears';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { format } from 'date-fns/format';
import random from 'lodash/random.js';
import times from 'lodash/times.js';
import { v7 as uuid } from 'uuid';
import { LINES_PER_ORDER, orderRows } from './documents.js';
import { pickProducts } from './usualProducts.js';

const TOTES_A_DAY = 6;
const NEVER_SCANNED = 1 / 6;
const OF_A_RECALLED_LOT = 1 / 40;
const SHIPPED_SHORT = 1 / 20;
const BILLED_HIGHER = 1 / 100;

const dateOf = day => format(day, 'yyyy-MM-dd');

// A maker's lot lasts a quarter.
const unitsOf = (product, qty, day) => {
  const isRecalled = product.recalledLot && Math.random() < OF_A_RECALLED_LOT;
  const unit = {
    lot: isRecalled
      ? product.recalledLot
      : `L${product.itemNumber.slice(-4)}${format(day, 'yyQ')}`,
    expiry: dateOf(endOfQuarter(addYears(day, 2))),
  };
  return product.serialized
    ? times(qty, () => ({
        ...unit,
        serial: String(random(1e11, 1e12 - 1)),
        qty: 1,
      }))
    : [{ ...unit, serial: null, qty }];
};

const asBilled = ({ qty, unitPrice }) => ({
  qtyShipped: Math.random() < SHIPPED_SHORT ? random(0, qty - 1) : qty,
  unitPrice:
    Math.random() < BILLED_HIGHER
      ? toMoney(Math.ceil(toCents(unitPrice) * 1.1))
      : unitPrice,
});

const receiptRows = ({ storeId, userId }, totes, lines, day) => {
  const receivedAt = addHours(day, 15);
  const receipts = totes.map(tote => ({
    id: uuid(),
    toteId: tote.id,
    userId,
    isRecount: false,
    unknownItems: '[]',
    receivedAt,
    createdAt: receivedAt,
  }));
  const received = receipts.flatMap(({ id, toteId }) =>
    lines
      .filter(line => line.toteId === toteId)
      .map(line => ({ ...line, receiptId: id })),
  );
  return {
    receipts,
    receipt_lines: received.map(({ receiptId, productId, qtyShipped }) => ({
      id: uuid(),
      receiptId,
      productId,
      expectedQty: qtyShipped,
      receivedQty: qtyShipped,
      damagedQty: 0,
      overage: false,
    })),
    packs: received.flatMap(({ receiptId, productId, product, qtyShipped }) =>
      unitsOf(product, qtyShipped, day).map(unit => ({
        ...unit,
        storeId,
        receiptId,
        productId,
      })),
    ),
  };
};

export const deliveryRows = (
  owner,
  usualProducts,
  { day, dayNo, hasArrived },
) => {
  const products = pickProducts(usualProducts, LINES_PER_ORDER);
  const order = orderRows(owner, products, {
    status: 'invoiced',
    when: addHours(day, -3),
  });
  const invoiceId = uuid();
  const totes = times(TOTES_A_DAY, toteNo => ({
    id: uuid(),
    invoiceId,
    barcode: `TOTE-${10_001 + dayNo * TOTES_A_DAY + toteNo}`,
    status:
      hasArrived && Math.random() > NEVER_SCANNED ? 'received' : 'expected',
  }));
  const lines = order.order_lines
    .map((line, at) => ({
      invoiceId,
      lineNo: at + 1,
      productId: line.productId,
      product: products[at],
      ...asBilled(line),
      toteId: totes[at % TOTES_A_DAY].id,
    }))
    .filter(line => line.qtyShipped > 0);

  return {
    ...order,
    invoices: [
      {
        id: invoiceId,
        storeId: owner.storeId,
        number: `${owner.accountNumber}-${1001 + dayNo}`,
        date: dateOf(day),
        total: sum(
          lines.map(line => multiply(line.unitPrice, line.qtyShipped)),
        ),
        orderId: order.orders[0].id,
      },
    ],
    totes,
    invoice_lines: lines.map(({ product, ...line }) => line),
    ...receiptRows(
      owner,
      totes.filter(tote => tote.status === 'received'),
      lines,
      day,
    ),
  };
};
