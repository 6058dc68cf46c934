import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isPlainObject from 'lodash/isPlainObject.js';
import set from 'lodash/set.js';
import { GOOD_BODIES, pathsIn, walkRoutes } from '../test/routeWalk';
import { setUpServer } from '../test/server';

const server = setUpServer();
const { STORE, WHOLESALER, call } = walkRoutes(server);

const isWrite = route => !route.startsWith('GET');

/** The route's good body with a `colour` added, once for each object in it. */
const withColour = route => {
  const good = GOOD_BODIES[route] ?? {};
  const objects = pathsIn(good).filter(path => isPlainObject(get(good, path)));
  return [[], ...objects]
    .map(path => [...path, 'colour'].join('.'))
    .map(field => [route, field, set(cloneDeep(good), field, 'amber')]);
};

test.each(WHOLESALER.filter(isWrite).flatMap(withColour))(
  '%s refuses %s by name',
  async (route, field, body) => {
    expect(await call(server.wholesaler, route, { body })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  },
);

test('a misspelt field is named, and not the one that it was meant for', async () => {
  const { body } = await server.wholesaler.put('/stores/300', {
    name: 'East Pharmacy',
    priceTier: 'standard',
    timezone: 'UTC',
  });

  expect(body.message).toBe('timezone: There is no such field.');
});

test.each(STORE.filter(route => GOOD_BODIES[route]))(
  '%s ignores a field that it does not know',
  async route => {
    const body = { ...GOOD_BODIES[route], storeId: 'any' };

    expect((await call(server.north, route, { body })).status).not.toBe(400);
  },
);
