const SECOND = 1000;
const MINUTE = 60 * SECOND;

/** The app is handed these with its services, so that tests and benchmarks can run it faster. */
export const TIMINGS = {
  requestMs: 15 * SECOND,
  firstRetryMs: SECOND,
  longestRetryMs: 28 * SECOND,
  // The server's answer may be a second old, and a change must show within 30.
  syncMs: 28 * SECOND,
  // The server's answer may be 30 seconds old, and prices must stay within 10 minutes.
  catalogMs: 9 * MINUTE,
  stockMs: 120 * MINUTE,
  currentPriceMs: 30 * SECOND,
};
