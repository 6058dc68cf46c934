// Brings the schema up to date, and can be cut off anywhere and run again. A step that changes rows
// commits together with the note that it is done. MySQL commits a change to a table by itself, so
// the table's definition is noted first, and a later run tells from that whether the change was made.
import { SCHEMA_BEHIND } from '../databaseErrors.js';
import { MIGRATIONS } from './index.js';

const LONGEST_WAIT_SECONDS = 24 * 60 * 60;
const LONGEST_SILENCE_SECONDS = 60;

const BOOKKEEPING = [
  `CREATE TABLE IF NOT EXISTS knex_migrations (
    id INT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
    name VARCHAR(255),
    migration_time TIMESTAMP NULL
  ) ENGINE=InnoDB`,
  `CREATE TABLE IF NOT EXISTS unfinished_migrations (
    name VARCHAR(100) PRIMARY KEY,
    stepsDone INT NOT NULL,
    tableBefore MEDIUMTEXT
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4`,
];

const pendingMigrations = async db => {
  const done = await db('knex_migrations').pluck('name');
  return Object.keys(MIGRATIONS).filter(name => !done.includes(name));
};

export const refuseOldSchema = async db => {
  if ((await pendingMigrations(db)).length > 0) {
    throw new Error(SCHEMA_BEHIND);
  }
};

// The lock lasts as long as its connection, and so outlasts a statement that a killed run left going.
const waitForOtherRuns = async trx => {
  await trx.raw('SET SESSION wait_timeout = ?', [LONGEST_SILENCE_SECONDS]);
  const [[{ isOurs }]] = await trx.raw(
    "SELECT GET_LOCK(CONCAT('migrate ', CRC32(DATABASE())), ?) AS isOurs",
    [LONGEST_WAIT_SECONDS],
  );
  if (!isOurs) {
    throw new Error('Another migrate is still running.');
  }
};

const tableChangedBy = step =>
  typeof step === 'string' &&
  /^\s*(?:CREATE|ALTER|DROP) TABLE (\w+)/.exec(step)?.[1];

const definitionOf = async (trx, table) => {
  if (!(await trx.schema.hasTable(table))) {
    return 'none';
  }
  const [[row]] = await trx.raw('SHOW CREATE TABLE ??', [table]);
  return row['Create Table'].replace(/ AUTO_INCREMENT=\d+/, '');
};

const noteProgress = (trx, name, stepsDone, tableBefore = null) =>
  trx('unfinished_migrations')
    .insert({ name, stepsDone, tableBefore })
    .onConflict()
    .merge();

/** Answers whether the migration is now finished. */
const takeNextStep = async (trx, name) => {
  const unfinished = () => trx('unfinished_migrations').where({ name });
  const { stepsDone = 0, tableBefore } = (await unfinished().first()) ?? {};
  const step = MIGRATIONS[name].at(stepsDone);
  if (!step) {
    await unfinished().delete();
    await trx('knex_migrations').insert({ name, migration_time: new Date() });
    return true;
  }

  const table = tableChangedBy(step);
  if (table) {
    const definition = await definitionOf(trx, table);
    const isMade = tableBefore && tableBefore !== definition;
    if (!isMade) {
      // MySQL commits this note as the change begins.
      await noteProgress(trx, name, stepsDone, definition);
      await trx.raw(step);
    }
  } else {
    await (typeof step === 'string' ? trx.raw(step) : step(trx));
  }
  await noteProgress(trx, name, stepsDone + 1);
  return false;
};

/** Answers the names of the migrations that it ran. */
export const migrate = async db => {
  const connection = await db.client.acquireConnection();
  const transact = work => db.transaction(work, { connection });
  try {
    await transact(waitForOtherRuns);
    for (const statement of BOOKKEEPING) {
      await db.raw(statement).connection(connection);
    }
    const names = await transact(pendingMigrations);
    for (const name of names) {
      let isFinished = false;
      while (!isFinished) {
        isFinished = await transact(trx => takeNextStep(trx, name));
      }
    }
    return names;
  } finally {
    connection.destroy();
    await db.client.releaseConnection(connection);
  }
};
