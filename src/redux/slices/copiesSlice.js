// The read cache's copies that are in memory, by path.
import { createSlice } from '@reduxjs/toolkit';
import { openRecallsQuery } from '../../api/articles';
import { batchQuery } from '../../api/labels';
import { orderQuery } from '../../api/orders';
import { newestData } from '../../offline/newest';

const slice = createSlice({
  name: 'copies',
  initialState: {},
  reducers: {
    copiesChanged: (state, { payload }) => {
      for (const [path, copy] of Object.entries(payload)) {
        if (copy) {
          // Frozen here, Immer doesn't walk the whole answer to freeze it.
          state[path] = Object.freeze(copy);
        } else {
          delete state[path];
        }
      }
    },
  },
});

export const { copiesChanged } = slice.actions;

/** What the user should see for a query. Null if it is gone, undefined if unknown. */
export const selectData = (state, query) => newestData(state, query);

export const selectBatch = (state, id) => selectData(state, batchQuery(id));

export const selectDraft = (state, id) => {
  const order = selectData(state, orderQuery(id));
  return order?.status === 'draft' ? order : null;
};

/** The draft that gets an "Add to order", or null. */
export const selectActiveDraft = state =>
  selectDraft(state, state.personal.activeDraftId);

/** Undefined until the device has them, which must never pass for there being none. */
export const selectOpenRecalls = state =>
  selectData(state, openRecallsQuery())?.items;

export default slice;
