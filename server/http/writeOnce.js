// Applies a write at most once for its Idempotency-Key. The key is inserted in the
// write's own transaction, so it is kept exactly when the write is, and of two servers
// that race, the second waits for the first and then finds the key taken.
import { v5 as uuidFromName, v7 as uuid } from 'uuid';
import { inTransaction, insertIfNew } from '../database.js';
import { badInput } from './errors.js';

const keyOf = req => {
  const key = req.get('Idempotency-Key');
  if (key !== undefined && !/^[!-~]{1,128}$/.test(key)) {
    throw badInput(
      'An Idempotency-Key is 1 to 128 printable ASCII characters.',
    );
  }
  return key;
};

/** Answers what `work` does, or undefined for a repeat. */
export const writeOnce = (db, req, work) => {
  const requestKey = keyOf(req);
  return inTransaction(db, async trx => {
    const isNew =
      !requestKey ||
      (await insertIfNew(trx, 'idempotency_keys', {
        callerId: req.callerId,
        requestKey,
      }));
    return isNew ? work(trx) : undefined;
  });
};

/** An id for what the request creates. A repeat gets the same one, and so finds the first. */
export const newIdFor = req =>
  keyOf(req)
    ? uuidFromName(`${req.callerId}/${keyOf(req)}`, uuidFromName.URL)
    : uuid();

/** Answers with `load()`, unless the caller has more writes to send and asked for no body. */
export const answerWrite = async (req, res, load) => {
  if (req.get('Prefer') === 'return=minimal') {
    res.status(204).end();
  } else {
    res.json(await load());
  }
};
