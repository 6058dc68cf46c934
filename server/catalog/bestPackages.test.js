import { bodyOf } from '../../test/client';
import { givenPromotion, givenSubmitted } from '../../test/given';
import { makeProduct } from '../../test/products';
import { NORTH, setUpServer } from '../../test/server';
import { FEW_PACKAGES } from './bestPackages.js';

const server = setUpServer();

const bottle = (itemNumber, unitPrice) =>
  makeProduct(itemNumber, 'SERTRALINE 50 MG TABLET', null, { unitPrice });
const bottles = Array.from({ length: FEW_PACKAGES + 1 }, (_, at) =>
  bottle(`S${at}`, `${10 + at}.00`),
);
const [cheapest, second] = bottles;
const dearest = bottles.at(-1);

beforeEach(async () => {
  await server.addProducts(bottles);
  await server.priceGuide.refresh();
});

const best = async () =>
  (await bodyOf(server.north.get('/products?q=sertraline&perName=1'))).items[0];

const rowsIn = (table, product) =>
  server.db(table).where({ productId: product.id });

test('a name with many packages leads with its cheapest, and counts them all', async () => {
  expect(await best()).toMatchObject({
    id: cheapest.id,
    match: { packageCount: bottles.length },
  });
});

test('its other packages are not read', async () => {
  const values = [];
  const note = ({ bindings = [] }) => values.push(...bindings.flat());
  server.db.on('query', note);
  await best();
  server.db.off('query', note);

  expect(bottles.filter(({ id }) => values.includes(id))).toEqual([cheapest]);
});

test('the stock that is shown is live', async () => {
  await rowsIn('stock', cheapest).update({ qtyAvailable: 77 });

  expect((await best()).price.qtyAvailable).toBe(77);
});

test('a package that has just sold out gives way at once', async () => {
  await rowsIn('stock', cheapest).update({ qtyAvailable: 0 });

  expect((await best()).id).toBe(second.id);
});

test('a package whose price has just risen gives way at once', async () => {
  await rowsIn('prices', cheapest).update({ unitPrice: '99.00' });

  expect((await best()).id).toBe(second.id);
});

test('a package that has just lost its price gives way at once', async () => {
  await rowsIn('prices', cheapest).delete();

  expect((await best()).id).toBe(second.id);
});

test('a price cut leads after the next reading', async () => {
  await rowsIn('prices', dearest).update({ unitPrice: '1.00' });
  await server.priceGuide.refresh();

  expect((await best()).id).toBe(dearest.id);
});

test('a promotion leads after the next reading', async () => {
  await givenPromotion(server, dearest, '1.00');
  await server.priceGuide.refresh();

  expect((await best()).id).toBe(dearest.id);
});

test("a price in the store's own tier leads at once", async () => {
  await server
    .db('stores')
    .where({ id: NORTH.id })
    .update({ priceTier: 'own' });
  await server
    .db('prices')
    .insert({ productId: dearest.id, tier: 'own', unitPrice: '1.00' });

  expect((await best()).id).toBe(dearest.id);
});

test('a product that is newer than the reading can lead', async () => {
  await server.addProducts([bottle('new', '1.00')]);

  expect((await best()).itemNumber).toBe('new');
});

test('what the store buys leads, whatever it costs', async () => {
  await givenSubmitted(server.north, [[dearest, 1]]);

  expect((await best()).id).toBe(dearest.id);
});
