// Edits to drafts. Each shows at once and goes through the outbox. One that the server is
// sure to refuse throws the reason instead.
import { datedName } from '@amberline/rules/calendar';
import {
  orderLimitProblem,
  quantitiesAfter,
  whyNotOrderable,
} from '@amberline/rules/orders';
import { v4 as uuid } from 'uuid';
import { orderQuery } from '../../api/orders';
import { ExpectedError } from '../../utils/errors';
import { checkRole, selectToday } from '../slices/accountSlice';
import { selectActiveDraft, selectDraft } from '../slices/copiesSlice';
import { queueChange } from './changes';
import { savePersonal } from './saved';

export const chooseDraft = id => savePersonal({ activeDraftId: id });

export const switchDraft =
  id =>
  async (dispatch, getState, { workspace }) => {
    await workspace.cache.restore(orderQuery(id).path);
    if (!selectDraft(getState(), id)) {
      await workspace.reads.fetch(orderQuery(id));
    }
    dispatch(chooseDraft(id));
  };

/** Answers with the new draft, which becomes the active one. */
export const startDraft = name => (dispatch, getState) => {
  checkRole(getState(), 'buyer');
  const id = uuid();
  dispatch(
    queueChange('startOrder', {
      id,
      name: name ?? datedName('Order', selectToday(getState())),
      createdAt: new Date().toISOString(),
    }),
  );
  dispatch(chooseDraft(id));
  return selectDraft(getState(), id);
};

const draftToEdit = (state, id) => {
  checkRole(state, 'buyer');
  const draft = selectDraft(state, id);
  if (!draft) {
    throw new ExpectedError('This order is no longer a draft.');
  }
  return draft;
};

const toLineEdits = edits =>
  edits.map(({ product, ...edit }) => ({ productId: product.id, ...edit }));

const checkEdits = (lines, edits) => {
  const notOrderable = edits
    .filter(edit => edit.add)
    .map(edit => whyNotOrderable(edit.product))
    .find(Boolean);
  const reason =
    notOrderable?.message ??
    orderLimitProblem(quantitiesAfter(lines, toLineEdits(edits)));
  if (reason) {
    throw new ExpectedError(reason);
  }
};

/** An edit is `{ product }` with one of `qty`, `add` and `remove`. Answers with the draft. */
export const editLines = (id, edits) => (dispatch, getState) => {
  const { name, lines } = draftToEdit(getState(), id);
  checkEdits(lines, edits);
  const products = edits.map(edit => edit.product);
  dispatch(
    queueChange('editOrder', {
      id,
      name,
      edit: { lines: toLineEdits(edits) },
      products,
    }),
  );
  return selectDraft(getState(), id);
};

export const editDetails = (id, fields) => (dispatch, getState) => {
  const { name } = draftToEdit(getState(), id);
  dispatch(queueChange('editOrder', { id, name, edit: fields, products: [] }));
};

export const deleteDraft = id => (dispatch, getState) => {
  const { name } = draftToEdit(getState(), id);
  dispatch(queueChange('deleteOrder', { id, name }));
};

const toAdditions = items =>
  items.map(({ product, qty }) => ({ product, add: qty }));

/** `items` are `{ product, qty }`. Answers with the draft. */
export const addToNewDraft = (items, name) => dispatch => {
  checkEdits([], toAdditions(items));
  return dispatch(editLines(dispatch(startDraft(name)).id, toAdditions(items)));
};

export const addToActiveDraft = items => (dispatch, getState) => {
  const draft = selectActiveDraft(getState());
  return dispatch(
    draft ? editLines(draft.id, toAdditions(items)) : addToNewDraft(items),
  );
};

/** Gives edits that came too late for their order a draft of their own, and answers with it. */
export const moveToNewDraft =
  entries =>
  (dispatch, _getState, { workspace }) => {
    const draft = dispatch(startDraft());
    for (const { kind, payload } of entries.filter(
      entry => entry.kind === 'editOrder',
    )) {
      dispatch(
        queueChange(kind, { ...payload, id: draft.id, name: draft.name }),
      );
    }
    workspace.outbox.discard(entries);
    return draft;
  };
