import { itemsAfter, statusAfter } from '@amberline/rules/labels';
import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import {
  batchQuery,
  createBatch,
  patchBatch,
  patchRetailPrice,
  putBatchItems,
  removeBatch,
  retailPricesQuery,
} from '../../api/labels';

const splitItems = (payload, productIds) =>
  partition(payload.items, item => productIds.includes(item.productId))
    .filter(items => items.length > 0)
    .map(items => ({ ...payload, items }));

const describeItem = ({ copies, add, product: { name } }) =>
  copies
    ? `${countOf(copies, 'label')} for ${name}`
    : `${add > 0 ? 'Add' : 'Remove'} ${countOf(Math.abs(add), 'label')} for ${name}`;

const editRemedies = ({ code }) =>
  code === 'not_found'
    ? ['moveToNewBatch', 'discardAll']
    : ['retry', 'discard'];

export const labelChanges = {
  startBatch: {
    query: batchQuery,
    send: createBatch,
    apply: (batch, { id, name, createdAt }) =>
      batch ?? {
        id,
        name,
        createdAt,
        status: 'open',
        showPrice: false,
        items: [],
      },
    describe: () => 'Start the batch',
    remedies: () => ['retry', 'discardAll'],
  },

  editBatch: {
    query: batchQuery,
    send: patchBatch,
    apply: (batch, { edit }) =>
      batch && { ...batch, ...edit, status: statusAfter(batch, edit) },
    describe: ({ edit }) =>
      edit.status === 'printed'
        ? 'Mark it printed'
        : 'Change the name or the price setting',
    remedies: editRemedies,
  },

  editBatchItems: {
    query: batchQuery,
    send: putBatchItems,
    apply: (batch, edit) =>
      batch && {
        ...batch,
        status: 'open',
        items: itemsAfter(batch.items, edit),
      },
    describe: ({ items, removed = [] }) =>
      items.length === 1
        ? describeItem(items[0])
        : `Change ${countOf(items.length + removed.length, 'product')}`,
    remedies: editRemedies,
    split: splitItems,
  },

  deleteBatch: {
    query: batchQuery,
    send: removeBatch,
    apply: () => null,
    describe: () => 'Delete the batch',
    remedies: ({ code }) =>
      code === 'batch_changed' ? ['accept'] : ['retry', 'discard'],
  },

  setRetailPrice: {
    query: retailPricesQuery,
    send: patchRetailPrice,
    apply: (list, { productId, price }) => {
      const others = (list?.items ?? []).filter(
        item => item.productId !== productId,
      );
      return {
        ...list,
        items: price ? [...others, { productId, price }] : others,
      };
    },
    describe: ({ productName, price }) =>
      price
        ? `${dollars(price)} for ${productName}`
        : `No price for ${productName}`,
    remedies: () => ['retry', 'discard'],
    // A product that has left the catalog holds up no other's price.
    split: payload => [payload],
  },
};
