import { todayIn } from '@amberline/rules/calendar';
import { missingRole } from '@amberline/rules/roles';
import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  // `notice` says why the user was signed out, or why the app could not start.
  initialState: { status: 'starting', user: null, store: null, notice: null },
  reducers: {
    signedIn: (_state, { payload: { user, store } }) => ({
      status: 'signedIn',
      user,
      store,
      notice: null,
    }),
    signingOut: state => ({ ...state, status: 'starting' }),
    signedOut: (state, { payload }) => ({
      ...state,
      status: 'signedOut',
      notice: payload,
    }),
    startFailed: (state, { payload }) => ({
      ...state,
      status: 'failed',
      notice: payload,
    }),
  },
});

export const { signedIn, signingOut, signedOut, startFailed } = slice.actions;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
export const selectStore = state => state.session.store;
export const selectToday = state => todayIn(state.session.store.timeZone);

/** Why this user may not do the job of `role`, or null if they may. */
export const selectMissingRole = (state, role) =>
  missingRole(selectUser(state)?.roles ?? [], role);

export const checkRole = (state, role) => {
  const reason = selectMissingRole(state, role);
  if (reason) {
    throw new Error(reason);
  }
};

export default slice;
