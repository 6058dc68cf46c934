// Walks the router, so that a new route is checked without anyone remembering to add it here.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import { bodyOf } from '../test/client';
import {
  givenBatch,
  givenDraft,
  givenInvoice,
  givenPromotion,
  givenRecall,
} from '../test/given';
import { products } from '../test/products';
import { NORTH, setUpServer } from '../test/server';

const server = setUpServer();
const { id: productId, itemNumber } = products.atorvastatin;

// A router's layer doesn't keep the path that it is mounted on, but can be asked what it matches.
const routesOf = (stack, mount = '') =>
  stack.flatMap(layer => {
    if (layer.route) {
      return Object.keys(layer.route.methods).map(
        method => `${method.toUpperCase()} ${mount}${layer.route.path}`,
      );
    }
    return layer.handle.stack
      ? routesOf(
          layer.handle.stack,
          layer.match('/elsewhere') ? '' : '/wholesaler',
        )
      : [];
  });

const ROUTES = routesOf(server.app.router.stack);
const PUBLIC = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
];
const WHOLESALER = ROUTES.filter(route => route.includes('/wholesaler/'));
const STORE = ROUTES.filter(
  route => !PUBLIC.includes(route) && !WHOLESALER.includes(route),
);

const SHARED_BY_ALL_STORES = /\/(products|promotions|articles)\//;
const WRITES_THAT_NEED_NO_ROLE = [
  'POST /orders/upload',
  'POST /community/sso',
  'PUT /articles/:id/acknowledgement',
];

const GOOD_BODIES = {
  'POST /auth/login': { username: 'nobody', password: 'wrong' },
  'POST /auth/refresh': { refreshToken: 'none' },
  'POST /orders': { id: randomUUID(), name: 'A' },
  'PATCH /orders/:id': {
    name: 'A',
    poNumber: 'B',
    note: 'C',
    lines: [{ productId, qty: 1 }],
  },
  'POST /orders/:id/submit': {
    confirm: false,
    shown: [{ productId, qty: 7, unitPrice: '4.50', status: 'low' }],
  },
  'POST /totes/:id/receipt': {
    note: 'A',
    receivedAt: '2026-01-01T00:00:00Z',
    unknownItems: [{ code: 'B', note: 'C' }],
    lines: [
      {
        productId,
        receivedQty: 1,
        damagedQty: 0,
        note: 'D',
        units: [{ lot: 'L', serial: 'S', expiry: '2030-01-01', qty: 1 }],
      },
    ],
  },
  'PATCH /label-batches/:id': {
    name: 'A',
    showPrice: true,
    status: 'printed',
    printed: { [productId]: 1 },
  },
  'PUT /label-batches/:id/items': {
    items: [{ productId, copies: 1 }],
    removed: [randomUUID()],
  },
  'PUT /articles/:id/acknowledgement': { qtyFound: 1 },
  'PUT /wholesaler/stores/:accountNumber': {
    name: 'A',
    priceTier: 'B',
    timeZone: 'UTC',
    cutoffTime: '19:00',
    deliveryDays: ['mon'],
  },
  'PUT /wholesaler/users/:username': {
    accountNumber: '100',
    displayName: 'A',
    roles: ['buyer'],
    locked: false,
  },
  'PATCH /wholesaler/products': {
    items: [
      {
        itemNumber,
        qtyAvailable: 1,
        discontinued: false,
        prices: { gold: '1.00' },
      },
    ],
  },
  'PUT /wholesaler/promotions/:id': {
    title: 'A',
    startsAt: '2026-01-01',
    endsAt: '2026-02-01',
    items: [{ itemNumber, promoPrice: '1.00' }],
  },
  'PUT /wholesaler/invoices/:number': {
    accountNumber: '100',
    orderId: null,
    date: '2026-01-01',
    lines: [
      { itemNumber, qtyShipped: 500, unitPrice: '1.00', toteBarcode: 'T' },
    ],
  },
  'PUT /wholesaler/articles/:id': {
    kind: 'recall',
    title: 'A',
    body: 'B',
    publishedAt: '2026-01-01T00:00:00Z',
    lotNumbers: ['L'],
    itemNumbers: [itemNumber],
  },
  'POST /wholesaler/orders/:id/status': { status: 'shipped' },
  'POST /wholesaler/claims/:id/status': { status: 'credited' },
};

let northIds;

beforeEach(async () => {
  const invoice = await givenInvoice(server, [[products.atorvastatin, 1]]);
  northIds = {
    products: productId,
    invoices: invoice.id,
    totes: invoice.totes[0].id,
    orders: (await givenDraft(server.north, [[products.atorvastatin, 1]])).id,
    'label-batches': (await givenBatch(server.north)).id,
    articles: (await givenRecall(server, products.atorvastatin)).id,
    promotions: (await givenPromotion(server, products.lisinopril, '1.00')).id,
  };
});

const call = (
  client,
  route,
  { body = GOOD_BODIES[route] ?? {}, search = '' } = {},
) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(
    /([\w-]+)\/:\w+/,
    (_match, area) => `${area}/${northIds[area] ?? randomUUID()}`,
  );
  const ownPath =
    client === server.wholesaler ? path.replace('/wholesaler', '') : path;
  return client.send(
    method,
    `${ownPath}?${search}`,
    method === 'GET' ? undefined : body,
  );
};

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
      new RegExp([NORTH.id, northIds.invoices, northIds.orders].join('|')),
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

describe('odd input', () => {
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
    'productId',
  ];

  const pathsIn = value =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap(key => [
          [key],
          ...pathsIn(value[key]).map(path => [key, ...path]),
        ])
      : [];

  // A good request with one part replaced gets much further than a wholly random one.
  const oddRequests = route => {
    const good = GOOD_BODIES[route] ?? { name: 'A' };
    return route.startsWith('GET')
      ? fc
          .tuple(fc.constantFrom(...PARAMETERS), odd)
          .map(([name, value]) => ({
            search: new URLSearchParams({
              q: 'tab',
              [name]: typeof value === 'string' ? value : JSON.stringify(value),
            }),
          }))
      : fc
          .tuple(fc.constantFrom(...pathsIn(good)), odd)
          .map(([path, value]) => ({
            body: set(cloneDeep(good), path, value),
          }));
  };

  test.each(ROUTES)('never makes %s fail with a 500', async route => {
    const client = WHOLESALER.includes(route)
      ? server.wholesaler
      : server.north;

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

  test('text past its limit is refused by name', async () => {
    await expect(
      bodyOf(server.north.post('/orders', { name: 'x'.repeat(81) })),
    ).rejects.toThrow('name: Use 80 characters or fewer.');
  });
});
