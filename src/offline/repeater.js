import { coalesce } from '@amberline/rules/coalesce';
import clamp from 'lodash/clamp';
import { createBackoff } from './backoff';

/**
 * `run` runs `task`, one at a time. Between `start` and `stop` each run leads to the next:
 * after `everyMs`, or with backoff if the task answers with a failure.
 */
export const createRepeater = (task, everyMs, timings) => {
  const backoff = createBackoff(() => run(), timings);
  let isStarted = false;
  let isRetrying = false;
  let timer;

  const run = coalesce(async () => {
    clearTimeout(timer);
    const dueAt = Date.now() + everyMs;
    isRetrying = Boolean(await task());
    if (isStarted && isRetrying) {
      backoff.schedule();
    } else if (isStarted) {
      backoff.reset();
      timer = setTimeout(run, clamp(dueAt - Date.now(), 0, everyMs));
    }
  });

  return {
    run,
    start: () => {
      isStarted = true;
    },
    stop: () => {
      isStarted = false;
      clearTimeout(timer);
      backoff.reset();
    },
    /** Acts as if the last run had failed. */
    retrySoon: () => {
      if (isStarted && !isRetrying) {
        isRetrying = true;
        backoff.schedule();
      }
    },
  };
};
