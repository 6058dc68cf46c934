import { randomUUID } from 'node:crypto';
import { givenDraft, quantitiesOn } from '../../test/given';
import { products } from '../../test/products';
import { walkRoutes } from '../../test/routeWalk';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { STORE, WHOLESALER, call } = walkRoutes(server);
const { id: productId, name } = products.lisinopril;

const headers = { 'Idempotency-Key': 'once' };
const SAVES_NOTHING = ['POST /orders/upload', 'POST /community/sso'];

let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north);
});

const edit = (line, { id } = draft, client = server.north) =>
  client.patch(`/orders/${id}`, { lines: [line] }, headers);

describe('a key that comes again with', () => {
  beforeEach(() => edit({ productId, add: 1 }));

  test.each([
    ['body', () => edit({ productId, add: 2 })],
    [
      'id',
      async () => edit({ productId, add: 1 }, await givenDraft(server.north)),
    ],
    [
      'method',
      () =>
        server.north.send(
          'DELETE',
          `/orders/${draft.id}`,
          { lines: [{ productId, add: 1 }] },
          headers,
        ),
    ],
  ])('another %s is 422', async (_part, send) => {
    expect(await send()).toMatchObject({
      status: 422,
      body: { code: 'key_reused' },
    });
  });

  test('the same fields in another order is a repeat', async () => {
    expect((await edit({ add: 1, productId })).body.lines).toMatchObject([
      { qty: 1 },
    ]);
  });

  test('another Prefer is a repeat', async () => {
    const { status } = await server.north.patch(
      `/orders/${draft.id}`,
      { lines: [{ productId, add: 1 }] },
      { ...headers, Prefer: 'return=minimal' },
    );

    expect(status).toBe(204);
    expect(await quantitiesOn(server.north, draft)).toEqual({ [name]: 1 });
  });

  test('another user is a key of their own', async () => {
    await edit({ productId, add: 2 }, draft, server.colleague);

    expect(await quantitiesOn(server.north, draft)).toEqual({ [name]: 3 });
  });
});

test('the key of a refused write is free for another', async () => {
  await edit({ productId: randomUUID(), add: 1 });

  expect((await edit({ productId, add: 1 })).status).toBe(200);
});

test('a key that 1.0 stored, with no fingerprint, marks a repeat', async () => {
  const { id: callerId } = await server
    .db('users')
    .where({ username: 'north' })
    .first();
  await server.db('idempotency_keys').insert({ callerId, requestKey: 'once' });

  expect(await edit({ productId, add: 1 })).toMatchObject({
    status: 200,
    body: { lines: [] },
  });
});

test.each(
  [...STORE, ...WHOLESALER].filter(
    route => !route.startsWith('GET') && !SAVES_NOTHING.includes(route),
  ),
)('%s refuses a key that another write has used', async route => {
  const client = WHOLESALER.includes(route) ? server.wholesaler : server.north;
  await edit({ productId, add: 1 });
  await server.wholesaler.put(
    '/stores/300',
    { name: 'East', priceTier: 'standard', timeZone: 'UTC' },
    headers,
  );

  expect((await call(client, route, { headers })).body.code).toBe('key_reused');
});
