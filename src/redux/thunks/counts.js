import { asReceived, EMPTY_COUNT } from '@amberline/rules/toteCount';
import { checkRole, selectUser } from '../slices/accountSlice';
import counts, { selectCount } from '../slices/countsSlice';
import { queueChange } from './changes';
import { saveCounts } from './saved';

/** Saves `step(count)`, and answers with the count before it and after. */
export const changeCount = (tote, step) => (dispatch, getState) => {
  checkRole(getState(), 'receiver');
  const existing = selectCount(getState(), tote.id);
  const before = existing ?? EMPTY_COUNT;
  const after = step(before);
  dispatch(saveCounts({ [tote.id]: after }));
  if (!existing && tote.status === 'expected') {
    dispatch(
      queueChange('startTote', { id: tote.id, name: `Tote ${tote.barcode}` }),
    );
  }
  return { before, after };
};

export const discardCount = toteId => saveCounts({ [toteId]: undefined });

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
      : counts.actions.changed({ [tote.id]: undefined }),
  );
};
