/**
 * Wraps `task` so that it runs one at a time. Calls made during a run share the single
 * run that follows it, so every caller gets work that began after it asked.
 */
export const coalesce = task => {
  let running = Promise.resolve();
  let next = null;

  const start = () => {
    next = null;
    return task();
  };

  return () => {
    if (!next) {
      next = running.then(start, start);
      running = next;
    }
    return next;
  };
};
