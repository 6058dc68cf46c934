import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

// A route that is down costs a round a few requests, and not one for each tote.
const FAILURES_IN_A_GO = 3;

/**
 * Answers with a function that runs a round's steps until `deadline`, and then throws its last
 * failure. A job that has failed before waits until after all the steps, so it holds up no other.
 */
export const createRunner = () => {
  const failedAt = new Map();

  return async (steps, deadline) => {
    let failure = null;
    let isOver = false;

    /** Answers how many succeeded. */
    const runJobs = async jobs => {
      let [successes, failures] = [0, 0];
      for (const { path, run } of jobs) {
        if (isOver || failures === FAILURES_IN_A_GO) {
          break;
        }
        try {
          await run();
          failedAt.delete(path);
          successes++;
        } catch (error) {
          failure = error;
          failures++;
          // A busy server says nothing about this job, which keeps its place.
          if (error.code !== 'busy') {
            failedAt.set(path, Date.now());
          }
        }
        isOver = Date.now() > deadline || failure?.code === 'busy';
      }
      return successes;
    };

    /** Answers with the jobs that it put off. */
    const runSteps = async () => {
      const putOff = [];
      for (const step of steps) {
        const [failed, untried] = partition(await step(), job =>
          failedAt.has(job.path),
        );
        putOff.push(...failed);
        await runJobs(untried);
      }
      return sortBy(putOff, job => failedAt.get(job.path));
    };

    // A list that has arrived at last may name more to fetch.
    if ((await runJobs(await runSteps())) > 0) {
      await runSteps();
    }
    if (failure) {
      throw failure;
    }
  };
};
