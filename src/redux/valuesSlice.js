import { createSlice } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

/** A slice of values by key, which mirrors the workspace's folder of the same name. Undefined removes a key. */
export const createValuesSlice = (name, initialState = {}) =>
  createSlice({
    name,
    initialState,
    reducers: {
      changed: (state, { payload }) =>
        omitBy({ ...state, ...payload }, value => value === undefined),
    },
  });
