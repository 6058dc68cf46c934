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
import { IDEMPOTENCY_DAYS } from '@amberline/rules/limits';
import { differenceInDays } from 'date-fns';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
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

  // An entry that was discarded while it was on its way stays discarded.
  const replace = (entry, successors) => {
    const at = entries.findIndex(({ id }) => id === entry.id);
    if (at >= 0) {
      setEntries([
        ...entries.slice(0, at),
        ...successors,
        ...entries.slice(at + 1),
      ]);
      return folder.write(
        keyBy(
          successors.map(({ failure, ...saved }) => saved),
          keyOf,
        ),
      );
    }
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
    await replace(entry, afterRefusal(entry, refusal));
    onDoubt(queryOf(entry));
  };

  const send = async ({ failure, ...entry }) => {
    if (differenceInDays(Date.now(), entry.madeAt) >= IDEMPOTENCY_DAYS - 1) {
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
      const saved = replace(entry, [{ ...entry, state: 'delivered' }]);
      return copy === undefined ? saved : settle(queryOf(entry), copy);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return setAside(entry, error);
    }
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
      // If storage is failing, the server is the safest place for the change, so it still goes.
      await folder.flush();
      try {
        await send(entry);
      } catch (error) {
        failure = toExpected(error, services.reportError);
        failed.add(entry.subject);
        failedAt.set(entry.subject, cache.nextStamp());
        if (entry.failure !== failure.message) {
          replace(entry, [{ ...entry, failure: failure.message }]);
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
    replace(entry, [
      { ...entry, state: 'waiting', refusal: undefined, madeAt: Date.now() },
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
