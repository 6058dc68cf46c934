// Edits to drafts. Each shows at once and goes through the outbox. One that the server is
// sure to refuse throws the reason instead.
import { datedName } from '@amberline/rules/calendar';
import { checksOf } from '@amberline/rules/lineChecks';
import {
  draftLine,
  orderLimitProblem,
  quantitiesAfter,
  quantitiesOf,
  whyNotOrderable,
} from '@amberline/rules/orders';
import { priceOn } from '@amberline/rules/prices';
import { v4 as uuid } from 'uuid';
import { orderQuery } from '../../api/orders';
import { withNewestPrice, withNewestPrices } from '../../offline/newest';
import { ExpectedError } from '../../utils/errors';
import { checkRole, selectToday } from '../slices/accountSlice';
import { selectActiveDraft, selectDraft } from '../slices/copiesSlice';
import { selectCheckFacts, selectOrderNames } from '../slices/draftSelectors';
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

// The day's second is "Order Jan 8, 2027 (2)".
const nextName = state => {
  const first = datedName('Order', selectToday(state));
  const taken = selectOrderNames(state);
  let name = first;
  for (let number = 2; taken.includes(name); number++) {
    name = `${first} (${number})`;
  }
  return name;
};

/** Answers with the new draft, which becomes the active one. */
export const startDraft = name => (dispatch, getState) => {
  checkRole(getState(), 'buyer');
  const id = uuid();
  dispatch(
    queueChange('startOrder', {
      id,
      name: name ?? nextName(getState()),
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
    .filter(edit => edit.add > 0)
    .map(edit => whyNotOrderable(edit.product))
    .find(Boolean);
  const reason =
    notOrderable?.message ??
    orderLimitProblem(quantitiesAfter(lines, toLineEdits(edits)));
  if (reason) {
    throw new ExpectedError(reason);
  }
};

// With what its author saw, so that the server can tell what has changed since.
const queueLineEdits =
  ({ id, name, lines }, edits) =>
  (dispatch, getState) => {
    const today = selectToday(getState());
    const quantities = quantitiesOf(lines);
    const seen = edits.map(({ product, ...edit }) => ({
      productId: product.id,
      seenQty: quantities.get(product.id) ?? 0,
      seenPrice: product.price ? priceOn(today, product.price) : undefined,
      ...edit,
    }));
    const products = edits.map(edit => edit.product);
    dispatch(
      queueChange('editOrder', { id, name, edit: { lines: seen }, products }),
    );
  };

/** An edit is `{ product }` with one of `qty`, `add` and `remove`. `add` may be negative. Answers with the draft. */
export const editLines = (id, edits) => (dispatch, getState) => {
  const draft = draftToEdit(getState(), id);
  checkEdits(draft.lines, edits);
  dispatch(queueLineEdits(draft, edits));
  return selectDraft(getState(), id);
};

/** Undoes a line's removal. One that is on the draft again holds newer work, and stays as it is. */
export const restoreLine =
  (id, { product, qty, addedPrice }) =>
  (dispatch, getState) => {
    if (quantitiesOf(draftToEdit(getState(), id).lines).has(product.id)) {
      throw new ExpectedError(`${product.name} is already back on this order.`);
    }
    dispatch(editLines(id, [{ product, qty, seenPrice: addedPrice }]));
  };

/**
 * Adds one, and answers with the draft. If that has just been submitted or deleted, the answer is
 * null, and the scan is set aside with the others that came too late, for a new draft.
 */
export const addScan =
  ({ id, name }, product) =>
  (dispatch, getState) => {
    const edits = [{ product, add: 1 }];
    if (selectDraft(getState(), id)) {
      return dispatch(editLines(id, edits));
    }
    checkRole(getState(), 'buyer');
    checkEdits([], edits);
    dispatch(queueLineEdits({ id, name, lines: [] }, edits));
    return null;
  };

/** Moves each swap's `qty` `from` one product `to` another. Each is a change of its own, so a refusal undoes no other. */
export const swapLines = (id, swaps) => (dispatch, getState) => {
  const quantities = quantitiesOf(draftToEdit(getState(), id).lines);
  if (!swaps.every(({ from, qty }) => quantities.get(from.id) >= qty)) {
    throw new ExpectedError(
      'A colleague has just changed this, so nothing was swapped.',
    );
  }
  for (const { from, to, qty } of swaps) {
    dispatch(
      editLines(id, [
        { product: from, add: -qty },
        { product: to, add: qty },
      ]),
    );
  }
};

/** Answers with the labels of what there is to check on a product's line, as things stand. */
export const warningsFor = (id, product) => (_dispatch, getState) => {
  const state = getState();
  const line = selectDraft(state, id)?.lines.find(
    each => each.productId === product.id,
  );
  if (!line) {
    return [];
  }
  const priced = draftLine(selectToday(state), {
    ...line,
    product: withNewestPrice(line.product, product),
  });
  return checksOf(priced, selectCheckFacts(state, id)).map(
    check => check.label,
  );
};

export const editDetails = (id, fields) => (dispatch, getState) => {
  const { name } = draftToEdit(getState(), id);
  dispatch(queueChange('editOrder', { id, name, edit: fields, products: [] }));
};

export const deleteDraft = id => (dispatch, getState) => {
  const { name, lines, poNumber, note } = draftToEdit(getState(), id);
  const shown = Object.fromEntries(quantitiesOf(lines));
  const shownDetails = { poNumber, note };
  dispatch(queueChange('deleteOrder', { id, name, shown, shownDetails }));
};

const toAdditions = items =>
  items.map(({ product, qty }) => ({ product, add: qty }));

/** `items` are `{ product, qty }`. Answers with the draft. */
export const addToNewDraft = (items, name) => dispatch => {
  checkEdits([], toAdditions(items));
  return dispatch(editLines(dispatch(startDraft(name)).id, toAdditions(items)));
};

/** As addToNewDraft, for items whose prices may be as old as the order or invoice that they come from. */
export const buyAgain =
  items =>
  (dispatch, _getState, { workspace }) => {
    const products = withNewestPrices(
      workspace.catalog,
      items.map(item => item.product),
    );
    return dispatch(
      addToNewDraft(
        items.map(({ qty }, at) => ({ product: products[at], qty })),
      ),
    );
  };

export const addToActiveDraft = items => (dispatch, getState) => {
  const draft = selectActiveDraft(getState());
  return dispatch(
    draft ? editLines(draft.id, toAdditions(items)) : addToNewDraft(items),
  );
};
