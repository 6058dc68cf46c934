// What one user has chosen on this device.
import { createSavedSlice } from '../savedSlice';

const { slice, load, save } = createSavedSlice({
  name: 'personal',
  initialState: { activeDraftId: null, activeBatchId: null },
  shelfOf: ({ workspace }) => workspace.shelves.personal,
});

export const loadPersonal = load;
export const savePersonal = save;

export default slice;
