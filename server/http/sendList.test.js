import { randomBytes } from 'node:crypto';
import compression from 'compression';
import express from 'express';
import { listen } from '../../test/listen';
import { until } from '../../test/time';
import { answerError } from './errors.js';
import { createLogger, logRequests } from './logging.js';
import { inBatches, sendDocument, sendList } from './sendList.js';

let listener;
let failures;

const fetchList = async batches => {
  failures = [];
  const logger = createLogger('error', {
    write: line => failures.push(JSON.parse(line).err.message),
  });
  listener = await listen(
    express().use(
      logRequests(logger),
      compression(),
      (_req, res) => sendList(res, { batches, nextCursor: '9' }),
      answerError,
    ),
  );
  return fetch(listener.url);
};

afterEach(() => listener.close());

const eachAlone = (rows, load) => inBatches(rows, () => Infinity, load);

const failingAt = bad => async rows => {
  if (rows.includes(bad)) {
    throw new Error('The database is gone.');
  }
  return rows;
};

test.each([[[]], [[1]], [[0, 1, 0, 2, 3, 0]]])(
  'the batches of %j make one list, though some come to nothing',
  async rows => {
    const reply = await fetchList(
      eachAlone(rows, batch => batch.filter(Boolean)),
    );

    expect(await reply.json()).toEqual({
      items: rows.filter(Boolean),
      nextCursor: '9',
    });
  },
);

test('small rows are loaded together, and a large one alone', async () => {
  const reply = await fetchList(
    inBatches(
      [1, 2, 900_000, 3],
      size => size,
      batch => [batch],
    ),
  );

  expect((await reply.json()).items).toEqual([[1, 2], [900_000], [3]]);
});

test('a failure in the first batch is answered as one', async () => {
  expect((await fetchList(eachAlone([1, 2], failingAt(1)))).status).toBe(500);
});

describe('a later failure', () => {
  const readList = async () =>
    (await fetchList(eachAlone([1, 2], failingAt(2)))).text();

  test('never passes for a shorter list', async () => {
    await expect(readList()).rejects.toThrow();
  });

  test('is logged', async () => {
    await Promise.allSettled([readList(), until(() => failures.length > 0)]);

    expect(failures).toEqual(['The database is gone.']);
  });
});

test('an endless list starts to arrive, and ends quietly when its reader leaves', async () => {
  let hasEnded = false;
  async function* endless() {
    try {
      for (;;) {
        yield [randomBytes(100_000).toString('hex')];
      }
    } finally {
      hasEnded = true;
    }
  }

  await (await fetchList(endless())).body.cancel();

  await until(() => hasEnded);
  expect(failures).toEqual([]);
});

test('a long document arrives as the JSON that a short one would', async () => {
  const line = { name: 'é"\n😀', at: new Date(0), gone: undefined, none: null };
  const document = { id: 1, lines: Array(3000).fill(line) };
  listener = await listen(
    express().use(compression(), (_req, res) => sendDocument(res, document)),
  );

  const reply = await fetch(listener.url);

  expect(await reply.text()).toBe(JSON.stringify(document));
});
