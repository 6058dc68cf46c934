import { combineSlices, configureStore } from '@reduxjs/toolkit';
import browsing from './slices/browsingSlice';
import catalog from './slices/catalogSlice';
import connection from './slices/connectionSlice';
import counts from './slices/countsSlice';
import outbox from './slices/outboxSlice';
import personal from './slices/personalSlice';
import printJobs from './slices/printJobsSlice';
import reads from './slices/readsSlice';
import session, { signedOut } from './slices/sessionSlice';
import settings from './slices/settingsSlice';

const slices = combineSlices(
  browsing,
  catalog,
  connection,
  counts,
  outbox,
  personal,
  printJobs,
  reads,
  session,
  settings,
);

// Signing out forgets all but what belongs to the device.
const reducer = (state, action) =>
  slices(
    signedOut.match(action)
      ? { connection: state.connection, settings: state.settings }
      : state,
    action,
  );

/** A thunk's third argument is `{ services, deviceShelf, workspace }`. The last two are set as they open. */
export const createStore = services =>
  configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {
          extraArgument: { services, deviceShelf: null, workspace: null },
        },
        // In a debug build these two would walk every cached order on every scan.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
