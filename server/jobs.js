import { IDEMPOTENCY_DAYS } from '@amberline/rules/limits';
import { subDays } from 'date-fns/subDays';
import { followPortalInvoices } from './invoices/followPortal.js';

const INDEX_EVERY_MS = 5_000;
// With the time that a reading takes, it is never a minute old.
const PRICE_GUIDE_EVERY_MS = 45_000;
const INVOICES_EVERY_MS = 30_000;
const CLEAN_UP_EVERY_MS = 10 * 60_000;
const ROWS_PER_DELETE = 5000;

// In small steps, so that no request waits long for a lock.
const deleteBefore = async (db, table, column, moment) => {
  let deleted;
  do {
    [{ affectedRows: deleted }] = await db.raw(
      'DELETE FROM ?? WHERE ?? < ? LIMIT ?',
      [table, column, moment, ROWS_PER_DELETE],
    );
  } while (deleted === ROWS_PER_DELETE);
};

export const cleanUp = async db => {
  await deleteBefore(db, 'sessions', 'expiresAt', new Date());
  await deleteBefore(db, 'sign_in_failures', 'expire', Date.now());
  await deleteBefore(
    db,
    'idempotency_keys',
    'createdAt',
    subDays(Date.now(), IDEMPOTENCY_DAYS),
  );
};

/** Answers a function that stops the jobs. One that fails is logged, and runs again in its turn. */
export const startJobs = context => {
  const { db, catalog, priceGuide, logger } = context;
  const every = (ms, job, run) =>
    setInterval(
      () => run().catch(err => logger.error({ err, job }, 'job failed')),
      ms,
    );

  const timers = [
    every(INDEX_EVERY_MS, 'search index', catalog.refresh),
    every(PRICE_GUIDE_EVERY_MS, 'price guide', priceGuide.refresh),
    every(INVOICES_EVERY_MS, 'invoices', () => followPortalInvoices(context)),
    every(CLEAN_UP_EVERY_MS, 'clean-up', () => cleanUp(db)),
  ];
  return () => timers.forEach(clearInterval);
};
