// How the device's copy of the catalog stands. The products themselves are too many for the store.
import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'catalog',
  // `progress` is null until the saved copy has been read.
  initialState: {
    isComplete: false,
    pricesAsOf: null,
    stockAsOf: null,
    progress: null,
  },
  reducers: {
    catalogChanged: (_state, { payload }) => payload,
  },
});

export const { catalogChanged } = slice.actions;

export const selectCatalog = state => state.catalog;

export default slice;
