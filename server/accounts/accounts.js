import { todayIn } from '@amberline/rules/calendar';
import { badInput } from '../http/errors.js';
import { requiredText } from '../http/input.js';

export const usernameInput = requiredText(100);

const membersOf = set => (set ? set.split(',') : []);

export const toUser = row => ({
  id: row.id,
  username: row.username,
  displayName: row.displayName,
  storeId: row.storeId,
  roles: membersOf(row.roles),
  lastSignIn: row.lastSignIn,
});

export const toStore = row => ({
  id: row.id,
  accountNumber: row.accountNumber,
  name: row.name,
  priceTier: row.priceTier,
  // A zone that the portal wrote wrongly is read as null, and a cut-off means nothing without one.
  timeZone: row.timeZone ?? 'UTC',
  cutoffTime: row.timeZone && row.cutoffTime,
  deliveryDays: membersOf(row.deliveryDays),
});

export const withToday = store => ({
  today: todayIn(store.timeZone),
  ...store,
});

export const storeWithAccount = async (db, accountNumber) => {
  const row = await db('stores').where({ accountNumber }).first();
  if (!row) {
    throw badInput(`No store has the account number ${accountNumber}.`);
  }
  return toStore(row);
};
