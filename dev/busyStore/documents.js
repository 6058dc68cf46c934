// The rows of the busy store's orders and label batches.
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import random from 'lodash/random.js';
import { v7 as uuid } from 'uuid';
import { pickProducts, usualQty } from './usualProducts.js';

export const LINES_PER_ORDER = 100;

const headerOf = ({ storeId, userId }, noun, when) => ({
  id: uuid(),
  storeId,
  name: `${noun} ${format(when, 'MMM d, yyyy')}`,
  createdBy: userId,
  createdAt: when,
  updatedAt: when,
});

export const orderRows = (owner, products, { status, when }) => {
  const order = {
    ...headerOf(owner, 'Order', when),
    status,
    submittedAt: status === 'draft' ? null : when,
    listedAt: when,
  };
  return {
    orders: [order],
    order_lines: products.map(product => ({
      id: uuid(),
      orderId: order.id,
      productId: product.id,
      qty: usualQty(product),
      unitPrice: product.unitPrice,
    })),
  };
};

/** Today's draft and every fifth before it are a whole day's order. */
export const draftRows = (owner, products, daysAgo) =>
  orderRows(
    owner,
    pickProducts(products, daysAgo % 5 === 0 ? LINES_PER_ORDER : random(1, 30)),
    {
      status: 'draft',
      when: subDays(Date.now(), daysAgo),
    },
  );

/** One batch in ten was never printed. */
export const batchRows = (owner, products, daysAgo) => {
  const batch = {
    ...headerOf(owner, 'Labels', subDays(Date.now(), daysAgo)),
    status: daysAgo % 10 === 0 ? 'open' : 'printed',
  };
  return {
    label_batches: [batch],
    label_items: pickProducts(products, random(5, 40)).map(product => ({
      batchId: batch.id,
      productId: product.id,
      copies: random(1, 2),
    })),
  };
};
