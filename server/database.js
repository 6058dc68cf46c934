import knex from 'knex';
import chunk from 'lodash/chunk.js';
import pRetry from 'p-retry';
import { migrationSource } from './migrations/index.js';

const ROWS_PER_INSERT = 1000;

// READ COMMITTED, so that a transaction that waited for a row lock sees what it waited for.
const prepareConnection = (connection, done) => {
  const session = connection.promise();
  session
    .query("SET time_zone = '+00:00'")
    .then(() =>
      session.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED'),
    )
    .then(() => done(null, connection), done);
};

export const connect = url =>
  knex({
    client: 'mysql2',
    connection: {
      uri: url,
      timezone: 'Z',
      dateStrings: ['DATE'],
    },
    pool: { min: 0, max: 20, afterCreate: prepareConnection },
    acquireConnectionTimeout: 10_000,
    // Keeps the values, which may be secrets, out of error messages.
    compileSqlOnError: false,
    // Each failure also reaches its caller, which reports it.
    log: { warn: () => {} },
  });

export const databaseName = url => new URL(url).pathname.slice(1);

/** One line for the person at a terminal. */
export const explainFailure = error => {
  if (error.code === 'ER_NO_SUCH_TABLE') {
    return 'The schema is not up to date. Run: npm run admin -- migrate';
  }
  return /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|ER_(DB)?ACCESS_DENIED\w*|ER_BAD_DB_ERROR)$/.test(
    error.code,
  )
    ? `Can't open the database at DATABASE_URL: ${error.message || error.code}`
    : error.message;
};

/** Answers the names of the migrations that it ran. */
export const migrate = async db => {
  const [, names] = await db.migrate.latest({ migrationSource });
  return names;
};

/** MySQL settles a deadlock by rolling one transaction back, which is then safe to run again. */
export const inTransaction = (db, work) =>
  pRetry(() => db.transaction(work), {
    retries: 4,
    minTimeout: 10,
    randomize: true,
    shouldRetry: error => error.code === 'ER_LOCK_DEADLOCK',
  });

/** Answers false, and inserts nothing, if a unique key is taken. */
export const insertIfNew = async (db, table, row) => {
  try {
    await db(table).insert(row);
    return true;
  } catch (error) {
    if (error.code !== 'ER_DUP_ENTRY') {
      throw error;
    }
    return false;
  }
};

/** A LIKE pattern that finds the text as it is, wildcards and all. */
export const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const insertAll = async (db, table, rows) => {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await db(table).insert(batch);
  }
};

/** Inserts the rows. Where one exists, only its `columns` change. */
export const upsertAll = async (db, table, rows, columns) => {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await db(table).insert(batch).onConflict().merge(columns);
  }
};
