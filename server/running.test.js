import { defaultMaxListeners } from 'node:events';
import { subDays } from 'date-fns/subDays';
import { apiClient } from '../test/client';
import { givenDraft } from '../test/given';
import { openLink } from '../test/link';
import { startNode, startServerProcess } from '../test/processes';
import { PASSWORD, setUpServer } from '../test/server';
import { until } from '../test/time';
import { cleanUp } from './jobs.js';

const server = setUpServer();

test('the server names a missing setting and exits', async () => {
  const settings = { ...server.settings, TOKEN_SECRET: '' };

  expect(await startNode(['server/main.js'], settings).ended).toEqual({
    status: 1,
    stderr: 'TOKEN_SECRET is not set.\n',
  });
});

test('on SIGTERM the server finishes the request under way, then exits', async () => {
  const { url, stop } = await startServerProcess(server.settings);
  const buyer = apiClient(url, (await server.signIn('north')).token);
  const { id } = await givenDraft(buyer);
  const lock = await server.db.transaction();
  await lock('orders').where({ id }).forUpdate();
  const edit = buyer.patch(`/orders/${id}`, { note: 'Just in time' });
  await until(async () =>
    (await server.db.raw('SHOW FULL PROCESSLIST'))[0].some(({ Info }) =>
      Info?.includes(id),
    ),
  );

  const stopped = stop();
  await lock.commit();

  expect((await edit).status).toBe(200);
  expect((await stopped).status).toBe(0);
});

test('a request is logged under the id that its reply carries', async () => {
  const { headers } = await server.north.get('/orders');
  await until(() => server.logs.length > 0);

  expect(JSON.parse(server.logs.at(-1))).toMatchObject({
    req: { id: headers.get('X-Request-Id'), path: '/orders' },
    res: { status: 200 },
  });
});

test('a list in the background has too few listeners for Node to warn of', async () => {
  const counts = [];
  const link = await openLink((req, res) => {
    res.on('newListener', () => counts.push(res.listenerCount('close')));
    server.app(req, res);
  });
  const { token } = await server.signIn('north');

  await apiClient(link.url, token).get('/shorts', { Priority: 'u=7' });
  link.close();

  expect(Math.max(...counts)).toBeLessThan(defaultMaxListeners);
});

test('no password or token reaches the log', async () => {
  const { token, refreshToken, get } = await server.signIn('north');
  await get('/orders');

  expect(
    [PASSWORD, token, refreshToken].filter(secret =>
      server.logs.join().includes(secret),
    ),
  ).toEqual([]);
});

test('clean-up removes expired sessions only', async () => {
  await server
    .db('sessions')
    .limit(1)
    .update({ expiresAt: subDays(Date.now(), 1) });

  await cleanUp(server.db);

  expect(await server.db('sessions')).toHaveLength(3);
});

test('clean-up keeps an idempotency key for 90 days', async () => {
  await server.db('idempotency_keys').insert(
    [89, 91].map(age => ({
      callerId: 'c',
      requestKey: `${age} days`,
      createdAt: subDays(Date.now(), age),
    })),
  );

  await cleanUp(server.db);

  expect(await server.db('idempotency_keys').pluck('requestKey')).toEqual([
    '89 days',
  ]);
});

test('a connection refuses to cut a value short, whatever mode the database is in', async () => {
  const [[{ mode }]] = await server.db.raw('SELECT @@sql_mode AS mode');

  expect(mode).toContain('STRICT_ALL_TABLES');
});
