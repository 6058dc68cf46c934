import { selectUser } from '../slices/accountSlice';
import { queueChange } from './changes';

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
