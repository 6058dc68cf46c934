import { callbackify } from 'node:util';
import knex from 'knex';
import chunk from 'lodash/chunk.js';
import pRetry from 'p-retry';
import { readDatabaseUrl } from './databaseUrl.js';
import { readingOptions } from './oddRows.js';

export const POOL_SIZE = 20;
const ROWS_PER_INSERT = 1000;

// A database that is set up for the portal may otherwise cut a value short and say nothing.
const REFUSE_WHAT_DOES_NOT_FIT =
  "sql_mode = CONCAT(@@sql_mode, ',STRICT_ALL_TABLES')";

const prepareConnection = async (connection, timeoutMs) => {
  const session = connection.promise();
  if (timeoutMs) {
    const { stream } = connection;
    stream.setTimeout(timeoutMs, () =>
      stream.destroy(new Error('The database stopped answering.')),
    );
    await session.query(
      'SET SESSION innodb_lock_wait_timeout = 1, lock_wait_timeout = 5',
    );
  }
  await session.query(`SET time_zone = '+00:00', ${REFUSE_WHAT_DOES_NOT_FIT}`);
  // So that a transaction that waited for a row lock sees what it waited for.
  await session.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
};

/**
 * With `timeoutMs`, nothing waits long: a connection that is silent for that time is dropped, and
 * a statement gives up on a locked row after a second, which is MySQL's shortest wait.
 */
export const connect = (url, { timeoutMs, logOddRow } = {}) =>
  knex({
    client: 'mysql2',
    connection: {
      ...readDatabaseUrl(url),
      timezone: 'Z',
      ...readingOptions(logOddRow),
    },
    pool: {
      min: 0,
      max: POOL_SIZE,
      idleTimeoutMillis: 10_000,
      afterCreate: callbackify(connection =>
        prepareConnection(connection, timeoutMs),
      ),
    },
    acquireConnectionTimeout: 10_000,
    // Keeps the values, which may be secrets, out of error messages.
    compileSqlOnError: false,
    // Each failure also reaches its caller, which reports it.
    log: { warn: () => {} },
  });

export const databaseName = url => new URL(url).pathname.slice(1);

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
