import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  // `failures` has the message of each part of the sync that last failed.
  initialState: {
    isOnline: true,
    failures: { question: null, work: null, catalog: null },
  },
  reducers: {
    reachabilityChanged: (state, { payload }) => {
      state.isOnline = payload;
    },
    syncFinished: (state, { payload: { part, failure } }) => {
      // Being offline is said once, and is no failure of any one part.
      state.failures[part] = (state.isOnline && failure?.message) || null;
    },
  },
});

export const { reachabilityChanged, syncFinished } = slice.actions;

/** Online means that the last request was answered, not that the Wi-Fi has bars. */
export const selectIsOnline = state => state.connection.isOnline;

/** Why the device is not being kept current although it is online, or null. */
export const selectSyncFailure = ({ connection: { isOnline, failures } }) =>
  isOnline ? (failures.question ?? failures.work ?? failures.catalog) : null;

export default slice;
