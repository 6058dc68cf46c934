const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Each `schedule` runs `task` once, after twice the wait of the one before, until `reset`. */
export const createBackoff = task => {
  let wait = FIRST_WAIT_MS;
  let timer;

  return {
    schedule: () => {
      clearTimeout(timer);
      timer = setTimeout(task, wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    },
    reset: () => {
      clearTimeout(timer);
      wait = FIRST_WAIT_MS;
    },
  };
};
