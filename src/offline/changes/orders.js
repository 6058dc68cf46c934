import { quantitiesAfter } from '@amberline/rules/orders';
import { isSwap } from '@amberline/rules/sharedDrafts';
import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import {
  createOrder,
  deleteOrder,
  editOrder,
  editOrderLines,
  orderQuery,
} from '../../api/orders';

const linesAfter = (lines, edits, products) => {
  const seenPrices = new Map(
    edits.map(edit => [edit.productId, edit.seenPrice]),
  );
  const known = new Map(
    products.map(product => [
      product.id,
      {
        product,
        unitPrice:
          seenPrices.get(product.id) ?? product.price?.unitPrice ?? '0.00',
      },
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
    return add > 0 ? `Add ${add} of ${name}` : `Take off ${-add} of ${name}`;
  }
  return qty ? `Set ${name} to ${qty}` : `Remove ${name}`;
};

const withLines = (payload, lines) => {
  const ids = new Set(lines.map(line => line.productId));
  return {
    ...payload,
    edit: { lines },
    products: payload.products.filter(({ id }) => ids.has(id)),
  };
};

const splitLines = (payload, productIds) => {
  const { lines } = payload.edit;
  // Half of a swap would take a line off the draft and put none in its place.
  if (isSwap(lines)) {
    return [payload];
  }
  return partition(lines, line => productIds.includes(line.productId))
    .filter(some => some.length > 0)
    .map(some => withLines(payload, some));
};

const isTooLate = ({ code }) => ['order_not_draft', 'not_found'].includes(code);

const otherRemedies = ({ code }) =>
  code === 'draft_changed' ? ['accept'] : ['retry', 'discard'];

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
    remedies: () => ['retry', 'discardAll'],
  },

  // `edit` is the request's body, and `products` are those that its lines name.
  editOrder: {
    query: orderQuery,
    send: (http, { id, edit }) => editOrder(http, id, edit),
    together: {
      takes: ({ edit }) => edit.lines?.length === 1,
      send: (http, entries) =>
        editOrderLines(
          http,
          entries[0].payload.id,
          entries.map(({ id, payload }) => ({
            key: id,
            line: payload.edit.lines[0],
          })),
        ),
    },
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
      if (lines.length === 2 && isSwap(lines)) {
        return `Swap ${products[0].name} for ${products[1].name}`;
      }
      return lines.length === 1
        ? describeLine(lines[0], products[0])
        : `Change ${countOf(lines.length, 'line')}`;
    },
    remedies: refusal =>
      isTooLate(refusal) ? ['moveToNewDraft'] : otherRemedies(refusal),
    split: splitLines,
  },

  deleteOrder: {
    query: orderQuery,
    send: deleteOrder,
    apply: order => (order?.status === 'draft' ? null : order),
    describe: () => 'Delete the order',
    remedies: refusal =>
      isTooLate(refusal) ? ['accept'] : otherRemedies(refusal),
    // A draft that was kept for a colleague's lines can be edited again at once.
    split: payload => [payload],
  },
};
