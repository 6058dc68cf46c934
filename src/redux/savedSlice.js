import { createSlice } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

/** Values by key, where undefined removes the key. */
export const merge = (state, { payload }) =>
  omitBy({ ...state, ...payload }, value => value === undefined);

/** A slice of values by key that is kept on a shelf. `save` shows its changes at once. */
export const createSavedSlice = ({ name, initialState = {}, shelfOf }) => {
  const slice = createSlice({
    name,
    initialState,
    reducers: { changed: merge },
  });
  const { changed } = slice.actions;

  return {
    slice,
    load: () => async (dispatch, _getState, extra) => {
      dispatch(changed(await shelfOf(extra).readAll()));
    },
    save: changes => (dispatch, _getState, extra) => {
      dispatch(changed(changes));
      return shelfOf(extra).write(changes);
    },
  };
};
