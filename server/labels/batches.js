import {
  itemsAfter,
  labelCount,
  labelsLeft,
  labelLimitProblem,
} from '@amberline/rules/labels';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import { unknownProduct, withProducts } from '../catalog/products.js';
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

const lockBatch = async (trx, store, id) =>
  found(
    await storeBatches(trx, store).where({ id }).forUpdate().first(),
    'batch',
  );

const statusAfter = async (trx, batch, { status, printed, showPrice }) => {
  if (status === 'printed') {
    // A colleague may have added labels since these were printed.
    return printed &&
      labelsLeft(await itemsOf(trx, [batch.id]), printed).length > 0
      ? batch.status
      : 'printed';
  }
  return showPrice === undefined ? (status ?? batch.status) : 'open';
};

export const editBatch = async (trx, store, id, edit) => {
  const status = await statusAfter(trx, await lockBatch(trx, store, id), edit);
  await trx('label_batches')
    .where({ id })
    .update({ name: edit.name, showPrice: edit.showPrice, status });
};

export const editItems = async (trx, store, id, edit) => {
  await lockBatch(trx, store, id);
  const problem = labelLimitProblem(itemsAfter(await itemsOf(trx, [id]), edit));
  if (problem) {
    throw new Refusal(400, 'past_limit', problem);
  }
  const ids = edit.items.map(item => item.productId);
  const [unknownId] = difference(
    ids,
    await trx('products').whereIn('id', ids).pluck('id'),
  );
  if (unknownId) {
    throw unknownProduct(unknownId);
  }
  await upsertAll(
    trx,
    'label_items',
    edit.items.map(item => ({ batchId: id, ...item })),
    ['copies'],
  );
  await trx('label_items')
    .where({ batchId: id })
    .whereIn('productId', edit.removed)
    .delete();
  await trx('label_batches')
    .where({ id })
    .update({ status: 'open', updatedAt: new Date() });
};

export const deleteBatch = async (trx, store, id) => {
  await lockBatch(trx, store, id);
  await trx('label_batches').where({ id }).delete();
};
