import { quantitiesAfter } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import {
  createOrder,
  deleteOrder,
  editOrder,
  orderQuery,
} from '../../api/orders';
import { untilGone } from './deletion';

const linesAfter = (lines, edits, products) => {
  const known = new Map(
    products.map(product => [
      product.id,
      { product, unitPrice: product.price?.unitPrice ?? '0.00' },
    ]),
  );
  lines.forEach(line => known.set(line.productId, line));
  return [...quantitiesAfter(lines, edits)].map(([productId, qty]) => {
    const line = known.get(productId);
    return line.qty === qty ? line : { ...line, productId, qty };
  });
};

const describeLine = ({ qty, add }, { name }) => {
  if (add) {
    return `Add ${add} of ${name}`;
  }
  return qty ? `Set ${name} to ${qty}` : `Remove ${name}`;
};

export const orderChanges = {
  startOrder: {
    query: orderQuery,
    send: createOrder,
    apply: (order, { id, name, createdAt }) =>
      order ?? {
        id,
        name,
        createdAt,
        status: 'draft',
        poNumber: null,
        note: null,
        submittedAt: null,
        lines: [],
      },
    describe: () => 'Start the order',
  },

  // `edit` is the request's body, and `products` are those that its lines name.
  editOrder: {
    query: orderQuery,
    send: (http, { id, edit }) => editOrder(http, id, edit),
    apply: (order, { edit: { lines = [], ...fields }, products }) =>
      order?.status === 'draft'
        ? {
            ...order,
            ...fields,
            lines: linesAfter(order.lines, lines, products),
          }
        : order,
    describe: ({ edit: { lines }, products }) => {
      if (!lines) {
        return 'Change the name, PO number or note';
      }
      return lines.length === 1
        ? describeLine(lines[0], products[0])
        : `Change ${countOf(lines.length, 'line')}`;
    },
  },

  deleteOrder: {
    query: orderQuery,
    send: (http, { id }) => untilGone(deleteOrder(http, id)),
    apply: order => (order?.status === 'draft' ? null : order),
    describe: () => 'Delete the order',
  },
};
