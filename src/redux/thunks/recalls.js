import { openRecallsQuery } from '../../api/articles';
import { queueChange } from '../slices/outboxSlice';
import { selectData } from '../slices/readsSlice';
import { selectUser } from '../slices/sessionSlice';

const NONE = [];
const OPEN_RECALLS = openRecallsQuery();

/** Kept in memory at all times, so that any scan can be checked against them. */
export const selectOpenRecalls = state =>
  selectData(state, OPEN_RECALLS)?.items ?? NONE;

export const acknowledgeRecall =
  (article, qtyFound) => (dispatch, getState) => {
    const acknowledgement = {
      qtyFound,
      acknowledgedBy: selectUser(getState()).displayName,
      acknowledgedAt: new Date().toISOString(),
    };
    dispatch(
      queueChange('acknowledgeRecall', {
        id: article.id,
        name: article.title,
        recall: { ...article, acknowledgement },
      }),
    );
  };
