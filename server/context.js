import { createSessions } from './auth/sessions.js';
import { createThrottle } from './auth/throttle.js';
import { createPurchases } from './buying/purchases.js';
import { createLiveIndex } from './catalog/liveIndex.js';
import { connect } from './database.js';
import { createLogger } from './http/logging.js';
import { SHARED_MS } from './sharing.js';

/** What the routes and the background jobs of one server process share. */
export const createContext = (
  settings,
  { logger = createLogger(settings.LOG_LEVEL), sharedMs = SHARED_MS } = {},
) => {
  const db = connect(settings.DATABASE_URL);
  return {
    settings,
    logger,
    sharedMs,
    db,
    catalog: createLiveIndex(db),
    purchases: createPurchases(db),
    sessions: createSessions(db, settings),
    throttle: createThrottle(db, settings),
  };
};
