import { PAGE_SIZE } from '@amberline/rules/catalogPages';
import { bodyOf } from '../../test/client';
import { givenProductChange, givenPromotion } from '../../test/given';
import {
  dataMatrix,
  makeProduct,
  products,
  UNKNOWN_UPC,
} from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo } from '../../test/time';

const server = setUpServer();
const { atorvastatin, lisinopril, outOfStock, bigVial } = products;

const byCode = code =>
  server.north.get(`/products/by-code?code=${encodeURIComponent(code)}`);
const priceFor = client =>
  bodyOf(client.get(`/products/${atorvastatin.id}/price`));

test("a store pays its tier's price", async () => {
  await givenProductChange(server, atorvastatin, { prices: { gold: '4.10' } });

  expect([
    (await priceFor(server.south)).unitPrice,
    (await priceFor(server.north)).unitPrice,
  ]).toEqual(['4.10', '4.50']);
});

test('with no price in its tier, a store pays the standard one', async () => {
  expect((await priceFor(server.south)).unitPrice).toBe('4.50');
});

test('a product with no price for the store is not offered', async () => {
  await server
    .db('prices')
    .where({ productId: atorvastatin.id })
    .update({ tier: 'gold' });

  expect((await byCode(atorvastatin.upc)).status).toBe(404);
});

test("once its tier's price is removed, a store pays the standard one", async () => {
  await givenProductChange(server, atorvastatin, { prices: { gold: '4.10' } });

  await givenProductChange(server, atorvastatin, { prices: { gold: null } });

  expect((await priceFor(server.south)).unitPrice).toBe('4.50');
});

test('removing the standard price leaves the product only to tiers with their own', async () => {
  await givenProductChange(server, atorvastatin, {
    prices: { standard: null, gold: '4.10' },
  });

  expect((await byCode(atorvastatin.upc)).status).toBe(404);
  expect((await priceFor(server.south)).unitPrice).toBe('4.10');
});

test.each([
  [[null, '4.10'], '4.10'],
  [['4.10', null], '4.50'],
])(
  'of the prices %j for one item in one update, the last stands',
  async (prices, expected) => {
    await bodyOf(
      server.wholesaler.patch('/products', {
        items: prices.map(gold => ({
          itemNumber: atorvastatin.itemNumber,
          prices: { gold },
        })),
      }),
    );

    expect((await priceFor(server.south)).unitPrice).toBe(expected);
  },
);

test('a price written by the portal shows in the very next search', async () => {
  await server
    .db('prices')
    .where({ productId: atorvastatin.id })
    .update({ unitPrice: '9.99' });

  expect(
    (await bodyOf(server.north.get('/products?q=atorv'))).items[0].price
      .unitPrice,
  ).toBe('9.99');
});

test.each([
  ['2027-04-01T03:30Z', '3.99'],
  ['2027-04-01T04:00Z', null],
])(
  'at %s, a promotion that ends on March 31 gives a New York store %s',
  async (instant, promoPrice) => {
    await givenPromotion(server, atorvastatin, '3.99', {
      startsAt: '2027-03-01',
      endsAt: '2027-03-31',
    });
    travelTo(instant);

    expect((await priceFor(await server.signIn('north'))).promoPrice).toBe(
      promoPrice,
    );
  },
);

test('a promotion that has not begun gives no price', async () => {
  await givenPromotion(server, atorvastatin, '3.99', {
    startsAt: '2099-01-01',
    endsAt: '2099-02-01',
  });

  expect((await priceFor(server.north)).promoPrice).toBeNull();
});

test('search pages hold every offered product once, and skip the unpriced', async () => {
  const zinc = Array.from({ length: 12 }, (_, at) =>
    makeProduct(`Z${10 + at}`, 'ZINC TABLET', null, {
      unitPrice: at % 2 ? null : '1.00',
    }),
  );
  await server.addProducts(zinc);

  const first = await bodyOf(server.north.get('/products?q=zinc&limit=4'));
  const second = await bodyOf(
    server.north.get(`/products?q=zinc&limit=4&cursor=${first.nextCursor}`),
  );

  expect(
    [...first.items, ...second.items].map(item => item.itemNumber),
  ).toEqual(['Z10', 'Z12', 'Z14', 'Z16', 'Z18', 'Z20']);
  expect(second.nextCursor).toBeNull();
});

test('a search of one character is 400', async () => {
  expect((await server.north.get('/products?q=a')).status).toBe(400);
});

test('a DataMatrix answers with the product and its scan', async () => {
  expect(
    (await byCode(dataMatrix(lisinopril, { serial: 'X9', expiry: '280531' })))
      .body,
  ).toMatchObject({
    id: lisinopril.id,
    scan: { lot: 'AB17', serial: 'X9', expiry: '2028-05-31' },
  });
});

test('an unknown code is 404 no_product', async () => {
  expect(await byCode(UNKNOWN_UPC)).toMatchObject({
    status: 404,
    body: { code: 'no_product' },
  });
});

test('a code that fits several products is 409 with the candidates', async () => {
  expect(await byCode(bigVial.innerNdcs[0])).toMatchObject({
    status: 409,
    body: {
      code: 'ambiguous_code',
      candidates: [{ itemNumber: '5000009' }, { itemNumber: '5000010' }],
    },
  });
});

test('a code that the portal has just moved finds its new product', async () => {
  await server
    .db('products')
    .where({ id: atorvastatin.id })
    .update({ upc: null, ndc: null });
  await server
    .db('products')
    .where({ id: lisinopril.id })
    .update({ upc: atorvastatin.upc });

  expect((await byCode(atorvastatin.upc)).body.id).toBe(lisinopril.id);
});

test("a code that may be an unpriced product's is a choice, not the other product", async () => {
  await server.addProducts([
    makeProduct('H', 'HYDROXYZINE', '90702001001', { unitPrice: null }),
    makeProduct('M', 'METHYLPHENIDATE', '90702010001'),
  ]);

  expect((await byCode('9070201001')).status).toBe(409);
});

test('substitutes leave out what is out of stock', async () => {
  expect(
    (await bodyOf(server.north.get(`/products/${lisinopril.id}/substitutes`)))
      .items,
  ).toEqual([]);
});

test('substitutes come cheapest per unit first', async () => {
  const bulk = makeProduct('B1', 'LISINOPRIL BULK', null, {
    equivalenceGroup: 'LISI',
    units: 1000,
    unitPrice: '20.00',
  });
  await server.addProducts([bulk]);

  const { items } = await bodyOf(
    server.north.get(`/products/${outOfStock.id}/substitutes`),
  );

  expect(items.map(item => item.id)).toEqual([bulk.id, lisinopril.id]);
});

test('a product update that names an unknown item changes nothing', async () => {
  const reply = await server.wholesaler.patch('/products', {
    items: [
      { itemNumber: atorvastatin.itemNumber, prices: { standard: '1.00' } },
      { itemNumber: 'NOPE', qtyAvailable: 1 },
    ],
  });

  expect(reply.body.message).toBe('No product has the item number NOPE.');
  expect((await priceFor(server.north)).unitPrice).toBe('4.50');
});

test('a product that moves to the same place of another page is found there', async () => {
  const moved = server.db('products').where({ id: atorvastatin.id });
  await moved.clone().increment('rowNo', PAGE_SIZE);
  const { rowNo } = await moved.first();

  await server.catalog.refresh();

  expect(server.catalog.match(atorvastatin.upc).products).toMatchObject([
    { rowNo },
  ]);
});
