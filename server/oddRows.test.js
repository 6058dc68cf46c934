// What a real portal might write, against the advice of docs/deployment.md.
import { articlesQuery, openRecallsQuery } from '../src/api/articles';
import { invoicesQuery } from '../src/api/invoices';
import { notificationsQuery } from '../src/api/notifications';
import { draftsQuery, orderHistoryQuery } from '../src/api/orders';
import { promotionsQuery } from '../src/api/promotions';
import { shippedTotesQuery } from '../src/api/receiving';
import { bodyOf } from '../test/client';
import {
  givenDelivered,
  givenDraft,
  givenInvoice,
  givenRetailPrice,
  givenReturn,
} from '../test/given';
import { asPortal, columnsOf, ID, setEveryDate } from '../test/portal';
import { products } from '../test/products';
import { walkRoutes } from '../test/routeWalk';
import { NORTH, setUpServer } from '../test/server';
import { followPortalInvoices } from './invoices/followPortal';

const server = setUpServer();
const { STORE, WHOLESALER, northIds, call } = walkRoutes(server);
const { atorvastatin, lisinopril } = products;

const DEVICE_LISTS = [
  articlesQuery('recall'),
  draftsQuery(),
  invoicesQuery(),
  notificationsQuery(),
  openRecallsQuery(),
  orderHistoryQuery(),
  promotionsQuery(),
  shippedTotesQuery(),
];
const DATED_LISTS = [
  ['north', '/orders'],
  ['north', '/invoices'],
  ['north', '/shipments'],
  ['wholesaler', '/orders'],
];

beforeEach(async () => {
  for (const number of ['9002', '9003']) {
    await givenDelivered(server, [[lisinopril, 3]], [[lisinopril, 2]], {
      number,
      charges: [{ description: 'Freight', amount: '5.00' }],
    });
  }
  await givenRetailPrice(server.north, atorvastatin, '9.99');
});

const readEverything = async () => {
  await followPortalInvoices(server);
  await server.catalog.refresh();
  const replies = [];
  for (const route of [...STORE, ...WHOLESALER]) {
    if (route.startsWith('GET')) {
      const client = STORE.includes(route) ? server.north : server.wholesaler;
      const search = `q=atorvastatin&code=${atorvastatin.upc}&label=TOTE-A`;
      replies.push({ route, ...(await call(client, route, { search })) });
    }
  }
  return replies;
};

/** The routes that fail, and the lists that the app can't read. */
const failures = async () => {
  const failed = (await readEverything())
    .filter(reply => reply.status >= 500)
    .map(reply => reply.route);
  for (const { path, schema } of DEVICE_LISTS) {
    if (!schema.safeParse((await server.north.get(path)).body).success) {
      failed.push(`the app's ${path}`);
    }
  }
  return failed;
};

/** Gives up on a list that goes round in circles. */
const idsOneAtATime = async (client, path) => {
  const ids = [];
  let cursor = '';
  while (cursor !== null && ids.length < 10) {
    const page = await bodyOf(client.get(`${path}?limit=1&cursor=${cursor}`));
    ids.push(page.items[0].id);
    cursor = page.nextCursor;
  }
  return ids;
};

const idsAtOnce = async (client, path) =>
  (await bodyOf(client.get(path))).items.map(item => item.id);

const oddRowsLogged = () =>
  server.logs
    .map(line => JSON.parse(line))
    .filter(line => line.msg === 'odd row');

describe('an id in upper case', () => {
  const PASSING = ['fetchedAt', 'asOf', 'version', 'versions'];
  const answers = async () =>
    (await readEverything()).map(({ route, status, body }) =>
      JSON.stringify(
        [route, status, route.endsWith('pdf') || body],
        (key, value) => (PASSING.includes(key) ? undefined : value),
      ),
    );

  test.each([
    'stores',
    'users',
    'products',
    'stock',
    'prices',
    'retail_prices',
    'promotions',
    'promotion_items',
    'orders',
    'order_lines',
    'invoices',
    'invoice_lines',
    'invoice_charges',
    'totes',
    'articles',
    'article_products',
  ])('changes no answer in any column of %s', async table => {
    const before = await answers();

    await asPortal(
      server,
      (await columnsOf(server, ID))
        .filter(each => each.table === table)
        .map(({ column }) => `UPDATE ${table} SET ${column} = UPPER(${column})`)
        .map(sql =>
          ['orders', 'invoices', 'articles'].includes(table)
            ? `${sql}, updatedAt = updatedAt`
            : sql,
        ),
    );

    expect(await answers()).toEqual(before);
  });
});

describe('where no id is a UUID', () => {
  const renamed = id => `p_${id.slice(-8)}`;

  beforeEach(async () => {
    await asPortal(
      server,
      (await columnsOf(server, ID))
        .filter(({ table, column }) => `${table}.${column}` !== 'sessions.id')
        .map(
          ({ table, column }) =>
            `UPDATE ${table} SET ${column} = CONCAT('P_', RIGHT(${column}, 8))`,
        ),
    );
  });

  test('nothing fails', async () => {
    expect(await failures()).toEqual([]);
  });

  test.each(DATED_LISTS)('%s can page through %s', async (who, path) => {
    expect(await idsOneAtATime(server[who], path)).toEqual(
      await idsAtOnce(server[who], path),
    );
  });

  test('an order can be submitted and collected', async () => {
    const path = `/orders/${renamed(northIds.orders)}`;
    await bodyOf(server.north.post(`${path}/submit`, { confirm: true }));

    const { body } = await server.wholesaler.post(`${path}/status`, {
      status: 'processing',
    });

    expect(body.status).toBe('processing');
  });

  test('a tote can be received', async () => {
    const { body } = await server.north.post(
      `/totes/${renamed(northIds.totes)}/receipt`,
      { lines: [{ productId: renamed(atorvastatin.id), receivedQty: 99 }] },
    );

    expect(body).toMatchObject({ status: 'received', claim: null });
  });
});

describe.each(['0000-00-00', '2026-03-00', '0001-01-01'])(
  'where every date is %s',
  date => {
    beforeEach(() => setEveryDate(server, date));

    test('nothing fails', async () => {
      expect(await failures()).toEqual([]);
    });

    test.each(DATED_LISTS)('%s can page through %s', async (who, path) => {
      await givenDelivered(server, [[lisinopril, 1]], [[lisinopril, 1]], {
        number: '9004',
      });

      expect(await idsOneAtATime(server[who], path)).toEqual(
        await idsAtOnce(server[who], path),
      );
    });

    test('one that may be missing is', async () => {
      const { body } = await server.north.get(`/invoices/${northIds.invoices}`);

      expect(body.dueDate).toBeNull();
    });
  },
);

test.each([
  "UPDATE stores SET timeZone = 'Eastern Standard Time'",
  "UPDATE stores SET name = '', priceTier = '', timeZone = '', cutoffTime = '', deliveryDays = ''",
  "UPDATE users SET displayName = '', roles = ''",
  `UPDATE products SET name = '', ndc = '', innerNdcs = ' ', upc = '', gtin = '', genericName = '',
    brandName = '', manufacturer = '', unit = '', imageUrl = '', deaSchedule = '', equivalenceGroup = ''`,
  "UPDATE products SET ndc = 'N/A', innerNdcs = '1,2', upc = 'none', gtin = '0', units = -1, packQty = 0, rx = 2",
  'UPDATE stock SET qtyAvailable = -5',
  'DELETE FROM stock',
  'UPDATE prices SET unitPrice = -1',
  'DELETE FROM prices',
  "UPDATE promotions SET title = '', startsAt = '0000-00-00', endsAt = '9999-12-31'",
  'UPDATE promotion_items SET promoPrice = 0',
  'DELETE FROM promotion_items',
  "UPDATE orders SET name = '', poNumber = '', orderNumber = '', submittedAt = NULL",
  "UPDATE orders SET status = 'pending'",
  "UPDATE order_lines SET status = 'ok', unitPrice = -1, confirmedQty = -1, reason = ''",
  'DELETE FROM order_lines',
  "UPDATE invoices SET total = 0, date = '9999-12-31'",
  "UPDATE invoice_lines SET qtyShipped = 0, toteId = NULL, substituteFor = ''",
  "UPDATE invoice_lines SET qtyShipped = -1, unitPrice = -1, substituteFor = 'none'",
  'UPDATE invoice_lines SET qtyShipped = 2147483647, unitPrice = 99999999.99',
  'UPDATE invoice_lines SET toteId = (SELECT MIN(id) FROM totes)',
  'DELETE FROM invoice_lines',
  "UPDATE invoice_charges SET description = ''",
  "UPDATE totes SET barcode = '', status = 'received'",
  "UPDATE articles SET title = '', body = '', lotNumbers = NULL, recallNumber = ''",
  "UPDATE articles SET kind = 'blog'",
])('nothing fails after %s', async sql => {
  await asPortal(server, [sql]);

  expect(await failures()).toEqual([]);
});

describe("a store's", () => {
  const signInWith = async fields => {
    await server.db('stores').where({ id: NORTH.id }).update(fields);
    return server.signIn('north');
  };

  test('unknown time zone is UTC, with no cut-off to count down to', async () => {
    const { store } = await signInWith({
      timeZone: 'Eastern',
      cutoffTime: '19:00',
    });

    expect(store).toMatchObject({ timeZone: 'UTC', cutoffTime: null });
  });

  test.each(['7pm', '25:00', '1900'])(
    'cut-off of %s is none',
    async cutoffTime => {
      expect((await signInWith({ cutoffTime })).store.cutoffTime).toBeNull();
    },
  );

  test('odd value is logged once, however often it is read', async () => {
    await signInWith({ timeZone: 'Pacific Standard Time' });

    await readEverything();

    expect(oddRowsLogged()).toMatchObject([
      { table: 'stores', column: 'timeZone', value: 'Pacific Standard Time' },
    ]);
  });
});

test("an invoice that names another store's order is not shown on it", async () => {
  const { id } = await givenDraft(server.south, [[lisinopril, 1]]);
  await bodyOf(server.south.post(`/orders/${id}/submit`, { confirm: true }));
  await server.db('invoices').update({ orderId: id });

  expect(await bodyOf(server.south.get(`/orders/${id}`))).toMatchObject({
    invoices: [],
    lines: [{ billedPrice: null }],
  });
});

test("an invoice that names another store's order tells nothing of it", async () => {
  const { id } = await givenDraft(server.south);
  await bodyOf(server.south.patch(`/orders/${id}`, { poNumber: 'SOUTH-PO' }));
  await server.db('invoices').update({ orderId: id });

  expect(String(await bodyOf(server.north.get('/invoices.csv')))).not.toContain(
    'SOUTH-PO',
  );
});

describe('an invoice whose claim would be too large to store', () => {
  let later;

  beforeEach(async () => {
    await server.db('claim_lines').update({ qty: 99_999 });
    await server
      .db('invoice_lines')
      .where({ invoiceId: northIds.invoices })
      .update({ qtyShipped: 99_999, unitPrice: '99999999.99', toteId: null });

    const invoice = await givenInvoice(server, [[lisinopril, 1]], {
      number: '9004',
    });
    later = await givenReturn(server, invoice, lisinopril, 1);
    await server
      .db('invoice_lines')
      .where({ invoiceId: invoice.id })
      .update({ unitPrice: '1.00' });
  });

  test("does not stop other invoices' claims from following", async () => {
    await followPortalInvoices(server);

    expect((await bodyOf(server.north.get(`/claims/${later.id}`))).amount).toBe(
      '1.00',
    );
  });

  test('is logged once, however often it is tried', async () => {
    await followPortalInvoices(server);
    await followPortalInvoices(server);

    expect(oddRowsLogged()).toMatchObject([
      { table: 'invoices', id: northIds.invoices },
    ]);
  });
});
