// Totes that are part counted, by id. They belong to the store, so the next clerk carries on.
import { asReceived, EMPTY_COUNT } from '@amberline/rules/toteCount';
import { createSavedSlice } from '../savedSlice';
import { queueChange } from './outboxSlice';
import { checkRole, selectUser } from './sessionSlice';

const { slice, load, save } = createSavedSlice({
  name: 'counts',
  shelfOf: ({ workspace }) => workspace.shelves.counts,
});

export const loadCounts = load;

/** Undefined until counting has begun on this device. */
export const selectCount = (state, toteId) => state.counts[toteId];

/** Saves `step(count)`, and answers with the count before it and after. */
export const changeCount = (tote, step) => (dispatch, getState) => {
  checkRole(getState(), 'receiver');
  const existing = selectCount(getState(), tote.id);
  const before = existing ?? EMPTY_COUNT;
  const after = step(before);
  dispatch(save({ [tote.id]: after }));
  if (!existing && tote.status === 'expected') {
    dispatch(
      queueChange('startTote', { id: tote.id, name: `Tote ${tote.barcode}` }),
    );
  }
  return { before, after };
};

export const discardCount = toteId => save({ [toteId]: undefined });

export const finishTote = tote => async (dispatch, getState) => {
  checkRole(getState(), 'receiver');
  const received = {
    ...asReceived(selectCount(getState(), tote.id) ?? EMPTY_COUNT, tote),
    receivedBy: selectUser(getState()).displayName,
    receivedAt: new Date().toISOString(),
  };
  const isSaved = await dispatch(
    queueChange('receiveTote', {
      id: tote.id,
      name: `Tote ${tote.barcode}`,
      received,
    }),
  );
  // The stored count goes only if the receipt is safely stored in its place.
  await dispatch(
    isSaved
      ? discardCount(tote.id)
      : slice.actions.changed({ [tote.id]: undefined }),
  );
};

export default slice;
