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
  timeZone: row.timeZone,
  cutoffTime: row.cutoffTime,
  deliveryDays: membersOf(row.deliveryDays),
});

export const storeWithAccount = async (db, accountNumber) => {
  const row = await db('stores').where({ accountNumber }).first();
  if (!row) {
    throw badInput(`No store has the account number ${accountNumber}.`);
  }
  return toStore(row);
};
