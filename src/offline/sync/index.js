// Keeps the device current. Twice a minute it asks the server one cheap question, and then
// fetches only what has changed. The catalog follows at a pace of its own.
import once from 'lodash/once';
import { openRecallsQuery } from '../../api/articles';
import { purchaseVersionsQuery, recallVersionsQuery } from '../../api/sync';
import { toExpected } from '../../utils/errors';
import { createReads } from '../reads';
import { createRepeater } from '../repeater';
import { createAreas, HEARD } from './areas';
import { OPEN_WORK, READING_LISTS, WORK_LISTS } from './kept';
import { stepsFor } from './round';
import { createRunner } from './runner';

/** The lists that a sync keeps, none of which the read cache may drop. */
export const KEPT_PATHS = [
  HEARD,
  recallVersionsQuery(),
  purchaseVersionsQuery(),
  openRecallsQuery(),
  ...OPEN_WORK.map(work => work.versions),
  ...WORK_LISTS,
  ...READING_LISTS,
].map(query => query.path);

const unlessBusy = failure => (failure?.code === 'busy' ? null : failure);

/** `onOutcome({ part, failure })` hears how the 'question', the 'work' and the 'catalog' last went. */
export const createSync = ({
  http,
  cache,
  outbox,
  catalog,
  shown,
  services,
  onOutcome,
}) => {
  const { timings, reportError } = services;
  const background = http.inBackground();
  const reads = createReads({ http: background, cache, outbox });
  const areas = createAreas({ http, cache });
  const runSteps = createRunner();
  const checkStorage = once(cache.dropDamaged);
  let wasAnswered = true;
  let readingDueAt = 0;

  /** Answers with the failure, or null. That the server is busy is nothing to tell the user. */
  const attempt = async (part, work) => {
    const failure = await work().then(
      () => null,
      error => toExpected(error, reportError),
    );
    onOutcome({ part, failure: unlessBusy(failure) });
    return failure;
  };

  const fetchChanges = async (stamp, deadline) => {
    const includesReading = Date.now() >= readingDueAt;
    await runSteps(
      stepsFor(
        { http: background, cache, reads, areas, shown },
        { stamp, includesReading },
      ),
      deadline,
    );
    if (includesReading && !READING_LISTS.some(areas.isOutdated)) {
      readingDueAt = Date.now() + timings.catalogMs;
    }
    await checkStorage();
  };

  const syncWork = async () => {
    const deadline = Date.now() + timings.syncMs;
    let stamp;
    const failure = await attempt('question', async () => {
      stamp = await areas.ask();
    });
    if (!failure && !wasAnswered) {
      outbox.replay();
    }
    wasAnswered = !failure;
    // A retry would ask the question again too, so a busy server is left until the next round.
    return (
      failure ??
      unlessBusy(await attempt('work', () => fetchChanges(stamp, deadline)))
    );
  };

  const syncCatalog = () =>
    attempt('catalog', async () => {
      if (await catalog.sync()) {
        shown.outdate(cache.nextStamp());
      }
    });

  const work = createRepeater(syncWork, timings.syncMs, timings);
  const prices = createRepeater(syncCatalog, timings.catalogMs, timings);

  /** Sends what is waiting, and fetches all that has changed. */
  const now = async () => {
    readingDueAt = 0;
    await Promise.all([outbox.replay(), work.run(), prices.run()]);
  };

  return {
    now,
    start: () => {
      work.start();
      prices.start();
      return now();
    },
    stop: () => {
      work.stop();
      prices.stop();
    },
    /** Wi-Fi can have bars and no route, so only asking tells when the server is back. */
    askSoon: work.retrySoon,
  };
};
