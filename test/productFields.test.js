// A product's fields are listed in several places, and one that is missed in any would go stale on devices.
import { unpackProducts } from '@amberline/rules/catalogPages';
import without from 'lodash/without';
import { COLUMNS } from '../server/catalog/catalogColumns';
import { listPages, loadPage } from '../server/catalog/pages';
import { PRODUCT_FIELDS, toProduct } from '../server/catalog/products';
import { productSchema } from '../src/api/products';
import { bodyOf } from './client';
import { products } from './products';
import { setUpServer } from './server';

const server = setUpServer();
const { id } = products.atorvastatin;

const FIELDS = without(PRODUCT_FIELDS, 'id').sort();

const NOT_OF_THE_PRODUCT = [
  'id',
  'rowNo',
  'checksum',
  'price',
  'unitPrice',
  'qtyAvailable',
];

const row = () => server.db('products').where({ id });

test.each([
  ['the table', () => server.db('products').columnInfo()],
  ["the API's product", () => toProduct({})],
  ['a catalog file', () => COLUMNS],
  ["the app's schema", () => productSchema.shape],
])('%s has every field of a product', async (_place, load) => {
  expect(
    without(Object.keys(await load()), ...NOT_OF_THE_PRODUCT).sort(),
  ).toEqual(FIELDS);
});

test('a change to any field changes the checksum', async () => {
  const unnoticed = [];

  for (const field of FIELDS) {
    const [before] = await row().pluck('checksum');
    await row().update({ [field]: 7 });
    if ((await row().pluck('checksum')).includes(before)) {
      unnoticed.push(field);
    }
  }

  expect(unnoticed).toEqual([]);
});

test("a device's page holds the product that the API answers", async () => {
  await row().update(Object.fromEntries(FIELDS.map(field => [field, 7])));
  const { price, ...product } = await bodyOf(
    server.north.get(`/products/${id}`),
  );

  const [{ pageNo }] = await listPages(server.db, 'products');

  expect(
    unpackProducts(await loadPage(server.db, `products-${pageNo}`)),
  ).toContainEqual(expect.objectContaining(product));
});
