// Slows down password guessing. The counts are in MySQL, so every server shares them.
import AsyncLock from 'async-lock';
import rateLimiter from 'rate-limiter-flexible';
import { databaseName } from '../database.js';
import { Refusal } from '../http/errors.js';

const { RateLimiterMySQL } = rateLimiter;

const MINUTES = 15;
const FAILURES_PER_ACCOUNT = 10;
// A whole store shares one address.
const FAILURES_PER_ADDRESS = 200;

const WAIT = `Too many failed sign-ins. Try again in ${MINUTES} minutes, or contact the wholesaler.`;

export const createThrottle = (db, settings) => {
  const counter = (keyPrefix, points) =>
    new RateLimiterMySQL({
      storeClient: db,
      storeType: 'knex',
      dbName: databaseName(settings.DATABASE_URL),
      tableName: 'sign_in_failures',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: MINUTES * 60,
      keyPrefix,
      points,
    });
  const byAccount = counter('account', FAILURES_PER_ACCOUNT);
  const byAddress = counter('address', FAILURES_PER_ADDRESS);

  const attemptNow = async ({ account, address }, check) => {
    if ((await byAddress.get(address))?.remainingPoints === 0) {
      throw new Refusal(429, 'too_many_attempts', WAIT);
    }
    // Counted before the check, so that guesses sent all at once are counted too.
    if (
      (await byAccount.penalty(account)).consumedPoints > FAILURES_PER_ACCOUNT
    ) {
      throw new Refusal(423, 'too_many_attempts', WAIT);
    }
    const passed = await check();
    await (passed ? byAccount.delete(account) : byAddress.penalty(address));
    return passed;
  };

  // One at a time for an account, or many right passwords at once would count as failures.
  const turns = new AsyncLock({ maxPending: Infinity });

  /** Answers what `check` does, unless the account or the address has failed too often. */
  const attempt = (who, check) =>
    turns.acquire(who.account, () => attemptNow(who, check));

  return { attempt, forgive: account => byAccount.delete(account) };
};
