// What one user has chosen on this device.
import { TOPICS } from '../../utils/topics';
import { createValuesSlice } from '../valuesSlice';

export default createValuesSlice('personal', {
  activeDraftId: null,
  activeBatchId: null,
  topics: Object.keys(TOPICS),
  readNotificationIds: [],
});
