import {
  covers,
  itemsAfter,
  labelCount,
  labelLimitProblem,
  statusAfter,
} from '@amberline/rules/labels';
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import { checkInCatalog, withProducts } from '../catalog/products.js';
import { upsertAll } from '../database.js';
import { found, Refusal } from '../http/errors.js';

export const storeBatches = (db, store) =>
  db('label_batches').where({ storeId: store.id });

const itemsOf = (db, batchIds) =>
  db('label_items')
    .select('batchId', 'productId', 'copies')
    .whereIn('batchId', batchIds)
    .orderBy('id');

const toSummary = (row, items) => ({
  ...row,
  showPrice: Boolean(row.showPrice),
  labelCount: labelCount(items),
});

export const summarize = async (db, rows) => {
  const items = groupBy(
    await itemsOf(
      db,
      rows.map(row => row.id),
    ),
    'batchId',
  );
  return rows.map(row => toSummary(row, items[row.id] ?? []));
};

export const loadBatch = async (db, store, id) => {
  const row = found(
    await storeBatches(db, store).where({ id }).first(),
    'batch',
  );
  const items = await withProducts(db, store, await itemsOf(db, [id]));
  return { ...toSummary(row, items), items };
};

const lockBatch = async (trx, store, id) => ({
  ...found(
    await storeBatches(trx, store).where({ id }).forUpdate().first(),
    'batch',
  ),
  items: await itemsOf(trx, [id]),
});

const productIdsOf = items => items.map(item => item.productId);

export const editBatch = async (trx, store, id, edit) => {
  const status = statusAfter(await lockBatch(trx, store, id), edit);
  await trx('label_batches')
    .where({ id })
    .update({ name: edit.name, showPrice: edit.showPrice, status });
};

export const editItems = async (trx, store, id, edit) => {
  const { items: before } = await lockBatch(trx, store, id);
  const after = itemsAfter(before, edit);
  const problem = labelLimitProblem(after);
  if (problem) {
    throw new Refusal(400, 'past_limit', problem, {
      productIds: productIdsOf(edit.items),
    });
  }
  await checkInCatalog(trx, edit.items);
  await upsertAll(
    trx,
    'label_items',
    intersectionBy(after, edit.items, 'productId').map(item => ({
      batchId: id,
      ...item,
    })),
    ['copies'],
  );
  await trx('label_items')
    .where({ batchId: id })
    .whereIn(
      'productId',
      productIdsOf(differenceBy(before, after, 'productId')),
    )
    .delete();
  await trx('label_batches')
    .where({ id })
    .update({ status: 'open', updatedAt: new Date() });
};

/** With `shown`, the copies that the user saw by product id, a batch that has gained labels stays. */
export const deleteBatch = async (trx, store, id, shown) => {
  const { items } = await lockBatch(trx, store, id);
  if (shown && !covers(shown, items)) {
    throw new Refusal(
      409,
      'batch_changed',
      'A colleague has added labels to this batch, so it was not deleted.',
    );
  }
  await trx('label_batches').where({ id }).delete();
};
