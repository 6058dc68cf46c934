import { randomUUID } from 'node:crypto';
import differenceBy from 'lodash/differenceBy.js';
import times from 'lodash/times.js';
import { bodyOf } from '../../test/client';
import { givenProductChange } from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { insertAll } from '../database.js';
import { LARGE_TIER } from './manifests.js';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;
const onlyForGold = makeProduct('G1', 'ZINC', null, {
  rowNo: 900_000,
  unitPrice: null,
});

const setPrices = (product, prices) =>
  givenProductChange(server, product, { prices });

// South is in the gold tier.
const manifestOf = async (client, path = '/catalog?stock=false') =>
  (await bodyOf(client.get(path))).items;

const isOfPrices = ({ id }) => /^(costs|prices)/.test(id);

const statementsOf = async work => {
  const statements = [];
  const note = ({ sql }) => statements.push(sql);
  server.db.on('query', note);
  await work();
  server.db.off('query', note);
  return statements;
};

/** Those that find the price of every product in the catalog. */
const wholeReadingsIn = statements =>
  statements.filter(sql => /IS NOT NULL\s+GROUP BY pageNo/.test(sql));

const givenManyGoldPrices = async count => {
  const rows = times(count, at => ({
    id: randomUUID(),
    itemNumber: `M${at}`,
    name: 'IRON',
  }));
  await insertAll(server.db, 'products', rows);
  await insertAll(
    server.db,
    'prices',
    rows.map(({ id }) => ({ productId: id, tier: 'gold', unitPrice: 1 })),
  );
};

const CHANGES = [
  () => setPrices(atorvastatin, { gold: '4.20' }),
  () => setPrices(lisinopril, { standard: '9.00' }),
  () => setPrices(atorvastatin, { gold: null }),
  () => setPrices(onlyForGold, { gold: '1.00' }),
  () =>
    server
      .db('products')
      .where({ id: onlyForGold.id })
      .update({ rowNo: 800_000 }),
  () => setPrices(onlyForGold, { gold: null }),
];

describe.each([
  ['a few', 0],
  ['very many', LARGE_TIER],
])('for a tier with %s prices', (_size, count) => {
  beforeEach(async () => {
    await server.addProducts([onlyForGold]);
    await givenManyGoldPrices(count);
    await setPrices(atorvastatin, { gold: '4.10' });
  });

  test.each(['/catalog?stock=false', '/catalog'])(
    '%s follows each change of price, with the checksums that its pages have',
    async path => {
      let before = await manifestOf(server.south, path);
      for (const change of CHANGES) {
        await change();
        const after = await manifestOf(server.south, path);
        const changed = differenceBy(after, before, JSON.stringify);

        expect(after.filter(isOfPrices)).not.toEqual(before.filter(isOfPrices));
        expect(
          await Promise.all(
            changed.map(({ id }) => bodyOf(server.south.get(`/catalog/${id}`))),
          ),
        ).toMatchObject(changed);
        before = after;
      }
    },
  );

  test("neither another tier's price nor a standard one that it overrides changes the manifest", async () => {
    const before = await manifestOf(server.south);

    await setPrices(atorvastatin, { silver: '1.00', standard: '2.00' });

    expect(await manifestOf(server.south)).toEqual(before);
  });

  test("another tier's new price does not have the whole catalog read again", async () => {
    expect(
      wholeReadingsIn(await statementsOf(() => manifestOf(server.south))),
    ).not.toEqual([]);
    await setPrices(atorvastatin, { silver: '1.00' });

    expect(
      wholeReadingsIn(await statementsOf(() => manifestOf(server.south))),
    ).toEqual([]);
  });
});

test('a small tier never has the whole catalog read for it alone', async () => {
  await setPrices(atorvastatin, { gold: '4.10' });
  await manifestOf(server.north);

  expect(
    wholeReadingsIn(await statementsOf(() => manifestOf(server.south))),
  ).toEqual([]);
});

test('a page that was read during a passing price is not kept for the price before it', async () => {
  const [{ id, checksum }] = await manifestOf(server.north);
  const fetchPage = () =>
    bodyOf(server.north.get(`/catalog/${id}?checksum=${checksum}`));
  await setPrices(atorvastatin, { standard: '0.45' });
  await fetchPage();
  await setPrices(atorvastatin, { standard: atorvastatin.unitPrice });

  expect((await fetchPage()).checksum).toBe(checksum);
});
