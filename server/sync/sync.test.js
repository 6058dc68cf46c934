import { addDays } from 'date-fns/addDays';
import { bodyOf } from '../../test/client';
import {
  dateIn,
  givenArticle,
  givenBatch,
  givenDraft,
  givenInvoice,
  givenPromotion,
  givenRecall,
  givenRetailPrice,
  givenSubmitted,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo } from '../../test/time';

const server = setUpServer();
const { db } = server;
const { atorvastatin, lisinopril } = products;

let tote;
let batch;
let recall;

beforeEach(async () => {
  await givenDraft(server.north, [[atorvastatin, 1]]);
  await givenSubmitted(server.north, [[lisinopril, 1]]);
  await givenPromotion(server, atorvastatin, '1.00');
  await givenInvoice(server, [[lisinopril, 2]]);
  [tote] = (
    await givenInvoice(server, [[atorvastatin, 2]], {
      number: 'old',
      date: dateIn(-60),
    })
  ).totes;
  batch = await givenBatch(server.north);
  recall = await givenRecall(server, atorvastatin);
  await givenArticle(server);
});

const areasChangedBy = async (change, username = 'north') => {
  const read = async () =>
    (await bodyOf((await server.signIn(username)).get('/sync'))).versions;
  const before = await read();
  await change();
  const after = await read();
  return Object.keys(after).filter(area => after[area] !== before[area]);
};

test.each([
  [
    "the portal's edit of a draft line",
    'drafts',
    () =>
      db('order_lines')
        .where({ productId: atorvastatin.id })
        .update({ qty: 2 }),
  ],
  [
    "a draft's new name in the same millisecond as another edit",
    'drafts',
    () =>
      db('orders')
        .where({ status: 'draft' })
        .update({ name: 'Flu season', updatedAt: db.ref('updatedAt') }),
  ],
  [
    "the portal's new order status",
    'orders',
    () =>
      db('orders').where({ status: 'submitted' }).update({ status: 'shipped' }),
  ],
  [
    "the portal's edit of a recent invoice line",
    'deliveries',
    () =>
      db('invoice_lines')
        .where({ productId: lisinopril.id })
        .update({ qtyShipped: 1 }),
  ],
  [
    'an old invoice sent again with another tote',
    'deliveries',
    () =>
      givenInvoice(server, [[atorvastatin, 2, 'TOTE-Z']], {
        number: 'old',
        date: dateIn(-60),
      }),
  ],
  [
    'a tote being started',
    'deliveries',
    () => server.colleague.post(`/totes/${tote.id}/start`),
  ],
  [
    'a receipt',
    'deliveries',
    () => server.colleague.post(`/totes/${tote.id}/receipt`, { lines: [] }),
  ],
  [
    'a new label',
    'batches',
    () =>
      server.colleague.put(`/label-batches/${batch.id}/items`, {
        items: [{ productId: atorvastatin.id, copies: 1 }],
      }),
  ],
  [
    'a retail price',
    'retailPrices',
    () => givenRetailPrice(server.colleague, atorvastatin, '9.99'),
  ],
  [
    'an acknowledgement',
    'recalls',
    () =>
      server.colleague.put(`/articles/${recall.id}/acknowledgement`, {
        qtyFound: 0,
      }),
  ],
  [
    "the portal's edit of a news article",
    'articles',
    () => db('articles').where({ kind: 'news' }).update({ body: 'Changed' }),
  ],
  [
    "the portal's edit of a promotion's products",
    'promotions',
    () => db('promotion_items').update({ productId: lisinopril.id }),
  ],
  [
    'a change of roles',
    'account',
    () => db('users').update({ roles: 'buyer' }),
  ],
])('%s changes only the version of %s', async (_name, area, change) => {
  expect(await areasChangedBy(change)).toEqual([area]);
});

test("a claim's outcome changes the version of deliveries", async () => {
  const { claim } = await bodyOf(
    server.north.post(`/totes/${tote.id}/receipt`, { lines: [] }),
  );

  expect(
    await areasChangedBy(() =>
      server.wholesaler.post(`/claims/${claim.id}/status`, {
        status: 'credited',
      }),
    ),
  ).toEqual(['deliveries']);
});

test('a promotion that begins at midnight changes the version of promotions', async () => {
  await givenPromotion(server, lisinopril, '1.00', { startsAt: dateIn(2) });

  expect(
    await areasChangedBy(() => travelTo(addDays(Date.now(), 4))),
  ).toContain('promotions');
});

test('moving stock changes no version', async () => {
  expect(
    await areasChangedBy(() => db('stock').update({ qtyAvailable: 3 })),
  ).toEqual([]);
});

test("one store's work changes no version for another", async () => {
  expect(
    await areasChangedBy(
      () => givenSubmitted(server.north, [[lisinopril, 1]]),
      'south',
    ),
  ).toEqual([]);
});
