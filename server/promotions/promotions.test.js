import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { bodyOf } from '../../test/client';
import { dateIn, givenPromotion } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { insertAll } from '../database.js';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const priceOnServer = () =>
  bodyOf(server.north.get(`/products/${atorvastatin.id}/price`));

const priceOn = async ({ workspace: { catalog } }) => {
  await catalog.sync();
  return catalog.withIds([atorvastatin.id])[0].price;
};

/** `offers` are `[promoPrice, endsAt]`, each in a promotion of its own, in order of id. */
const givenOffers = async (productIds, offers) => {
  const ids = offers.map(() => randomUUID()).sort();
  await insertAll(
    server.db,
    'promotions',
    offers.map(([, endsAt], at) => ({
      id: ids[at],
      title: 'A',
      startsAt: dateIn(-2),
      endsAt,
    })),
  );
  await insertAll(
    server.db,
    'promotion_items',
    offers.flatMap(([promoPrice], at) =>
      productIds.map(productId => ({
        promotionId: ids[at],
        productId,
        promoPrice,
      })),
    ),
  );
};

test('only running promotions are listed', async () => {
  await givenPromotion(server, atorvastatin, '3.99');
  await givenPromotion(server, lisinopril, '3.99', {
    title: 'Over',
    startsAt: dateIn(-9),
    endsAt: dateIn(-3),
  });

  expect((await bodyOf(server.north.get('/promotions'))).items).toMatchObject([
    { productIds: [atorvastatin.id] },
  ]);
});

test('a product in 100 promotions has the lowest price that lasts longest, on server and device', async () => {
  await givenOffers(
    [atorvastatin.id],
    [
      ...Array(98).fill(['4.00', dateIn(9)]),
      ['3.00', dateIn(3)],
      ['3.00', dateIn(5)],
    ],
  );
  const best = { promoPrice: '3.00', promoEnds: dateIn(5) };

  expect(await priceOnServer()).toMatchObject(best);
  expect(await priceOn(await startHeadless(server))).toMatchObject(best);
});

describe('with a whole page of products in 60 promotions', () => {
  beforeEach(async () => {
    const page = times(500, at => ({
      id: randomUUID(),
      rowNo: 5000 + at,
      itemNumber: `P${at}`,
      name: 'ZINC',
    }));
    await server.db('products').insert(page);
    await givenOffers(
      page.map(({ id }) => id),
      times(60, at => [at + 1, '2099-01-01']),
    );
  });

  test("the page of offers has its manifest's checksum, so no device fetches it twice", async () => {
    const { items } = await bodyOf(server.north.get('/catalog?stock=false'));
    const { id, checksum } = await bodyOf(
      server.north.get('/catalog/offers-10'),
    );

    expect(items).toContainEqual({ id, checksum });
  });

  test('the list of promotions has every product of each', async () => {
    const { items } = await bodyOf(server.north.get('/promotions?limit=200'));

    expect(items.map(({ productIds }) => productIds.length)).toEqual(
      Array(60).fill(500),
    );
  });
});

describe('the wholesaler', () => {
  test('reads a promotion back as it wrote it', async () => {
    const { id } = await givenPromotion(server, atorvastatin, '3.99');

    expect(
      await bodyOf(server.wholesaler.get(`/promotions/${id}`)),
    ).toMatchObject({
      id,
      title: 'Heart health',
      startsAt: dateIn(-2),
      endsAt: dateIn(10),
      items: [{ itemNumber: atorvastatin.itemNumber, promoPrice: '3.99' }],
    });
  });

  test('lists past and future promotions too, the last to end first', async () => {
    for (const year of [2001, 2098, 2099]) {
      await givenPromotion(server, atorvastatin, '3.99', {
        title: `Of ${year}`,
        startsAt: `${year}-01-01`,
        endsAt: `${year}-02-01`,
      });
    }

    const first = await bodyOf(server.wholesaler.get('/promotions?limit=2'));
    const second = await bodyOf(
      server.wholesaler.get(`/promotions?cursor=${first.nextCursor}`),
    );

    expect([...first.items, ...second.items]).toMatchObject([
      { title: 'Of 2099', items: [{ promoPrice: '3.99' }] },
      { title: 'Of 2098' },
      { title: 'Of 2001' },
    ]);
  });

  test('is told 404 for withdrawing a promotion that it never wrote', async () => {
    expect(
      (await server.wholesaler.delete(`/promotions/${randomUUID()}`)).body
        .message,
    ).toBe('That promotion was not found.');
  });
});

describe('a withdrawn promotion', () => {
  let withdraw;
  beforeEach(async () => {
    const { id } = await givenPromotion(server, atorvastatin, '3.99');
    withdraw = () => bodyOf(server.wholesaler.delete(`/promotions/${id}`));
  });

  test('gives no price on the server', async () => {
    await withdraw();

    expect((await priceOnServer()).promoPrice).toBeNull();
  });

  test("leaves a device's copy", async () => {
    const device = await startHeadless(server);
    expect((await priceOn(device)).promoPrice).toBe('3.99');

    await withdraw();

    expect((await priceOn(device)).promoPrice).toBeNull();
  });

  test('changes the version that the list of promotions follows', async () => {
    const version = async () =>
      (await bodyOf(server.north.get('/sync'))).versions.promotions;
    const before = await version();

    await withdraw();

    expect(await version()).not.toBe(before);
  });
});
