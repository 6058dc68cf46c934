import { selectUser } from '../slices/accountSlice';
import { queueChange } from './changes';

export const acknowledgeRecall = (recall, qtyFound) => (dispatch, getState) => {
  const user = selectUser(getState());
  const acknowledgement = {
    qtyFound,
    userId: user.id,
    acknowledgedBy: user.displayName,
    acknowledgedAt: new Date().toISOString(),
    isOutdated: false,
  };
  dispatch(
    queueChange('acknowledgeRecall', {
      id: recall.id,
      name: recall.title,
      recall: { ...recall, acknowledgement },
    }),
  );
};
