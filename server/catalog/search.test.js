import { bodyOf } from '../../test/client';
import { givenInvoice, givenPromotion, givenSubmitted } from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();

const bottle = (itemNumber, fields) =>
  makeProduct(itemNumber, 'SERTRALINE 50 MG TABLET', null, fields);
const small = bottle('small', { units: 30, unitPrice: '6.00' });
const large = bottle('large', { units: 500, unitPrice: '25.00' });
const soldOut = bottle('soldOut', { unitPrice: '1.00', qtyAvailable: 0 });
const stronger = makeProduct('stronger', 'SERTRALINE 100 MG TABLET', null);

beforeEach(() => server.addProducts([small, large, soldOut, stronger]));

const find = (query, client = server.north) =>
  bodyOf(client.get(`/products?${new URLSearchParams(query)}`));
const itemsFor = async (...asked) =>
  (await find(...asked)).items.map(item => item.itemNumber);

test('packages in stock come first, cheapest per unit', async () => {
  expect(await itemsFor({ q: 'sertraline 50' })).toEqual([
    'large',
    'small',
    'soldOut',
  ]);
});

test('a promotion counts towards the cheapest', async () => {
  await givenPromotion(server, small, '1.00');

  expect((await itemsFor({ q: 'sertraline 50' }))[0]).toBe('small');
});

test('the very next search shows a change of price', async () => {
  await find({ q: 'sertraline 50', perName: 1 });
  await server
    .db('prices')
    .where({ productId: small.id })
    .update({ unitPrice: '0.30' });

  expect((await find({ q: 'sertraline 50', perName: 1 })).items).toMatchObject([
    { itemNumber: 'small', price: { unitPrice: '0.30' } },
  ]);
});

test('the bottle that the store has just ordered comes first, and is marked', async () => {
  await find({ q: 'sertraline 50' });
  await givenSubmitted(server.north, [[small, 2]]);

  expect((await find({ q: 'sertraline 50' })).items[0]).toMatchObject({
    itemNumber: 'small',
    match: { timesBought: 1 },
  });
});

test('a bottle that was invoiced without an order counts as bought', async () => {
  await find({ q: 'sertraline 50' });
  await givenInvoice(server, [[small, 2]]);

  expect((await itemsFor({ q: 'sertraline 50' }))[0]).toBe('small');
});

test('a brand that the store buys comes before its generic', async () => {
  await givenSubmitted(server.north, [[products.brandStatin, 1]]);

  expect((await find({ q: 'atorvastatin 20' })).items[0].name).toBe(
    products.brandStatin.name,
  );
});

test("another store's orders change nothing", async () => {
  await givenSubmitted(server.north, [[small, 2]]);

  expect((await itemsFor({ q: 'sertraline 50' }, server.south))[0]).toBe(
    'large',
  );
});

test('a typed size comes first', async () => {
  expect((await itemsFor({ q: 'sertraline 50 30ct' }))[0]).toBe('small');
});

test('perName gives the best packages of each name', async () => {
  expect(await itemsFor({ q: 'sertraline', perName: 1 })).toEqual([
    'large',
    'stronger',
  ]);
});

test('name gives the packages of one name', async () => {
  expect(await itemsFor({ q: 'sertraline', name: stronger.name })).toEqual([
    'stronger',
  ]);
});

test('the next page goes on in the middle of a name', async () => {
  const { nextCursor } = await find({ q: 'sertraline', limit: 2 });

  expect(await itemsFor({ q: 'sertraline', cursor: nextCursor })).toEqual([
    'soldOut',
    'stronger',
  ]);
});

test('the purchases give the usual and the largest quantity', async () => {
  for (const qty of [2, 12, 2]) {
    await givenSubmitted(server.north, [[small, qty]]);
  }

  expect((await bodyOf(server.north.get('/purchases'))).items).toEqual([
    {
      productId: small.id,
      times: 3,
      usualQty: 2,
      largestQty: 12,
      onOrderQty: 16,
    },
  ]);
});
