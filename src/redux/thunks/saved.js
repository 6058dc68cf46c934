// The slices that are kept in storage. A change shows at once, and its thunk answers whether it was saved.
import counts from '../slices/countsSlice';
import personal from '../slices/personalSlice';
import printJobs from '../slices/printJobsSlice';
import settings from '../slices/settingsSlice';

const saverOf =
  ({ name, actions }) =>
  changes =>
  (dispatch, _getState, { workspace }) => {
    dispatch(actions.changed(changes));
    return workspace.folders[name].write(changes);
  };

export const saveCounts = saverOf(counts);
export const savePersonal = saverOf(personal);
export const savePrintJobs = saverOf(printJobs);
export const saveSettings = saverOf(settings);

export const loadSavedSlices =
  () =>
  async (dispatch, _getState, { workspace }) => {
    for (const { name, actions } of [counts, personal, printJobs, settings]) {
      dispatch(actions.changed(await workspace.folders[name].readAll()));
    }
  };
