// Runs what would hold the main thread, and so every other request, on worker threads.
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Refusal } from '../http/errors.js';

const startLane = () => {
  const pool = new Piscina({
    filename: new URL('./thread.js', import.meta.url).href,
    // A thread can take 130 MB, and gives it back only when it stops.
    resourceLimits: {
      maxOldGenerationSizeMb: 96,
      maxYoungGenerationSizeMb: 8,
    },
    maxThreads: 1,
    minThreads: 0,
    idleTimeout: 60_000,
  });
  // Jobs wait here, since those in the pool's own queue are stranded when its last thread dies.
  const inTurn = pLimit(1);
  return {
    run: job => inTurn(() => pool.run(job)),
    stop: () => {
      inTurn.clearQueue();
      return pool.destroy();
    },
  };
};

export const createWorkers = () => {
  // Each module has its own, so that reading an article never waits for an upload.
  const lanes = new Map();

  /**
   * Answers what the function `name` of the module at `url` does with `args`. Both are copied between
   * threads, so they are plain data, and a Buffer arrives as a Uint8Array. It may throw a Refusal.
   */
  const run = async (url, name, ...args) => {
    const { href } = url;
    if (!lanes.has(href)) {
      lanes.set(href, startLane());
    }
    const { answer, refusal } = await lanes.get(href).run({ href, name, args });
    if (refusal) {
      throw new Refusal(...refusal);
    }
    return answer;
  };

  /** Stops every thread, and abandons whatever is not finished. */
  const stop = () => Promise.all([...lanes.values()].map(lane => lane.stop()));

  return { run, stop };
};
