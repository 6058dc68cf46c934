import { combineSlices, configureStore } from '@reduxjs/toolkit';
import account, { accountChanged } from './slices/accountSlice';
import browsing from './slices/browsingSlice';
import catalog, { catalogChanged } from './slices/catalogSlice';
import connection, {
  reachabilityChanged,
  syncFinished,
} from './slices/connectionSlice';
import copies, { copiesChanged } from './slices/copiesSlice';
import counts from './slices/countsSlice';
import countSteps from './slices/countStepsSlice';
import entries, { entriesChanged } from './slices/outboxSlice';
import personal from './slices/personalSlice';
import printJobs from './slices/printJobsSlice';
import settings from './slices/settingsSlice';
import storage, { writeFinished } from './slices/storageSlice';
import submits from './slices/submitsSlice';

const reducer = combineSlices(
  account,
  browsing,
  catalog,
  connection,
  copies,
  counts,
  countSteps,
  entries,
  personal,
  printJobs,
  settings,
  storage,
  submits,
);

const ACTION_FOR_EVENT = {
  account: accountChanged,
  reachable: reachabilityChanged,
  written: writeFinished,
  copies: copiesChanged,
  entries: entriesChanged,
  catalog: catalogChanged,
  synced: syncFinished,
};

/** The store of one sign-in, which mirrors its workspace. A thunk's third argument is `{ services, workspace }`. */
export const createStore = ({ services, workspace }) => {
  const store = configureStore({
    reducer,
    preloadedState: { account: workspace.account },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services, workspace } },
        // In a debug build these two would walk every cached order on every scan.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  workspace.events.on('*', (name, event) =>
    store.dispatch(ACTION_FOR_EVENT[name](event)),
  );
  return store;
};
