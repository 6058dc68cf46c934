import { setImmediate as othersTurn } from 'node:timers/promises';

const TURN_MS = 3;

/** Maps a long list on the main thread, letting other requests run as it goes. For work whose data is too large to copy to a worker. */
export const mapInTurns = async (items, change) => {
  const results = [];
  let startedAt = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(change(item, index));
    if (performance.now() - startedAt > TURN_MS) {
      await othersTurn();
      startedAt = performance.now();
    }
  }
  return results;
};
