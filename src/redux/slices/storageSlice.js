import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storage',
  // `unreadableWork` is `{ noun, count }` for each kind of work that storage has damaged.
  initialState: { isFailing: {}, unreadableWork: [] },
  reducers: {
    writeFinished: (state, { payload: { place, isSaved } }) => {
      state.isFailing[place] = !isSaved;
    },
    unreadableWorkFound: (state, { payload }) => {
      state.unreadableWork = payload;
    },
  },
});

export const { writeFinished, unreadableWorkFound } = slice.actions;

export const selectIsStorageFailing = state =>
  Object.values(state.storage.isFailing).includes(true);

export const selectUnreadableWork = state => state.storage.unreadableWork;

export default slice;
