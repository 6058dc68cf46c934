import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../test/client';
import { products } from '../../test/products';
import { NORTH, setUpServer } from '../../test/server';
import { insertAll } from '../database.js';

const server = setUpServer();
const { id } = products.ibuprofen;

const set = (price, productId = id) =>
  server.north.patch('/retail-prices', { items: [{ productId, price }] });

const pricesFor = async client =>
  (await bodyOf(client.get('/retail-prices'))).items;

test('a colleague gets the price that was set last', async () => {
  await set('7.99');
  await set('8.5');

  expect(await pricesFor(server.colleague)).toEqual([
    { productId: id, price: '8.50' },
  ]);
});

test("another store doesn't get it", async () => {
  await bodyOf(set('7.99'));

  expect(await pricesFor(server.south)).toEqual([]);
});

test('null removes it', async () => {
  await bodyOf(set('7.99'));
  await set(null);

  expect(await pricesFor(server.north)).toEqual([]);
});

test.each(['0', '-1.00', '1.999', '100000', '1e3', '', 7.99])(
  'a price of %j is 400',
  async price => {
    expect((await set(price)).status).toBe(400);
  },
);

test('a product that is not in the catalog is refused', async () => {
  expect((await set('7.99', randomUUID())).body.code).toBe('unknown_product');
});

const version = async () =>
  (await bodyOf(server.colleague.get('/sync'))).versions.retailPrices;

test.each([
  ['changes', prices => prices.update({ price: '8.99' })],
  ['deletes', prices => prices.delete()],
])(
  'a price that the portal %s changes the version that devices follow',
  async (_how, write) => {
    await set('7.99');
    const before = await version();

    await write(server.db('retail_prices'));

    expect(await version()).not.toBe(before);
  },
);

test('changing a price again changes the version that devices follow', async () => {
  await set('7.99');
  const before = await version();

  await set('8.99');

  expect(await version()).not.toBe(before);
});

test('a store with 6,000 prices gets each once', async () => {
  const rows = Array.from({ length: 6000 }, (_, at) => ({
    id: randomUUID(),
    itemNumber: `R${at}`,
    name: 'ZINC',
  }));
  await insertAll(server.db, 'products', rows);
  await insertAll(
    server.db,
    'retail_prices',
    rows.map(row => ({ storeId: NORTH.id, productId: row.id, price: 1 })),
  );

  expect((await pricesFor(server.north)).map(item => item.productId)).toEqual(
    rows.map(row => row.id).sort(),
  );
});
