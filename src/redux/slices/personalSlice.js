// What one user has chosen on this device.
import { TOPICS } from '../../utils/topics';
import { createValuesSlice } from '../valuesSlice';

export default createValuesSlice('personal', {
  activeDraftId: null,
  activeBatchId: null,
  unansweredOrderIds: [],
  topics: Object.keys(TOPICS),
  readNotificationIds: [],
});
