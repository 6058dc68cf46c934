// By order id, how its last submit is going: `{ isSending }`, or `{ failure }` in the user's words.
import { createValuesSlice } from '../valuesSlice';

const slice = createValuesSlice('submits');

export const { changed: submitsChanged } = slice.actions;

export const selectSubmit = (state, id) => state.submits[id];

/** The orders that were sent and got no answer, and so may or may not be in. */
export const selectIdsInDoubt = state =>
  state.personal.unansweredOrderIds.filter(
    id => !selectSubmit(state, id)?.isSending,
  );

export default slice;
