import { createSlice } from '@reduxjs/toolkit';
import { checkHealth } from '../../api/auth';
import { createHttp } from '../../api/http';

const slice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    reachabilityChanged: (state, { payload }) => {
      state.isOnline = payload;
    },
  },
});

export const { reachabilityChanged } = slice.actions;

/** Online means that our server answered last time, not that the Wi-Fi has bars. */
export const selectIsOnline = state => state.connection.isOnline;

export const watchedHttp =
  () =>
  (dispatch, _getState, { services }) =>
    createHttp(services.apiUrl, isReachable =>
      dispatch(reachabilityChanged(isReachable)),
    );

/** Answers whether the server can be reached. */
export const probeServer = () => dispatch =>
  checkHealth(dispatch(watchedHttp())).then(
    () => true,
    () => false,
  );

export default slice;
