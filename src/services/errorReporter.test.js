import { TIMINGS } from '@amberline/rules/timings';
import times from 'lodash/times';
import { openLink, page } from '../../test/link';
import { setUpServer } from '../../test/server';
import { until } from '../../test/time';
import { createErrorReporter } from './errorReporter';

const server = setUpServer();

let link;
let reportError;

beforeEach(async () => {
  link = await openLink(server.app);
  reportError = createErrorReporter({
    apiUrl: link.url,
    timings: { ...TIMINGS, firstRetryMs: 10 },
    device: 'A tablet',
  });
});

afterEach(() => link.close());

const logged = () =>
  server.logs.map(line => JSON.parse(line).report).filter(Boolean);

test("a bug reaches the server's log", async () => {
  await reportError(new TypeError('x is undefined'));

  expect(logged()).toMatchObject([
    { message: 'TypeError: x is undefined', device: 'A tablet' },
  ]);
});

test('a bug that repeats is reported once', async () => {
  await reportError(new Error('again'));
  await reportError(new Error('again'));

  expect(logged()).toHaveLength(1);
});

test('a bug met offline is reported when the connection is back', async () => {
  link.once(/app-errors/, 'lose request');

  await reportError(new Error('offline'));
  await until(() => logged().length > 0);

  expect(logged()[0].message).toBe('Error: offline');
});

test('a report that a firewall keeps stopping holds up no other', async () => {
  link.fate = () => link.requests.length <= 3 && page(403);

  reportError(new Error('stopped'));
  reportError(new Error('next'));
  await until(() => logged().length > 0);

  expect(logged()[0].message).toBe('Error: next');
});

test('one address cannot flood the log', async () => {
  await Promise.all(
    times(70, () => server.stranger.post('/app-errors', { message: 'A' })),
  );

  expect(logged().length).toBeLessThanOrEqual(60);
});
