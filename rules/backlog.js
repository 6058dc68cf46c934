// Indexing that a device's start-up needn't wait for. Whoever needs its outcome finishes it first,
// so no answer ever depends on how far it has got.

export const createBacklog = () => {
  const jobs = new Set();

  const add = work => {
    const job = () => {
      if (jobs.delete(job)) {
        work();
      }
    };
    jobs.add(job);
  };

  return {
    add,
    finish: () => jobs.forEach(job => job()),
    /** Functions to call in this order, when there is time. One that has been done since does nothing. */
    jobs: () => [...jobs],
  };
};
