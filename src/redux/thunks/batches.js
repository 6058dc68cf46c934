// Edits to label batches. As with drafts, one that the server is sure to refuse throws the reason.
import { datedName } from '@amberline/rules/calendar';
import { itemsAfter, labelLimitProblem } from '@amberline/rules/labels';
import uniqBy from 'lodash/uniqBy';
import { v4 as uuid } from 'uuid';
import { ExpectedError } from '../../utils/errors';
import { checkRole, selectToday } from '../slices/accountSlice';
import { selectBatch } from '../slices/copiesSlice';
import { queueChange } from './changes';
import { savePersonal } from './saved';

export const chooseBatch = id => savePersonal({ activeBatchId: id });

const change = (kind, id, payload) => (dispatch, getState) => {
  checkRole(getState(), 'shelf_manager');
  dispatch(
    queueChange(kind, {
      id,
      name: selectBatch(getState(), id)?.name,
      ...payload,
    }),
  );
  return selectBatch(getState(), id);
};

export const startBatch = () => (dispatch, getState) => {
  const name = datedName('Labels', selectToday(getState()));
  const batch = dispatch(
    change('startBatch', uuid(), { name, createdAt: new Date().toISOString() }),
  );
  dispatch(chooseBatch(batch.id));
  return batch;
};

export const renameBatch = (id, name) =>
  change('editBatch', id, { edit: { name } });

export const showPriceOnLabels = (id, showPrice) =>
  change('editBatch', id, { edit: { showPrice, status: 'open' } });

/** `printed` is the copies that came out, by product id. */
export const markPrinted = (id, printed) =>
  change('editBatch', id, { edit: { status: 'printed', printed } });

export const deleteBatch = id => change('deleteBatch', id);

const checkLimits = items => {
  const problem = labelLimitProblem(items);
  if (problem) {
    throw new ExpectedError(problem);
  }
};

const editItems = (id, edit) => (dispatch, getState) => {
  checkLimits(itemsAfter(selectBatch(getState(), id).items, edit));
  return dispatch(change('editBatchItems', id, edit));
};

export const setCopies = (id, product, copies) =>
  editItems(id, {
    items: [{ productId: product.id, product, copies }],
    removed: [],
  });

export const removeFromBatch = (id, product) =>
  editItems(id, { items: [], removed: [product.id] });

const withOneMore = (items, products) =>
  uniqBy(products, 'id').map(product => ({
    productId: product.id,
    product,
    copies:
      (items.find(item => item.productId === product.id)?.copies ?? 0) + 1,
  }));

/** One more label for each product. Answers with the batch. */
export const addLabels = (id, products) => (dispatch, getState) =>
  dispatch(
    editItems(id, {
      items: withOneMore(selectBatch(getState(), id).items, products),
      removed: [],
    }),
  );

/** Once the active batch is printed, the next label starts a new one. */
export const addToActiveBatch = products => (dispatch, getState) => {
  checkLimits(withOneMore([], products));
  const active = selectBatch(getState(), getState().personal.activeBatchId);
  const { id } = active?.status === 'open' ? active : dispatch(startBatch());
  return dispatch(addLabels(id, products));
};
