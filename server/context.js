import { createSessions } from './auth/sessions.js';
import { createThrottle } from './auth/throttle.js';
import { createPurchases } from './buying/purchases.js';
import { createLiveIndex } from './catalog/liveIndex.js';
import { createPriceGuide } from './catalog/priceGuide.js';
import { connect } from './database.js';
import { createLogger } from './http/logging.js';
import { createOddRowLog } from './oddRows.js';
import { SHARED_MS } from './sharing.js';
import { createWorkers } from './workers/pool.js';

// The app has given up on its request by then. An idle connection is closed sooner.
const DATABASE_TIMEOUT_MS = 15_000;

/** What the routes and the background jobs of one server process share. */
export const createContext = (
  settings,
  {
    logger = createLogger(settings.LOG_LEVEL),
    sharedMs = SHARED_MS,
    databaseTimeoutMs = DATABASE_TIMEOUT_MS,
  } = {},
) => {
  const logOddRow = createOddRowLog(logger);
  const db = connect(settings.DATABASE_URL, {
    timeoutMs: databaseTimeoutMs,
    logOddRow,
  });
  return {
    settings,
    logger,
    logOddRow,
    sharedMs,
    db,
    catalog: createLiveIndex(db),
    priceGuide: createPriceGuide(db),
    purchases: createPurchases(db),
    sessions: createSessions(db, settings),
    throttle: createThrottle(db, settings),
    workers: createWorkers(),
  };
};
