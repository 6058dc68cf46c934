import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'outbox',
  initialState: { entries: [], failingShelves: {} },
  reducers: {
    outboxChanged: (state, { payload }) => {
      state.entries = Object.freeze(payload);
    },
    storageReported: (state, { payload: { shelf, isWorking } }) => {
      state.failingShelves[shelf] = !isWorking;
    },
  },
});

export const { outboxChanged, storageReported } = slice.actions;

export const selectEntries = state => state.outbox.entries;

const countIn = entryState => state =>
  selectEntries(state).filter(entry => entry.state === entryState).length;

export const selectWaitingCount = countIn('waiting');
export const selectRefusedCount = countIn('refused');

export const selectIsStorageFailing = state =>
  Object.values(state.outbox.failingShelves).includes(true);

export const queueChange =
  (kind, payload) =>
  (_dispatch, _getState, { workspace }) =>
    workspace.outbox.add(kind, payload);

export const sendChanges =
  () =>
  (_dispatch, _getState, { workspace }) =>
    workspace.outbox.replay();

export const retryChange =
  entry =>
  (_dispatch, _getState, { workspace }) =>
    workspace.outbox.retry(entry);

export const discardChanges =
  entries =>
  (_dispatch, _getState, { workspace }) =>
    workspace.outbox.discard(entries);

export default slice;
