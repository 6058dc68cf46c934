// A write that waits for a row that the portal holds also holds a connection. So writes take turns
// at part of the pool, which leaves the rest to reads, and those that may be stuck together get
// only some of the turns, which leaves the rest to other writes.
import pTimeout from 'p-timeout';
import { POOL_SIZE } from '../database.js';
import { isLockTimeout } from '../databaseErrors.js';
import { busy } from './errors.js';

const TURNS = POOL_SIZE - 6;
const LONGEST_WAIT_MS = 5000;

const shareARow = (a, b) => [...a.rows].some(row => b.rows.has(row));

const LIMITS = [
  { atOnce: TURNS, areAlike: () => true },
  { atOnce: TURNS / 2, areAlike: (a, b) => a.sender === b.sender },
  { atOnce: 3, areAlike: (a, b) => a.foundRowHeld && b.foundRowHeld },
  { atOnce: 3, areAlike: shareARow },
];

/**
 * Answers `inWriteTurn({ sender, rows }, work)`, where `rows` names what the work may have to wait for.
 * Work that finds a row held goes to the back of the line, until its sender is told to try later.
 */
export const createWriteTurns = () => {
  const running = new Set();
  const waiting = new Set();

  const hasRoomFor = write =>
    LIMITS.every(
      ({ atOnce, areAlike }) =>
        [...running].filter(other => areAlike(write, other)).length < atOnce,
    );

  const startIfRoom = write => {
    if (hasRoomFor(write)) {
      waiting.delete(write);
      running.add(write);
      write.start();
    }
  };

  const takeTurn = async (write, work, waitMs) => {
    const turn = new Promise(resolve => {
      write.start = resolve;
    });
    waiting.add(write);
    startIfRoom(write);
    try {
      await pTimeout(turn, {
        milliseconds: waitMs,
        fallback: () => Promise.reject(busy()),
      });
      return await work();
    } finally {
      waiting.delete(write);
      if (running.delete(write)) {
        waiting.forEach(startIfRoom);
      }
    }
  };

  return async ({ sender, rows }, work) => {
    const write = { sender, rows: new Set(rows), foundRowHeld: false };
    const deadline = performance.now() + LONGEST_WAIT_MS;
    let waitMs = LONGEST_WAIT_MS;
    while (waitMs > 0) {
      try {
        return await takeTurn(write, work, waitMs);
      } catch (error) {
        if (!isLockTimeout(error)) {
          throw error;
        }
        write.foundRowHeld = true;
        waitMs = deadline - performance.now();
      }
    }
    throw busy();
  };
};
