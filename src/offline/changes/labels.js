import { itemsAfter } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import {
  batchQuery,
  createBatch,
  patchBatch,
  putBatchItems,
  removeBatch,
} from '../../api/labels';

const splitItems = (payload, productIds) =>
  partition(payload.items, item => productIds.includes(item.productId))
    .filter(items => items.length > 0)
    .map(items => ({ ...payload, items }));

const editRemedies = ({ code }) =>
  code === 'not_found' ? ['discardAll'] : ['retry', 'discard'];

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
    apply: (batch, { edit }) => batch && { ...batch, ...edit },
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
    describe: ({ items, removed }) =>
      items.length === 1
        ? `${countOf(items[0].copies, 'label')} for ${items[0].product.name}`
        : `Change ${countOf(items.length + removed.length, 'product')}`,
    remedies: editRemedies,
    split: splitItems,
  },

  deleteBatch: {
    query: batchQuery,
    send: removeBatch,
    apply: () => null,
    describe: () => 'Delete the batch',
    remedies: () => ['retry', 'discard'],
  },
};
