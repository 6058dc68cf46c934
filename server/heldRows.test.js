// The portal shares the database, and may keep a transaction open on any row.
import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import {
  givenDraft,
  givenInvoice,
  givenReturn,
  quantitiesOn,
} from '../test/given';
import { products } from '../test/products';
import { setUpServer } from '../test/server';
import { until } from '../test/time';
import { connect } from './database.js';
import { followPortalInvoices } from './invoices/followPortal.js';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const TABLETS = 70;
const BUSY = { status: 429, body: { code: 'busy' } };

let portalDb;
let portal;

beforeEach(async () => {
  portalDb = connect(server.settings.DATABASE_URL);
  portal = await portalDb.transaction();
});

afterEach(async () => {
  await portal.commit();
  await portalDb.destroy();
});

const hold = (table, ...rows) =>
  portal(table)
    .whereIn(
      'id',
      rows.map(row => row.id),
    )
    .forUpdate();

const add = (client, draft, { id: productId }) =>
  client.patch(`/orders/${draft.id}`, { lines: [{ productId, add: 1 }] });

const statementsLike = pattern =>
  portalDb('information_schema.processlist')
    .whereRaw('db = DATABASE() AND id <> CONNECTION_ID()')
    .where('info', 'like', pattern);

const untilWaitingOn = table =>
  until(() => statementsLike(`%\`${table}\`%`).first());

const givenDrafts = count =>
  Promise.all(times(count, () => givenDraft(server.north)));

test('while many tablets add a held product, another store orders without waiting for them', async () => {
  const drafts = await givenDrafts(TABLETS);
  await hold('products', atorvastatin);
  const adds = drafts.map(draft => add(server.north, draft, atorvastatin));
  await untilWaitingOn('order_lines');

  const first = await Promise.race([
    givenDraft(server.south, [[lisinopril, 1]], 'Unhindered'),
    ...adds,
  ]);
  await portal.commit();
  await Promise.all(adds);

  expect(first.name).toBe('Unhindered');
});

test.each([
  ['reads', () => server.south.get('/invoices')],
  ['orders', () => givenDraft(server.south, [[lisinopril, 1]])],
])(
  'while many tablets edit as many held drafts, another store %s without waiting for them',
  async (_what, work) => {
    const drafts = await givenDrafts(TABLETS);
    await hold('orders', ...drafts);
    const edits = drafts.map(({ id }) =>
      server.north.patch(`/orders/${id}`, { note: 'Held' }),
    );
    await untilWaitingOn('orders');

    const first = await Promise.race([
      work().then(() => 'Unhindered'),
      ...edits,
    ]);
    await portal.commit();
    await Promise.all(edits);

    expect(first).toBe('Unhindered');
  },
);

test('adds that waited for a product each land once when it is let go', async () => {
  const drafts = await givenDrafts(7);
  await hold('products', atorvastatin);
  const gaveUp = new Promise(resolve => server.db.once('query-error', resolve));
  const adds = drafts.map(draft => add(server.north, draft, atorvastatin));
  await gaveUp;

  await portal.commit();
  await Promise.all(adds);

  expect(
    await Promise.all(drafts.map(draft => quantitiesOn(server.north, draft))),
  ).toEqual(times(7, () => ({ [atorvastatin.name]: 1 })));
});

test('an edit to an order that stays held is told to try again', async () => {
  const draft = await givenDraft(server.north);
  await hold('orders', draft);

  expect(await add(server.north, draft, atorvastatin)).toMatchObject(BUSY);
});

test('a receipt for an invoice that stays held is told to try again', async () => {
  const invoice = await givenInvoice(server, [[atorvastatin, 1]]);
  await hold('invoices', invoice);

  expect(
    await server.north.post(`/totes/${invoice.totes[0].id}/receipt`, {
      lines: [],
    }),
  ).toMatchObject(BUSY);
});

test('a sign-in to an account that stays held is told to try again', async () => {
  await portal('users').where({ username: 'north' }).forUpdate();

  expect((await server.signIn('north')).code).toBe('busy');
});

describe('a serial that two invoices could have brought', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await givenInvoice(server, [[atorvastatin, 1]], { number: 'A' });
    second = await givenInvoice(server, [[atorvastatin, 1]], { number: 'B' });
  });

  const returnIt = invoice =>
    givenReturn(server, invoice, atorvastatin, 1, { serial: 'S1' });

  const receiveItExpired = ({ totes }) =>
    server.north.post(`/totes/${totes[0].id}/receipt`, {
      lines: [
        {
          productId: atorvastatin.id,
          receivedQty: 1,
          units: [{ serial: 'S1', claimReason: 'expired' }],
        },
      ],
    });

  test.each([
    ['two returns', returnIt, returnIt],
    ['a return and a receipt', returnIt, receiveItExpired],
    ['two receipts', receiveItExpired, receiveItExpired],
  ])('is claimed once by %s that overlap', async (_what, one, other) => {
    await hold('products', atorvastatin);
    const both = Promise.allSettled([one(first), other(second)]);
    await until(async () => (await statementsLike('insert%')).length === 2);

    await portal.commit();
    await both;

    expect(await server.db('claim_lines').pluck('serial')).toEqual(['S1']);
  });

  test("is returned while the portal is writing the store's next invoice", async () => {
    const { storeId, date, total } = first;
    await portal('invoices').insert({
      id: randomUUID(),
      number: 'C',
      storeId,
      date,
      total,
    });

    expect(await returnIt(first)).toMatchObject({ status: 'open' });
  });
});

test('a claim follows a correction that lands while it is being worked out', async () => {
  const drug = { ...atorvastatin, unitPrice: '100.00' };
  const { totes } = await givenInvoice(server, [[drug, 10]]);
  const { body: tote } = await server.north.post(
    `/totes/${totes[0].id}/receipt`,
    { lines: [] },
  );
  await portalDb('invoice_lines').update({ qtyShipped: 5 });
  await hold('claims', tote.claim);
  const following = followPortalInvoices(server);
  await until(() => statementsLike('%`claims`%`amount`%').first());

  await portal('invoice_lines').update({ qtyShipped: 2 });
  await portal.commit();
  await following;
  await followPortalInvoices(server);

  expect(await server.db('claims').pluck('amount')).toEqual(['200.00']);
});
