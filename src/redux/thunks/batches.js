// Edits to label batches. As with drafts, one that the server is sure to refuse throws the reason.
import { datedName } from '@amberline/rules/calendar';
import { itemsAfter, labelLimitProblem } from '@amberline/rules/labels';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import { v4 as uuid } from 'uuid';
import { batchQuery } from '../../api/labels';
import { withNewestPrice } from '../../offline/newest';
import { ExpectedError } from '../../utils/errors';
import { checkRole, selectToday } from '../slices/accountSlice';
import { selectBatch } from '../slices/copiesSlice';
import { queueChange } from './changes';
import { savePersonal } from './saved';

export const chooseBatch = id => savePersonal({ activeBatchId: id });

const batchToEdit = (state, id) => {
  checkRole(state, 'shelf_manager');
  const batch = selectBatch(state, id);
  if (!batch) {
    throw new ExpectedError('This batch has been deleted.');
  }
  return batch;
};

const change = (kind, id, payload) => (dispatch, getState) => {
  const { name } = batchToEdit(getState(), id);
  dispatch(queueChange(kind, { id, name, ...payload }));
  return selectBatch(getState(), id);
};

/** Answers with the new batch, which becomes the active one. */
export const startBatch = () => (dispatch, getState) => {
  checkRole(getState(), 'shelf_manager');
  const id = uuid();
  dispatch(
    queueChange('startBatch', {
      id,
      name: datedName('Labels', selectToday(getState())),
      createdAt: new Date().toISOString(),
    }),
  );
  dispatch(chooseBatch(id));
  return selectBatch(getState(), id);
};

export const renameBatch = (id, name) =>
  change('editBatch', id, { edit: { name } });

export const showPriceOnLabels = (id, showPrice) =>
  change('editBatch', id, { edit: { showPrice, status: 'open' } });

/** `printed` is the copies that came out, by product id. */
export const markPrinted = (id, printed) => (dispatch, getState) => {
  const printedWithPrice = batchToEdit(getState(), id).showPrice;
  return dispatch(
    change('editBatch', id, {
      edit: { status: 'printed', printed, printedWithPrice },
    }),
  );
};

/** A new price doesn't change a batch, so its copy may be days older than the catalog's. */
export const repriceBatch =
  id =>
  async (_dispatch, getState, { workspace: { cache, catalog } }) => {
    await catalog.load();
    const { data: batch, stamp } = getState().copies[batchQuery(id).path] ?? {};
    if (batch) {
      const onDevice = keyBy(
        catalog.withIds(batch.items.map(item => item.productId)),
        'id',
      );
      const items = batch.items.map(item => ({
        ...item,
        product: withNewestPrice(item.product, onDevice[item.productId]),
      }));
      await cache.put(batchQuery(id), { ...batch, items }, { stamp });
    }
  };

/** The server keeps the batch if it has labels that this user has not seen. */
export const deleteBatch = id => (dispatch, getState) => {
  const shown = Object.fromEntries(
    batchToEdit(getState(), id).items.map(item => [
      item.productId,
      item.copies,
    ]),
  );
  dispatch(change('deleteBatch', id, { shown }));
};

/** Sets the price for the whole store, or removes it with null. The batch's labels then need printing. */
export const setRetailPrice = (id, product, price) => (dispatch, getState) => {
  const { status } = batchToEdit(getState(), id);
  dispatch(
    queueChange('setRetailPrice', {
      name: 'Retail prices',
      productId: product.id,
      productName: product.name,
      price,
    }),
  );
  if (status === 'printed') {
    dispatch(change('editBatch', id, { edit: { status: 'open' } }));
  }
};

const checkLimits = items => {
  const problem = labelLimitProblem(items);
  if (problem) {
    throw new ExpectedError(problem);
  }
};

const editItems = (id, items) => (dispatch, getState) => {
  checkLimits(itemsAfter(batchToEdit(getState(), id).items, { items }));
  return dispatch(change('editBatchItems', id, { items }));
};

const putInNewBatch = items => dispatch => {
  checkLimits(itemsAfter([], { items }));
  const batch = dispatch(startBatch());
  return items.length > 0 ? dispatch(editItems(batch.id, items)) : batch;
};

/** The labels that these entries of the outbox would put in an empty batch. */
export const labelsAddedBy = entries =>
  entries
    .filter(entry => entry.kind === 'editBatchItems')
    .reduce((items, entry) => itemsAfter(items, entry.payload), []);

/** Gives labels that came too late for their batch one of their own, and answers with it. */
export const moveToNewBatch =
  entries =>
  (dispatch, _getState, { workspace }) => {
    const batch = dispatch(putInNewBatch(labelsAddedBy(entries)));
    workspace.outbox.discard(
      entries.filter(entry => entry.kind !== 'deleteBatch'),
    );
    return batch;
  };

/** Starts a batch in place of a deleted one, with any labels that were still on their way to that. */
export const replaceBatch =
  id =>
  (dispatch, _getState, { workspace }) =>
    dispatch(moveToNewBatch(workspace.outbox.entriesFor(batchQuery(id).path)));

const selectOpenActiveBatch = state => {
  const batch = selectBatch(state, state.personal.activeBatchId);
  return batch?.status === 'open' ? batch : null;
};

/** Answers with the batch that got the labels, which is this one's replacement if it has been deleted. */
const putInBatch = (id, items) => (dispatch, getState) => {
  const batch =
    selectBatch(getState(), id) ??
    selectOpenActiveBatch(getState()) ??
    dispatch(replaceBatch(id));
  return dispatch(editItems(batch.id, items));
};

const itemFor = (product, edit) => ({
  productId: product.id,
  product,
  ...edit,
});

/** One more label for each product. Once the active batch is printed or deleted, they start a new one. */
export const addToActiveBatch = products => (dispatch, getState) => {
  const items = uniqBy(products, 'id').map(product =>
    itemFor(product, { add: 1 }),
  );
  const active = selectOpenActiveBatch(getState());
  return dispatch(active ? editItems(active.id, items) : putInNewBatch(items));
};

export const setCopies = (id, product, copies) =>
  putInBatch(id, [itemFor(product, { copies })]);

export const addCopies = (id, product, count) =>
  putInBatch(id, [itemFor(product, { add: count })]);

/** Takes off only this many, so that any a colleague has added meanwhile stay. */
export const removeCopies = (id, product, count) =>
  editItems(id, [itemFor(product, { add: -count })]);
