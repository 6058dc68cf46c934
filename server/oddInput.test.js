import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import { bodyOf } from '../test/client';
import { GOOD_BODIES, pathsIn, walkRoutes } from '../test/routeWalk';
import { setUpServer } from '../test/server';

const server = setUpServer();
const { ROUTES, WHOLESALER, call } = walkRoutes(server);

const AWKWARD = [
  null,
  '',
  -1,
  2 ** 31,
  1e21,
  '99999999.99',
  '0000-00-00',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  "'?:id\\%",
  '\0',
  '\ud800',
  '💊'.repeat(150),
  [],
  {},
];
const odd = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue());
const PARAMETERS = [
  'q',
  'code',
  'limit',
  'cursor',
  'status',
  'lines',
  'from',
  'to',
  'number',
  'kind',
  'affected',
  'answered',
  'accountNumber',
  'recallNumber',
  'productId',
];

// A good request with one part replaced gets much further than a wholly random one.
const oddRequests = route => {
  const good = GOOD_BODIES[route] ?? { name: 'A' };
  return route.startsWith('GET')
    ? fc.tuple(fc.constantFrom(...PARAMETERS), odd).map(([name, value]) => ({
        search: new URLSearchParams({
          q: 'tab',
          [name]: typeof value === 'string' ? value : JSON.stringify(value),
        }),
      }))
    : fc.tuple(fc.constantFrom(...pathsIn(good)), odd).map(([path, value]) => ({
        body: set(cloneDeep(good), path, value),
      }));
};

test.each(ROUTES)('odd input never makes %s fail with a 500', async route => {
  const client = WHOLESALER.includes(route) ? server.wholesaler : server.north;

  await fc.assert(
    fc.asyncProperty(oddRequests(route), async request => {
      expect((await call(client, route, request)).status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: Number(process.env.SEEDS ?? 40) },
  );
});

test('broken JSON is 400', async () => {
  expect((await server.north.post('/orders', '{"name":')).status).toBe(400);
});

test('a body past 4 MB is 413', async () => {
  expect(
    (await server.north.post('/orders', { name: 'x'.repeat(5 * 2 ** 20) }))
      .status,
  ).toBe(413);
});

test('a body of a million tiny values is 413', async () => {
  expect(
    (await server.north.post('/orders', { name: Array(1e6).fill({}) })).status,
  ).toBe(413);
});

test('text past its limit is refused by name', async () => {
  await expect(
    bodyOf(server.north.post('/orders', { name: 'x'.repeat(81) })),
  ).rejects.toThrow('name: Use 80 characters or fewer.');
});
