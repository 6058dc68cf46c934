import { itemsAfter } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import {
  batchQuery,
  createBatch,
  patchBatch,
  putBatchItems,
  removeBatch,
} from '../../api/labels';
import { untilGone } from './deletion';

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
  },

  editBatch: {
    query: batchQuery,
    send: patchBatch,
    apply: (batch, { edit }) => batch && { ...batch, ...edit },
    describe: ({ edit }) =>
      edit.status === 'printed'
        ? 'Mark it printed'
        : 'Change the name or the price setting',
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
  },

  deleteBatch: {
    query: batchQuery,
    send: (http, { id }) => untilGone(removeBatch(http, id)),
    apply: () => null,
    describe: () => 'Delete the batch',
  },
};
