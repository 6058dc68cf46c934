import random from 'lodash/random';

/**
 * Each `schedule` runs `task` once, after about twice the wait of the one before, until `reset`.
 * The waits vary, so that devices that failed together don't come back together.
 */
export const createBackoff = (task, { firstRetryMs, longestRetryMs }) => {
  let wait = firstRetryMs;
  let timer;

  return {
    schedule: () => {
      clearTimeout(timer);
      timer = setTimeout(task, random(wait / 2, wait));
      wait = Math.min(wait * 2, longestRetryMs);
    },
    reset: () => {
      clearTimeout(timer);
      wait = firstRetryMs;
    },
  };
};
