import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sendable } from '../../offline/outbox';

const slice = createSlice({
  name: 'entries',
  initialState: [],
  reducers: {
    entriesChanged: (_state, { payload }) => Object.freeze(payload),
  },
});

export const { entriesChanged } = slice.actions;

export const selectEntries = state => state.entries;

export const selectUnsent = createSelector(selectEntries, entries =>
  entries.filter(entry => entry.state !== 'delivered'),
);

/** Changes that will go by themselves. */
export const selectWaitingCount = createSelector(
  selectEntries,
  entries => sendable(entries).length,
);

/** Changes that need the user: those refused, and those that they hold up. */
export const selectSetAsideCount = state =>
  selectUnsent(state).length - selectWaitingCount(state);

export default slice;
