// `npm run busy-store`: adds the busy store to the dev database.
import { ROLES } from '@amberline/rules/roles';
import { v7 as uuid } from 'uuid';
import { hashPassword } from '../server/auth/passwords.js';
import { connect } from '../server/database.js';
import { explainFailure } from '../server/databaseErrors.js';
import { fillBusyStore, TIME_ZONE } from './busyStore/index.js';
import { settings } from './settings.js';

const PASSWORD = 'amber-dev-1';

const STORE = {
  id: uuid(),
  accountNumber: '30977',
  name: 'Harbor Avenue Pharmacy',
  timeZone: TIME_ZONE,
  cutoffTime: '19:00',
};

const USERS = [
  { id: uuid(), username: 'harbor', displayName: 'Harbor Buyer' },
  { id: uuid(), username: 'harbor.two', displayName: 'Harbor Technician' },
];

const addBusyStore = async trx => {
  const accounts = await trx('stores').pluck('accountNumber');
  if (accounts.length === 0) {
    throw new Error('The dev database is empty. Run npm run dev once first.');
  }
  if (accounts.includes(STORE.accountNumber)) {
    return `${STORE.name} is already there.`;
  }

  const passwordHash = await hashPassword(PASSWORD);
  await trx('stores').insert(STORE);
  await trx('users').insert(
    USERS.map(user => ({
      ...user,
      storeId: STORE.id,
      roles: ROLES.join(),
      passwordHash,
    })),
  );
  await fillBusyStore(trx, {
    storeId: STORE.id,
    accountNumber: STORE.accountNumber,
    userId: USERS[0].id,
  });
  return `Added ${STORE.name}. Its logins are in dev/README.md.`;
};

const db = connect(settings.DATABASE_URL);
db.transaction(addBusyStore)
  .then(console.log, error => {
    console.error(explainFailure(error));
    process.exitCode = 1;
  })
  .finally(() => db.destroy());
