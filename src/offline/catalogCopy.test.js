import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { bodyOf } from '../../test/client';
import { dateIn, givenProductChange, givenPromotion } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { cutShort, keyMatching } from '../../test/storage';
import { travelTo } from '../../test/time';

const server = setUpServer();
const { atorvastatin } = products;
const farAway = makeProduct('5000900', 'ZINC 50 MG TABLET', '90117-900-01', {
  rowNo: 1_000_000,
});

let device;
const catalog = () => device.workspace.catalog;
const pagesFetched = () =>
  device.link.requests.filter(request => request.startsWith('GET /catalog/'));

beforeEach(async () => {
  await server.addProducts([farAway]);
  device = await startHeadless(server);
});

test("the device's search gives the server's results", async () => {
  await catalog().sync();

  const { items } = await bodyOf(server.north.get('/products?q=tablet'));

  expect(
    catalog()
      .search('tablet', { limit: 30 })
      .items.map(({ id }) => id),
  ).toEqual(items.map(({ id }) => id));
});

test("the copy has the store's own prices", async () => {
  await server
    .db('prices')
    .insert({ productId: atorvastatin.id, tier: 'gold', unitPrice: '4.00' });
  device = await startHeadless(server, 'south');

  await catalog().sync();

  expect(catalog().withIds([atorvastatin.id])[0].price.unitPrice).toBe('4.00');
});

test('a download that is cut off resumes without fetching a page twice', async () => {
  device.link.once(/catalog\/products/, 500);
  await Promise.allSettled([catalog().sync()]);
  const [failed] = pagesFetched().slice(-1);
  await device.restart();

  await catalog().sync();

  expect(
    pagesFetched().filter((page, at, all) => all.indexOf(page) !== at),
  ).toEqual([failed]);
});

describe('once downloaded', () => {
  beforeEach(async () => {
    await catalog().sync();
    device.link.requests.length = 0;
  });

  test('a price changed by the portal costs one page of prices', async () => {
    await server
      .db('prices')
      .where({ productId: farAway.id })
      .update({ unitPrice: '7.77' });

    await catalog().sync();

    expect(pagesFetched()).toEqual([
      expect.stringContaining('/catalog/costs-2000'),
    ]);
    expect(catalog().withIds([farAway.id])[0].price.unitPrice).toBe('7.77');
  });

  test('a product whose price the wholesaler removes is no longer offered', async () => {
    await givenProductChange(server, farAway, { prices: { standard: null } });

    await catalog().sync();

    expect(catalog().withIds([farAway.id])).toEqual([]);
  });

  test('a product renamed by the portal is found by its new name', async () => {
    await server
      .db('products')
      .where({ id: farAway.id })
      .update({ name: 'COPPER 2 MG TABLET' });

    await catalog().sync();

    expect(catalog().search('copper', { limit: 5 }).items).toHaveLength(1);
  });

  test('a product deleted by the portal is gone', async () => {
    await server.db('products').where({ id: farAway.id }).delete();

    await catalog().sync();

    expect(catalog().withCode(farAway.upc)).toEqual([]);
  });

  test('when the best promotion ends offline, the next best takes over', async () => {
    await givenPromotion(server, atorvastatin, '3.00', { endsAt: dateIn(1) });
    await givenPromotion(server, atorvastatin, '4.00', { endsAt: dateIn(9) });
    await catalog().sync();

    travelTo(addDays(Date.now(), 4));

    expect(catalog().withIds([atorvastatin.id])[0].price.promoPrice).toBe(
      '4.00',
    );
  });
});

describe('when stock moves', () => {
  const stockOnDevice = () =>
    catalog().withIds([atorvastatin.id])[0].price.qtyAvailable;

  beforeEach(async () => {
    await catalog().sync();
    device.link.requests.length = 0;
    await givenProductChange(server, atorvastatin, { qtyAvailable: 5 });
  });

  test('nothing is fetched for it at first', async () => {
    await catalog().sync();

    expect(device.link.requests).toEqual(['GET /catalog?stock=false']);
  });

  test('the copy has it within two hours', async () => {
    travelTo(addHours(Date.now(), 2.01));

    await catalog().sync();

    expect(stockOnDevice()).toBe(5);
  });
});

describe.each([
  [
    'a page is missing',
    storage => storage.texts.delete(keyMatching(storage, /products-2000/)),
  ],
  ['a page is cut short', storage => cutShort(storage, /costs-2000/)],
  ['the stock is cut short', storage => cutShort(storage, /stock/)],
  ['its state is cut short', storage => cutShort(storage, /state/)],
])('when %s', (_name, damage) => {
  beforeEach(async () => {
    await catalog().sync();
    damage(device.services.storage);
    device.services.reportError = () => {};
    await device.restart();
    await catalog().load();
  });

  test('the copy does not call itself complete', () => {
    expect(catalog().isComplete()).toBe(false);
  });

  test('the next sync mends it', async () => {
    await catalog().sync();

    expect(catalog().withCode(farAway.upc)).toHaveLength(1);
  });
});
