import { addDays } from 'date-fns/addDays';
import { bodyOf } from '../../test/client';
import { givenInvoice, givenRecall } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { db } = server;
const { atorvastatin, lisinopril } = products;

let id;

beforeEach(async () => {
  await givenInvoice(server, [[atorvastatin, 3]]);
  ({ id } = await givenRecall(server, atorvastatin, {
    lotNumbers: ['AB17', 'AB18'],
  }));
});

const answer = (client, qtyFound, shown) =>
  bodyOf(client.put(`/articles/${id}/acknowledgement`, { qtyFound, shown }));
const read = (client = server.north) => bodyOf(client.get(`/articles/${id}`));
const notifications = async (client = server.north) =>
  (await bodyOf(client.get('/notifications'))).items;

const setLots = lotNumbers => db('articles').update({ lotNumbers });
const addProduct = () =>
  db('article_products').insert({ articleId: id, productId: lisinopril.id });

const makeOld = async () => {
  const longAgo = addDays(Date.now(), -90);
  await db('articles').update({
    publishedAt: longAgo,
    createdAt: longAgo,
    updatedAt: longAgo,
  });
  await db('article_products').update({ addedAt: longAgo });
};

describe.each([
  ['a lot', () => setLots('AB17\nAB18\nCD20'), { lotNumbers: ['CD20'] }],
  ['a product', addProduct, { productIds: [lisinopril.id] }],
  ['all lots', () => setLots(null), { checkAllLots: true }],
])(
  'when the portal adds %s to an old, answered recall',
  (_what, widen, gained) => {
    beforeEach(async () => {
      await makeOld();
      await answer(server.north, 7);
      await widen();
    });

    test('it awaits an answer again, and says what it gained', async () => {
      expect(await read()).toMatchObject({ acknowledgement: null, gained });
    });

    test('the store is notified', async () => {
      expect(await notifications()).toMatchObject([
        { subjectId: id, title: expect.stringMatching(/^Recall widened/) },
      ]);
    });

    test('a new answer stands, and the earlier one is kept', async () => {
      expect(await answer(server.colleague, 0)).toMatchObject({
        acknowledgement: { qtyFound: 0 },
        acknowledgements: [
          { qtyFound: 0, isOutdated: false },
          { qtyFound: 7, isOutdated: true },
        ],
      });
    });
  },
);

test.each([
  ['loses a lot', () => setLots('AB17')],
  ['has its lots written another way', () => setLots('ab-18\r\nab-17')],
  ['is reworded', () => db('articles').update({ title: 'Updated' })],
])('a recall that %s stays answered', async (_how, change) => {
  await answer(server.north, 7);

  await change();

  expect((await read()).acknowledgement.qtyFound).toBe(7);
});

test('each widening is a notification of its own', async () => {
  await answer(server.north, 0);
  await setLots('CD20');
  const [first] = await notifications();

  await setLots('CD20\nCD21');

  expect((await notifications())[0].id).not.toBe(first.id);
});

test('an answer that waited offline does not cover a lot that was added meanwhile', async () => {
  const shown = await read();
  await setLots('AB17\nAB18\nCD20');

  expect((await answer(server.north, 0, shown)).acknowledgement).toBeNull();
});

test('an old recall is announced to a store when it gains what that store bought', async () => {
  await makeOld();
  await givenInvoice(server, [[lisinopril, 1]], {
    number: '9002',
    accountNumber: '200',
  });

  await addProduct();

  expect(await notifications(server.south)).toMatchObject([{ subjectId: id }]);
});

describe('after one person has found 7', () => {
  beforeEach(() => answer(server.north, 7));

  test("a colleague's 0 is kept beside it, and the 7 stands", async () => {
    expect(await answer(server.colleague, 0)).toMatchObject({
      acknowledgement: { qtyFound: 7 },
      acknowledgements: [
        { qtyFound: 0, acknowledgedBy: 'North Colleague' },
        { qtyFound: 7, acknowledgedBy: 'North Manager' },
      ],
    });
  });

  test("a colleague's 0 is a notification", async () => {
    await answer(server.colleague, 0);

    expect((await notifications())[0].title).toMatch(/^Counts differ/);
  });

  test('their own correction stands', async () => {
    expect((await answer(server.north, 1)).acknowledgement.qtyFound).toBe(1);
  });

  test('another store sees no answer', async () => {
    expect((await read(server.south)).acknowledgements).toEqual([]);
  });
});
