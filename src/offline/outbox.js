// The outbox promises that a change is saved before it is sent, reaches the server exactly
// once and in order, and is never dropped unless the user discards it.
//
// A screen shows the cached copy of a thing with its entries laid over it, so an entry leaves
// in the very step that saves a copy that includes it.

/**
 * @typedef {object} Entry
 * @property {string} id - Its Idempotency-Key, which makes sending it again safe.
 * @property {number} seq - Its place in line.
 * @property {string} subject - The path of what it changes.
 * @property {string} kind - A key of CHANGES.
 * @property {object} payload
 * @property {number} madeAt
 * @property {'waiting' | 'delivered' | 'refused'} state - Still to be sent, or sent with no answer;
 *   on the server, but not yet in the cached copy; or set aside for the user.
 * @property {{ code, message, isAboutLines? }} [refusal] - A refusal holds up its subject's later
 *   entries, unless it is only about some lines.
 * @property {string} [failure] - Why the last try to send it failed. It is not saved.
 */
import { coalesce } from '@amberline/rules/coalesce';
import { IDEMPOTENCY_DAYS, MAX_WRITES_AT_ONCE } from '@amberline/rules/limits';
import { differenceInDays } from 'date-fns/differenceInDays';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import { v4 as uuid } from 'uuid';
import { isRefusal } from '../api/errors';
import { toExpected } from '../utils/errors';
import { createBackoff } from './backoff';
import { CHANGES, queryOf } from './changes';
import { removalOf } from './storage';

const TOO_OLD = {
  code: 'too_old',
  message:
    'This change waited so long that it may have been sent already. Check before you retry it.',
};

const keyOf = entry => `outbox/${entry.id}`;

const removalsOf = entries => removalOf(entries.map(keyOf));

/** The waiting entries that no refused one holds up. */
export const sendable = entries => {
  const heldUp = new Set(
    entries
      .filter(entry => entry.state === 'refused' && !entry.refusal.isAboutLines)
      .map(entry => entry.subject),
  );
  return entries.filter(
    entry => entry.state === 'waiting' && !heldUp.has(entry.subject),
  );
};

const isTooOld = ({ madeAt }) =>
  differenceInDays(Date.now(), madeAt) >= IDEMPOTENCY_DAYS - 1;

/** The first of a subject's entries that can share a request. The last never does, as its reply brings the copy. */
const leadingRun = waiting =>
  takeWhile(
    waiting.slice(0, -1).slice(0, MAX_WRITES_AT_ONCE),
    entry =>
      entry.kind === waiting[0].kind &&
      CHANGES[entry.kind].together?.takes(entry.payload) &&
      !isTooOld(entry),
  );

const asDelivered = entry => [{ ...entry, state: 'delivered' }];

/** What takes a refused entry's place: itself set aside, and any lines that were not at fault. */
const afterRefusal = (entry, { code, message, details }) => {
  const { split } = CHANGES[entry.kind];
  const isAboutLines = Boolean(split && details?.productIds?.length);
  const [payload, rest] = isAboutLines
    ? split(entry.payload, details.productIds)
    : [entry.payload];
  const refused = {
    ...entry,
    payload,
    state: 'refused',
    refusal: { code, message, isAboutLines },
  };
  return rest ? [refused, { ...entry, id: uuid(), payload: rest }] : [refused];
};

/** `onDoubt(query)` hears of a subject whose cached copy may have fallen behind. */
export const createOutbox = ({
  folder,
  cache,
  http,
  services,
  onChange,
  onDoubt,
}) => {
  /** @type {Entry[]} */
  let entries = [];
  let isClosed = false;
  const activity = new Map();
  const failedAt = new Map();
  const backoff = createBackoff(() => replay(), services.timings);

  const entriesFor = subject =>
    entries.filter(entry => entry.subject === subject);

  const setEntries = next => {
    entries = next;
    onChange(entries);
  };

  /** Puts each entry's `successorsOf` in its place. One that was discarded on its way stays discarded. */
  const replace = (some, successorsOf) => {
    const ids = new Set(some.map(({ id }) => id));
    const successors = new Map(
      entries
        .filter(({ id }) => ids.has(id))
        .map(({ failure, ...entry }) => [entry.id, successorsOf(entry)]),
    );
    setEntries(entries.flatMap(entry => successors.get(entry.id) ?? entry));
    return folder.write(
      keyBy(
        [...successors.values()].flat().map(({ failure, ...saved }) => saved),
        keyOf,
      ),
    );
  };

  /** Caches a copy that includes all that was delivered. */
  const settle = (query, copy, options) => {
    const delivered = new Set(
      entriesFor(query.path).filter(entry => entry.state === 'delivered'),
    );
    if (delivered.size > 0) {
      setEntries(entries.filter(entry => !delivered.has(entry)));
    }
    return cache.put(query, copy, {
      ...options,
      alongWith: removalsOf([...delivered]),
    });
  };

  const setAside = async (entry, refusal) => {
    await replace([entry], each => afterRefusal(each, refusal));
    onDoubt(queryOf(entry));
  };

  const send = async entry => {
    if (isTooOld(entry)) {
      return setAside(entry, TOO_OLD);
    }
    // Only a subject's last entry needs the whole subject back.
    const isLast = sendable(entriesFor(entry.subject)).length === 1;
    const headers = {
      'Idempotency-Key': entry.id,
      ...(!isLast && { Prefer: 'return=minimal' }),
    };
    try {
      const copy = await CHANGES[entry.kind].send(
        http.withHeaders(headers),
        entry.payload,
      );
      for (const other of copy?.others ?? []) {
        cache.put(CHANGES[entry.kind].query(other.id), other);
      }
      const saved = replace([entry], asDelivered);
      return copy === undefined ? saved : settle(queryOf(entry), copy);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // Only this entry has ever had its key, so an earlier app delivered it in other words.
      if (error.code === 'key_reused') {
        await replace([entry], asDelivered);
        onDoubt(queryOf(entry));
      } else {
        await setAside(entry, error);
      }
    }
  };

  /** A run that is refused is halved, until the entry at fault goes alone. */
  const sendFrom = async (first, run) => {
    if (run.length < 2) {
      return send(first);
    }
    try {
      await CHANGES[first.kind].together.send(http, run);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return sendFrom(first, run.slice(0, run.length / 2));
    }
    return replace(run, asDelivered);
  };

  /** Sends what it can. Answers with the last failure, or null. */
  const replay = coalesce(async () => {
    // A subject that fails waits for the next round, and then goes last, so it holds up no other.
    const failed = new Set();
    const nextEntry = () =>
      minBy(
        uniqBy(sendable(entries), 'subject').filter(
          ({ subject }) => !failed.has(subject),
        ),
        ({ subject }) => failedAt.get(subject) ?? 0,
      );
    let failure = null;

    while (!isClosed && failure?.code !== 'unreachable') {
      const entry = nextEntry();
      if (!entry) {
        break;
      }
      const run = leadingRun(sendable(entriesFor(entry.subject)));
      // If storage is failing, the server is the safest place for the change, so it still goes.
      await folder.flush();
      try {
        await sendFrom(entry, run);
      } catch (error) {
        failure = toExpected(error, services.reportError);
        failed.add(entry.subject);
        failedAt.set(entry.subject, cache.nextStamp());
        if (entry.failure !== failure.message) {
          const { message } = failure;
          replace([entry], each => [{ ...each, failure: message }]);
        }
      }
    }

    if (failure && !isClosed) {
      backoff.schedule();
    } else {
      backoff.reset();
    }
    return failure;
  });

  /** Sends the subject's waiting entries, or throws the reason that they could not go. */
  const deliver = async subject => {
    const isWaiting = () => sendable(entriesFor(subject)).length > 0;
    const failure = isWaiting() && (await replay());
    if (failure && isWaiting()) {
      throw failure;
    }
  };

  const wake = subject => {
    activity.set(subject, (activity.get(subject) ?? 0) + 1);
    replay();
  };

  const add = (kind, payload) => {
    const subject = queryOf({ kind, payload }).path;
    const seq = (entries.at(-1)?.seq ?? 0) + 1;
    const entry = {
      id: uuid(),
      seq,
      subject,
      kind,
      payload,
      madeAt: Date.now(),
      state: 'waiting',
    };
    setEntries([...entries, entry]);
    const saved = folder.write({ [keyOf(entry)]: entry });
    wake(subject);
    return saved;
  };

  const retry = entry => {
    replace([entry], each => [
      { ...each, state: 'waiting', refusal: undefined, madeAt: Date.now() },
    ]);
    wake(entry.subject);
  };

  /** One that failed on its way may have arrived all the same, so its subject is read again. */
  const discard = unwanted => {
    const ids = new Set(unwanted.map(entry => entry.id));
    setEntries(entries.filter(entry => !ids.has(entry.id)));
    folder.write(removalsOf(unwanted));
    for (const entry of uniqBy(unwanted, 'subject')) {
      wake(entry.subject);
      onDoubt(queryOf(entry));
    }
  };

  /**
   * Answers with a function that tells whether nothing for the subject can have been on its way
   * since this call. If something was, a copy fetched meanwhile may or may not include it.
   */
  const watch = subject => {
    const wasIdle = sendable(entriesFor(subject)).length === 0;
    const before = activity.get(subject);
    return () => wasIdle && activity.get(subject) === before;
  };

  const close = () => {
    isClosed = true;
    backoff.reset();
  };

  const load = async () => {
    setEntries(sortBy(await folder.readAll('outbox/'), 'seq'));
    await Promise.all(
      uniqBy(entries, 'subject').map(({ subject }) => cache.restore(subject)),
    );
  };

  return {
    load,
    subjects: () => entries.map(entry => entry.subject),
    add,
    retry,
    discard,
    replay,
    deliver,
    watch,
    settle,
    entriesFor,
    close,
  };
};
