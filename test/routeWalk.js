// Walks the router, so that a new route is checked without anyone remembering to add it here.
import { randomUUID } from 'node:crypto';
import {
  givenBatch,
  givenDraft,
  givenInvoice,
  givenPromotion,
  givenRecall,
  givenReturn,
} from './given';
import { products } from './products';

const { id: productId, itemNumber } = products.atorvastatin;

const MOUNTS = ['', '/auth', '/wholesaler'];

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
          MOUNTS.find(path => layer.match(`${path}/any`)),
        )
      : [];
  });

// Bodies name North's own order and invoice by these, and `call` puts in the ids.
const [ORDER, INVOICE] = ['<orders>', '<invoices>'];

const RETURNED = { qty: 1, reason: 'expired', lot: 'L', serial: 'S' };

export const GOOD_BODIES = {
  'POST /auth/login': { username: 'nobody', password: 'wrong' },
  'POST /auth/refresh': { refreshToken: 'none' },
  'POST /app-errors': { message: 'A', stack: 'B', device: 'C' },
  'POST /orders': { id: randomUUID(), name: 'A' },
  'PATCH /orders/:id': {
    name: 'A',
    poNumber: 'B',
    note: 'C',
    lines: [{ productId, qty: 1, seenQty: 1, seenPrice: '4.50' }],
  },
  'POST /orders/:id/edits': {
    edits: [{ key: 'A', line: { productId, add: 1 } }],
  },
  'POST /orders/:id/delete': { shown: { [productId]: 0 } },
  'POST /orders/:id/submit': {
    shownDetails: { poNumber: 'B', note: 'C' },
    confirm: false,
    shown: [{ productId, qty: 7, unitPrice: '4.50', status: 'low' }],
  },
  'PATCH /shorts': { items: [{ orderId: ORDER, productId, dismissedQty: 1 }] },
  'POST /claims': {
    invoiceId: INVOICE,
    note: 'A',
    lines: [{ productId, ...RETURNED }],
  },
  'POST /products/:id/claims': { note: 'A', ...RETURNED },
  'POST /totes/:id/start': { deviceId: 'A' },
  'POST /totes/:id/receipt': {
    shown: [{ productId, expectedQty: 1 }],
    note: 'A',
    receivedAt: '2026-01-01T00:00:00Z',
    unknownItems: [{ code: 'B', note: 'C' }],
    lines: [
      {
        productId,
        receivedQty: 1,
        damagedQty: 0,
        note: 'D',
        units: [
          {
            lot: 'L',
            serial: 'S',
            expiry: '2030-01-01',
            qty: 1,
            claimReason: 'expired',
          },
        ],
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
  'POST /label-batches/:id/delete': { shown: { [productId]: 1 } },
  'PATCH /retail-prices': { items: [{ productId, price: '9.99' }] },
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
      {
        itemNumber,
        qtyShipped: 500,
        unitPrice: '1.00',
        toteBarcode: 'T',
        substituteFor: itemNumber,
      },
    ],
    dueDate: '2026-02-01',
    charges: [{ description: 'A', amount: '-1.00' }],
  },
  'PUT /wholesaler/articles/:id': {
    kind: 'recall',
    title: 'A',
    body: 'B',
    publishedAt: '2026-01-01T00:00:00Z',
    lotNumbers: ['L'],
    itemNumbers: [itemNumber],
  },
  'POST /wholesaler/orders/:id/status': {
    status: 'shipped',
    orderNumber: 'A',
    deliveryDate: '2026-01-02',
    reason: 'B',
    lines: [{ itemNumber, confirmedQty: 0, reason: 'C' }],
  },
  'POST /wholesaler/receipts/:id/status': { status: 'collected' },
  'POST /wholesaler/claims/:id/status': {
    status: 'credited',
    seenAmount: '4.50',
    creditedAmount: '1.00',
    note: 'A',
  },
};

/** The path to each part of a body, at every depth. */
export const pathsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(path => [key, ...path]),
      ])
    : [];

/** The server's routes by who may call them, and `call`, which tries one on North's own data. */
export const walkRoutes = server => {
  const ROUTES = routesOf(server.app.router.stack);
  const PUBLIC = [
    'GET /health',
    'POST /app-errors',
    'POST /auth/login',
    'POST /auth/refresh',
    'POST /auth/logout',
  ];
  const WHOLESALER = ROUTES.filter(route => route.includes('/wholesaler/'));
  const STORE = ROUTES.filter(
    route => !PUBLIC.includes(route) && !WHOLESALER.includes(route),
  );
  const northIds = {};

  beforeEach(async () => {
    const invoice = await givenInvoice(server, [[products.atorvastatin, 99]]);
    const received = await givenInvoice(
      server,
      [[products.lisinopril, 1, 'TOTE-B']],
      { number: '9000' },
    );
    await server.north.post(`/totes/${received.totes[0].id}/receipt`, {
      lines: [],
    });
    Object.assign(northIds, {
      stores: '100',
      users: 'trainee',
      products: productId,
      invoices: invoice.id,
      totes: invoice.totes[0].id,
      receipts: (await server.db('receipts').first()).id,
      claims: (await givenReturn(server, invoice, products.atorvastatin, 1)).id,
      orders: (await givenDraft(server.north, [[products.atorvastatin, 1]])).id,
      'label-batches': (await givenBatch(server.north)).id,
      articles: (await givenRecall(server, products.atorvastatin)).id,
      promotions: (await givenPromotion(server, products.lisinopril, '1.00'))
        .id,
    });
  });

  const call = (
    client,
    route,
    { body = GOOD_BODIES[route] ?? {}, search = '', headers } = {},
  ) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(
      /([\w-]+)\/:\w+/,
      (_match, area) => `${area}/${northIds[area] ?? randomUUID()}`,
    );
    const ownPath =
      client === server.wholesaler ? path.replace('/wholesaler', '') : path;
    const withIds = JSON.stringify(body).replace(
      /<(orders|invoices)>/g,
      (_match, area) => northIds[area],
    );
    return client.send(
      method,
      `${ownPath}?${search}`,
      method === 'GET' ? undefined : withIds,
      headers,
    );
  };

  return { ROUTES, PUBLIC, WHOLESALER, STORE, northIds, call };
};
