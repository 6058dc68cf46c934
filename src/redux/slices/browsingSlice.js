// What each list is showing. A list moves between panes when a small tablet turns, and this outlives that.
import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'browsing',
  initialState: {
    productSearch: '',
    isSearchWanted: false,
    orderSegment: 'open',
    keptLines: [],
    batchSegment: 'open',
    articleKind: 'recall',
    recallSearch: '',
    invoiceNumber: '',
    invoiceRange: { from: null, to: null },
    upload: null,
  },
  reducers: {
    browsed: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { browsed } = slice.actions;

export default slice;
