import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../test/client';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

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

test('changing a price again changes the version that devices follow', async () => {
  const version = async () =>
    (await bodyOf(server.colleague.get('/sync'))).versions.retailPrices;
  await set('7.99');
  const before = await version();

  await set('8.99');

  expect(await version()).not.toBe(before);
});
