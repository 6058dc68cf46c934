import express from 'express';
import times from 'lodash/times';
import { apiClient } from '../../test/client';
import { openLink } from '../../test/link';
import { until } from '../../test/time';
import { queueBackgroundRequests } from './background';
import { answerError } from './errors';

const BACKGROUND = { Priority: 'u=7' };

let link;
let client;
let held;
let requests;

// One request is being answered, and one waits its turn.
beforeEach(async () => {
  held = [];
  link = await openLink(
    express()
      .use('/left', (_req, res, next) => res.destroy().once('close', next))
      .use(queueBackgroundRequests({ atOnce: 1, longestLine: 2 }))
      .get('/slow', (_req, res) => held.push(res))
      .get(['/quick', '/sync/recalls', '/open-recalls'], (_req, res) =>
        res.json({}),
      )
      .use(answerError),
  );
  client = apiClient(link.url);
  requests = Promise.allSettled(
    times(2, () => client.get('/slow', BACKGROUND)),
  );
  await until(() => link.requests.length === 2 && held.length > 0);
});

afterEach(() => {
  link.close();
  return requests;
});

const answerBoth = async () => {
  held[0].end();
  await until(() => held.length > 1);
  held[1].end();
};

test('background requests take turns', () => {
  expect(held).toHaveLength(1);
});

test("a user's request does not wait behind them", async () => {
  expect((await client.get('/quick')).status).toBe(200);
});

test('one that finds the line half full is turned away', async () => {
  expect((await client.get('/quick', BACKGROUND)).body.code).toBe('busy');
});

test.each(['/sync/recalls', '/open-recalls'])(
  'the other half is kept for %s',
  async path => {
    const reply = client.get(path, BACKGROUND);
    await until(() => link.requests.length === 3);

    await answerBoth();

    expect((await reply).status).toBe(200);
  },
);

test.each(['end', 'destroy'])(
  'the next has its turn once the reply meets %s()',
  async ending => {
    held[0][ending]();
    await until(() => held.length > 1);

    expect(held).toHaveLength(2);
  },
);

test('a device that has already left keeps no turn', async () => {
  await answerBoth();
  await Promise.allSettled([client.get('/left', BACKGROUND)]);

  expect((await client.get('/quick', BACKGROUND)).status).toBe(200);
});
