import times from 'lodash/times';
import { apiClient } from '../test/client';
import { openDatabaseLink } from '../test/databaseLink';
import { startServerProcess } from '../test/processes';
import { setUpServer, startSecondServer } from '../test/server';
import { until } from '../test/time';

const server = setUpServer();

const DOWN = { status: 503, body: { code: 'database_down' } };
const MORE_THAN_THE_POOL = 30;

let link;

beforeEach(async () => {
  link = await openDatabaseLink(server.settings.DATABASE_URL);
});

afterEach(() => link.close());

describe('when the database hangs', () => {
  let linked;
  let buyer;

  const readMany = () =>
    Promise.all(times(MORE_THAN_THE_POOL, () => buyer.get('/orders')));

  beforeEach(async () => {
    linked = await startSecondServer(
      { ...server.settings, DATABASE_URL: link.url },
      { logger: server.logger, databaseTimeoutMs: 2000 },
    );
    buyer = apiClient(linked.url, (await server.signIn('north')).token);
    await readMany();
    link.hang();
  });

  afterEach(async () => {
    link.close();
    await linked.stop();
  });

  test('/health is 503', async () => {
    expect(await buyer.get('/health')).toMatchObject(DOWN);
  });

  test('every request ends in 503', async () => {
    expect(await readMany()).toMatchObject(
      times(MORE_THAN_THE_POOL, () => DOWN),
    );
  });

  test('turning a background request away does not wait for it', async () => {
    const replies = times(MORE_THAN_THE_POOL, () =>
      buyer.get('/orders', { Priority: 'u=7' }),
    );

    const first = await Promise.race(replies);
    link.close();
    await Promise.all(replies);

    expect(first.body.code).toBe('busy');
  });

  test('the server recovers with it, though its old connections never answer', async () => {
    await readMany();

    link.takeNewConnections();
    await until(async () => (await buyer.get('/health')).status === 200);

    expect((await buyer.post('/orders', {})).status).toBe(201);
  });
});

test('on SIGTERM the server exits, though a query is hanging', async () => {
  const { url, stop } = await startServerProcess({
    ...server.settings,
    DATABASE_URL: link.url,
  });
  link.hang();
  await apiClient(url).get('/health');

  expect((await stop()).status).toBe(0);
});
