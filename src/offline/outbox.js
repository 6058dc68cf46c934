// The outbox promises that a change is saved before it is sent, reaches the server exactly
// once and in order, and is never dropped unless the user discards it.
//
// An entry is `{ id, seq, subject, kind, payload, madeAt, state, refusal }`. Its id is its
// Idempotency-Key, which makes sending it again safe. Its subject is the path of what it
// changes. A screen shows the cached copy of the subject with the entries laid over it, so
// an entry leaves in the very step that saves a copy that includes it. Its state is:
//   waiting    still to be sent, or sent with no answer
//   delivered  on the server, but not yet in the cached copy
//   refused    set aside for the user; it holds up its own subject and no other
import { coalesce } from '@amberline/rules/coalesce';
import { IDEMPOTENCY_DAYS } from '@amberline/rules/limits';
import { differenceInDays } from 'date-fns';
import { v4 as uuid } from 'uuid';
import { isRefusal } from '../api/errors';
import { createBackoff } from './backoff';
import { CHANGES } from './changes';

const TOO_OLD = {
  code: 'too_old',
  message:
    'This change waited so long that it may have been sent already. Check before you retry it.',
};

const keyOf = entry => `outbox/${entry.id}`;

const removalsOf = entries =>
  Object.fromEntries(entries.map(entry => [keyOf(entry), undefined]));

/** The waiting entries that no refused one holds up. */
const sendable = entries => {
  const heldUp = new Set(
    entries
      .filter(entry => entry.state === 'refused')
      .map(entry => entry.subject),
  );
  return entries.filter(
    entry => entry.state === 'waiting' && !heldUp.has(entry.subject),
  );
};

export const openOutbox = async ({
  shelf,
  cache,
  http,
  onChange,
  onRefused,
}) => {
  let entries = Object.values(await shelf.readAll('outbox/')).sort(
    (a, b) => a.seq - b.seq,
  );
  let isClosed = false;
  const activity = new Map();
  const backoff = createBackoff(() => replay());

  const entriesFor = subject =>
    entries.filter(entry => entry.subject === subject);

  const setEntries = next => {
    entries = next;
    onChange(entries);
  };

  const update = (entry, fields) => {
    const updated = { ...entry, ...fields };
    setEntries(entries.map(other => (other.id === entry.id ? updated : other)));
    return shelf.write({ [keyOf(entry)]: updated });
  };

  /** Caches a copy that includes all that was delivered. */
  const settle = (query, copy, stamp) => {
    const delivered = new Set(
      entriesFor(query.path).filter(entry => entry.state === 'delivered'),
    );
    if (delivered.size > 0) {
      setEntries(entries.filter(entry => !delivered.has(entry)));
    }
    return cache.put(query, copy, {
      stamp,
      alongWith: removalsOf([...delivered]),
    });
  };

  const setAside = async (entry, { code, message }) => {
    await update(entry, { state: 'refused', refusal: { code, message } });
    await onRefused(entry);
  };

  const send = async entry => {
    if (differenceInDays(Date.now(), entry.madeAt) >= IDEMPOTENCY_DAYS - 1) {
      return setAside(entry, TOO_OLD);
    }
    // Only a subject's last entry needs the whole subject back.
    const isLast = entriesFor(entry.subject).at(-1) === entry;
    const headers = {
      'Idempotency-Key': entry.id,
      ...(!isLast && { Prefer: 'return=minimal' }),
    };
    try {
      const copy = await CHANGES[entry.kind].send(
        http.withHeaders(headers),
        entry.payload,
      );
      const saved = update(entry, { state: 'delivered' });
      return copy === undefined ? saved : settle({ path: entry.subject }, copy);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return setAside(entry, error);
    }
  };

  /** Sends what it can. Answers with the last failure, or null. */
  const replay = coalesce(async () => {
    // A subject that the server fails on waits for the next round, and the others go ahead.
    const failing = new Set();
    const nextEntry = () =>
      sendable(entries).find(entry => !failing.has(entry.subject));
    let failure = null;

    for (
      let entry = nextEntry();
      entry && !isClosed && failure?.code !== 'unreachable';
      entry = nextEntry()
    ) {
      // If storage is failing, the server is the safest place for the change, so it still goes.
      await shelf.flush();
      try {
        await send(entry);
      } catch (error) {
        failure = error;
        failing.add(entry.subject);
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
    const subject = CHANGES[kind].query(payload.id).path;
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
    const saved = shelf.write({ [keyOf(entry)]: entry });
    wake(subject);
    return saved;
  };

  const retry = entry => {
    update(entry, { state: 'waiting', refusal: undefined, madeAt: Date.now() });
    wake(entry.subject);
  };

  /** For refused entries and those that they hold up, none of which can be on its way. */
  const discard = unwanted => {
    const ids = new Set(unwanted.map(entry => entry.id));
    setEntries(entries.filter(entry => !ids.has(entry.id)));
    shelf.write(removalsOf(unwanted));
    unwanted.forEach(entry => wake(entry.subject));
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

  await Promise.all(
    [...new Set(entries.map(entry => entry.subject))].map(cache.restore),
  );
  onChange(entries);
  return {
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
