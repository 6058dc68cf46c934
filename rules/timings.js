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
  doubleTapMs: 450,
  // Nobody types and then scans within this time, so keys that close belong together.
  keyHiccupMs: 400,
  // What already looks like a scan is waited for longer.
  keyStallMs: 2 * SECOND,
  // Long enough for the focus to pass from one field to the next.
  focusSettleMs: 80,
  outOfViewMs: SECOND,
  waitFor2dMs: 200,
  // A camera that closes on its first code can't add a DataMatrix afterwards.
  lastLookFor2dMs: 600,
  // A lookup that is quicker than this shows no spinner.
  slowLookupMs: 200,
};
