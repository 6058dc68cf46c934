import { GOOD_BODIES, walkRoutes } from '../test/routeWalk';
import { NORTH, setUpServer } from '../test/server';

const server = setUpServer();
const { ROUTES, PUBLIC, WHOLESALER, STORE, northIds, call } =
  walkRoutes(server);

const SHARED_BY_ALL_STORES = /\/(products|promotions|articles)\//;
const WRITES_THAT_NEED_NO_ROLE = [
  'POST /orders/upload',
  'POST /community/sso',
  'PUT /articles/:id/acknowledgement',
];

test('the walk finds every route that has a body here', () => {
  expect(ROUTES).toEqual(
    expect.arrayContaining([...PUBLIC, ...Object.keys(GOOD_BODIES)]),
  );
});

test.each([...STORE, ...WHOLESALER])('%s is 401 with no token', async route => {
  expect((await call(server.stranger, route)).status).toBe(401);
});

test.each(WHOLESALER)("%s is 401 with a store's token", async route => {
  expect((await call(server.north, route)).status).toBe(401);
});

test.each(
  STORE.filter(
    route => route.includes(':id') && !SHARED_BY_ALL_STORES.test(route),
  ),
)("%s is 404 with another store's id", async route => {
  expect((await call(server.south, route)).status).toBe(404);
});

test.each(STORE)(
  '%s tells nothing of another store, whatever storeId is sent',
  async route => {
    const { body } = await call(server.south, route, {
      body: { ...GOOD_BODIES[route], storeId: NORTH.id },
      search: `storeId=${NORTH.id}&q=atorv`,
    });

    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(
        [NORTH.id, northIds.invoices, northIds.orders, northIds.claims].join(
          '|',
        ),
      ),
    );
  },
);

test.each(
  STORE.filter(
    route =>
      !route.startsWith('GET') && !WRITES_THAT_NEED_NO_ROLE.includes(route),
  ),
)('%s is 403 with no role', async route => {
  expect((await call(server.trainee, route)).status).toBe(403);
});

test.each(['orders', 'label-batches'])(
  "creating one of %s with another store's id is 404",
  async area => {
    expect(
      (await server.south.post(`/${area}`, { id: northIds[area] })).status,
    ).toBe(404);
  },
);

test.each(['POST /claims', 'PATCH /shorts'])(
  "%s is 404 with another store's id in its body",
  async route => {
    expect((await call(server.south, route)).status).toBe(404);
  },
);
