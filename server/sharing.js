// Thousands of devices ask the same few questions in the background, and share the answers.
// Nothing that a user asks for is shared: those prices, stock and orders are always read live.
import { LRUCache } from 'lru-cache';

/** How long a reading serves. Each is part of what the app promises: see rules/timings.js. */
export const SHARED_MS = { versions: 1000, prices: 30_000, stock: 5 * 60_000 };

/** Wraps `read`, so that calls with the same arguments share one reading for `ms`. */
export const sharedFor = (ms, read) => {
  const readings = new LRUCache({
    max: 1000,
    ttl: ms,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: key => read(...JSON.parse(key)),
  });
  return (...args) => readings.fetch(JSON.stringify(args));
};
