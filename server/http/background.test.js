import { TIMINGS } from '@amberline/rules/timings';
import express from 'express';
import times from 'lodash/times';
import { apiClient } from '../../test/client';
import { openLink } from '../../test/link';
import { travelTo, until } from '../../test/time';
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
      .use(queueBackgroundRequests({ atOnce: 1 }))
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

test('background requests take turns', () => {
  expect(held).toHaveLength(1);
});

test("a user's request does not wait behind them", async () => {
  expect((await client.get('/quick')).status).toBe(200);
});

test.each(['/sync/recalls', '/open-recalls?ids=1'])(
  'a new recall does not wait behind them at %s',
  async path => {
    expect((await client.get(path, BACKGROUND)).status).toBe(200);
  },
);

test('one that has waited too long is turned away, before its device gives up on it', async () => {
  travelTo(Date.now() + TIMINGS.requestMs / 2);

  held[0].json({});

  const replies = (await requests).map(({ value }) => value.status);
  expect(replies.sort()).toEqual([200, 429]);
});

test.each(['end', 'destroy'])(
  'the next has its turn once the reply meets %s()',
  async ending => {
    held[0][ending]();
    await until(() => held.length > 1);

    expect(held).toHaveLength(2);
  },
);

test('a device that left while its token was checked keeps no turn', async () => {
  held[0].end();
  await until(() => held.length > 1);
  held[1].end();
  await Promise.allSettled([client.get('/left', BACKGROUND)]);

  expect((await client.get('/quick', BACKGROUND)).status).toBe(200);
});
