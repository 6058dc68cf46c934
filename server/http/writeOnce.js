// Applies a write at most once for its Idempotency-Key. The key is inserted in the
// write's own transaction, so it is kept exactly when the write is, and of two servers
// that race, the second waits for the first and then finds the key taken.
import { createHmac } from 'node:crypto';
import sortBy from 'lodash/sortBy.js';
import { configure } from 'safe-stable-stringify';
import { v5 as uuidFromName, v7 as uuid } from 'uuid';
import { z } from 'zod';
import { inTransaction, insertIfNew } from '../database.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { Refusal } from './errors.js';
import { parse } from './input.js';
import { sendDocument } from './sendList.js';

const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
// About a thousand lines, which is enough to tell one write from another.
const SEARCHED_FOR_IDS = 100_000;

const withSortedFields = configure({ maximumDepth: 20 });

export const keyInput = z
  .string()
  .regex(
    /^[!-~]{1,128}$/,
    'An Idempotency-Key is 1 to 128 printable ASCII characters.',
  );

const keyOf = req => {
  const key = req.get('Idempotency-Key');
  return key === undefined ? null : parse(keyInput, key);
};

// A body's lists may run to megabytes, so they are written out an item at a time.
const textOf = async ({ method, path, query = {}, body = {} }) => {
  const fields = sortBy(Object.entries(body), ([name]) => name).flat(2);
  const texts = await mapInTurns([method, path, query].concat(fields), part =>
    withSortedFields(part),
  );
  return texts.join();
};

// The wholesaler's requests may hold a password, which must not be guessable from the table.
const fingerprintOf = (req, text) =>
  createHmac('sha256', req.callerSecret ?? '')
    .update(text)
    .digest('hex');

/** Uses up a write's key, and answers whether it is the first to. */
const isFirst = async (trx, req, requestKey, text) => {
  const key = { callerId: req.callerId, requestKey };
  const fingerprint = fingerprintOf(req, text);
  if (await insertIfNew(trx, 'idempotency_keys', { ...key, fingerprint })) {
    return true;
  }
  const first = await trx('idempotency_keys').where(key).first();
  if (first.fingerprint && first.fingerprint !== fingerprint) {
    throw new Refusal(
      422,
      'key_reused',
      'That Idempotency-Key was used for a different request, so this one was not saved.',
    );
  }
  return false;
};

/** Answers what `work` does, or undefined for a repeat. */
export const writeOnce = async (db, req, work) => {
  const { method, baseUrl, path, query, body } = req;
  const key = keyOf(req);
  const text = await textOf({ method, path: baseUrl + path, query, body });
  const write = () =>
    inTransaction(db, async trx =>
      !key || (await isFirst(trx, req, key, text)) ? work(trx) : undefined,
    );
  // Requests to one route that name the same id wait for the same row.
  const ids = text.slice(0, SEARCHED_FOR_IDS).match(UUIDS) ?? [];
  const rows = ids.map(id => req.route.path + id);
  return req.app.locals.inWriteTurn({ sender: req.store?.id, rows }, write);
};

/** For a request that carries other `writes`, each `{ key, method, path, body }` as it would be sent alone. */
export const withoutRepeats = async (trx, req, writes) => {
  const firsts = [];
  for (const write of writes) {
    if (await isFirst(trx, req, write.key, await textOf(write))) {
      firsts.push(write);
    }
  }
  return firsts;
};

/** An id for what the request creates. A repeat gets the same one, and so finds the first. */
export const newIdFor = req =>
  keyOf(req)
    ? uuidFromName(`${req.callerId}/${keyOf(req)}`, uuidFromName.URL)
    : uuid();

export const wantsNoBody = req => req.get('Prefer') === 'return=minimal';

/** Answers with `load()`, unless the caller has more writes to send and asked for no body. */
export const answerWrite = async (req, res, load) => {
  if (wantsNoBody(req)) {
    res.status(204).end();
  } else {
    await sendDocument(res, await load());
  }
};
