import { bodyOf } from '../../test/client';
import { NORTH, setUpServer } from '../../test/server';

const server = setUpServer();

const get = path => bodyOf(server.wholesaler.get(path));

test('a store reads back as it was written', async () => {
  const store = {
    name: 'East',
    priceTier: 'gold',
    timeZone: 'America/Denver',
    cutoffTime: '19:00',
    deliveryDays: ['mon', 'thu'],
  };
  await server.wholesaler.put('/stores/300', store);

  expect(await get('/stores/300')).toEqual({
    id: expect.any(String),
    accountNumber: '300',
    ...store,
  });
});

test('a store with an unknown time zone is refused', async () => {
  const reply = await server.wholesaler.put('/stores/300', {
    name: 'East',
    priceTier: 'standard',
    timeZone: 'Mars/Olympus',
  });

  expect(reply.status).toBe(400);
});

test('stores are listed by account number, a page at a time', async () => {
  const first = await get('/stores?limit=1');

  expect(first.items).toMatchObject([{ accountNumber: '100' }]);
  expect(await get(`/stores?limit=1&cursor=${first.nextCursor}`)).toMatchObject(
    { items: [{ accountNumber: '200' }], nextCursor: null },
  );
});

test('a user reads back, alone and in the list, with nothing of their password', async () => {
  const written = {
    accountNumber: '100',
    displayName: 'Ada',
    roles: ['buyer'],
    locked: true,
  };
  await server.wholesaler.put('/users/ada', {
    ...written,
    password: 'long enough',
  });
  const user = {
    ...written,
    id: expect.any(String),
    username: 'ada',
    storeId: NORTH.id,
    lastSignIn: null,
  };

  expect(await get('/users/ada')).toEqual(user);
  expect((await get('/users')).items).toContainEqual(user);
});

test("one store's users can be listed", async () => {
  expect((await get('/users?accountNumber=200')).items).toMatchObject([
    { username: 'south' },
  ]);
});

test.each(['/stores/999', '/users/nobody'])('%s is 404', async path => {
  expect((await server.wholesaler.get(path)).body.message).toMatch(
    /That (store|user) was not found/,
  );
});
