import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { checkRole } from '../slices/accountSlice';
import { selectTodaysDrafts } from '../slices/draftSelectors';
import { queueChange } from './changes';
import { chooseDraft, startDraft, editLines } from './drafts';

/**
 * Puts `offers`, each `{ product, qty }`, on today's draft, and answers with it. The quantities
 * are set and not added, so that two buyers who reorder the same shorts don't double them.
 */
export const reorderShorts = offers => (dispatch, getState) => {
  const edits = Object.values(groupBy(offers, 'product.id')).map(alike => ({
    product: alike[0].product,
    qty: sumBy(alike, 'qty'),
  }));
  const draft = selectTodaysDrafts(getState())[0] ?? dispatch(startDraft());
  dispatch(chooseDraft(draft.id));
  return dispatch(editLines(draft.id, edits));
};

export const setShortsDismissed =
  (shorts, isDismissed) => (dispatch, getState) => {
    checkRole(getState(), 'buyer');
    dispatch(
      queueChange('dismissShorts', { name: 'Shorts', shorts, isDismissed }),
    );
  };
