import { todayIn } from '@amberline/rules/calendar';
import { missingRole } from '@amberline/rules/roles';
import { createSlice } from '@reduxjs/toolkit';
import { ExpectedError } from '../../utils/errors';

const slice = createSlice({
  name: 'account',
  initialState: { user: null, store: null },
  reducers: {
    accountChanged: (_state, { payload }) => payload,
  },
});

export const { accountChanged } = slice.actions;

export const selectUser = state => state.account.user;
export const selectStore = state => state.account.store;
export const selectToday = state => todayIn(selectStore(state).timeZone);

/** Why this user may not do the job of `role`, or null if they may. */
export const selectMissingRole = (state, role) =>
  missingRole(selectUser(state).roles, role);

export const checkRole = (state, role) => {
  const reason = selectMissingRole(state, role);
  if (reason) {
    throw new ExpectedError(reason);
  }
};

export default slice;
