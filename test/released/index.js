// What release 1.0 stored: its database, and a tablet that was put down offline with work to finish.
// 1.0's own code wrote both, so the files are never edited.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from '../../server/migrations/migrate';
import { setUpEmptyServer } from '../server';
import { createMemoryKeychain, createMemoryStorage } from '../storage';
import { travelTo } from '../time';

const read = name => readFileSync(join(__dirname, '1.0', name), 'utf8');

const TABLET = JSON.parse(read('device.json'));

const runUnchecked = (db, statements) =>
  db.transaction(async trx => {
    await trx.raw('SET FOREIGN_KEY_CHECKS = 0');
    for (const statement of statements) {
      await trx.raw(statement);
    }
    await trx.raw('SET FOREIGN_KEY_CHECKS = 1');
  });

export const dropTables = async db => {
  const [tables] = await db.raw('SHOW TABLES');
  await runUnchecked(
    db,
    tables.flatMap(Object.values).map(table => `DROP TABLE ${table}`),
  );
};

export const restoreDatabase = async db => {
  await dropTables(db);
  await runUnchecked(db, read('database.sql').split(';\n').filter(Boolean));
};

/** Today's server on 1.0's database, just migrated, on the day that it was saved. */
export const setUpUpgradedServer = () => {
  const server = setUpEmptyServer();

  beforeEach(async () => {
    travelTo(TABLET.savedAt);
    await restoreDatabase(server.db);
    await migrate(server.db);
    await server.catalog.refresh();
    await Promise.all((await server.db('users')).map(server.addClient));
  });

  return server;
};

/** The tablet's `storage` and `keychain`. */
export const releasedTablet = () => ({
  storage: createMemoryStorage(new Map(Object.entries(TABLET.storage))),
  keychain: createMemoryKeychain(TABLET.keychain),
});
