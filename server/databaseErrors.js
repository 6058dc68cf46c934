export const SCHEMA_BEHIND =
  'The schema is not up to date. Run: npm run admin -- migrate';

// The driver calls an error fatal when it has no connection left.
export const isDatabaseDown = error =>
  error.fatal ||
  error.name === 'KnexTimeoutError' ||
  ['ER_CON_COUNT_ERROR', 'ER_SERVER_SHUTDOWN'].includes(error.code);

export const isLockTimeout = error => error.code === 'ER_LOCK_WAIT_TIMEOUT';

const CANT_OPEN =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|HANDSHAKE_|ERR_OSSL_|PUBLIC_KEY_|ER_(DB)?ACCESS_DENIED|ER_BAD_DB_ERROR)/;

/** One line for the person at a terminal. */
export const explainFailure = error => {
  if (error.code === 'ER_NO_SUCH_TABLE') {
    return SCHEMA_BEHIND;
  }
  if (error.syscall === 'connect' || CANT_OPEN.test(error.code)) {
    return `Can't open the database at DATABASE_URL: ${error.message || error.code}`;
  }
  if (error.name === 'KnexTimeoutError') {
    return 'The database at DATABASE_URL is not answering.';
  }
  // The `message` of these two begins with the whole statement.
  if (error.sqlMessage) {
    return `The database refused: ${error.sqlMessage}`;
  }
  return error.fatal
    ? 'The connection to the database was lost. Run the command again.'
    : error.message;
};
