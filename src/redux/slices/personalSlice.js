// What one user has chosen on this device.
import { TOPICS } from '../../utils/topics';
import { createSavedSlice } from '../savedSlice';

const { slice, load, save } = createSavedSlice({
  name: 'personal',
  initialState: {
    activeDraftId: null,
    activeBatchId: null,
    topics: Object.keys(TOPICS),
  },
  shelfOf: ({ workspace }) => workspace.shelves.personal,
});

export const loadPersonal = load;
export const savePersonal = save;

export default slice;
