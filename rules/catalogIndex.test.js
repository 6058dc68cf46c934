import { products } from '../test/products';
import { namesOf } from '../test/searching';
import { createCatalogIndex } from './catalogIndex.js';

let index;

beforeEach(() => {
  index = createCatalogIndex();
  index.setPage(0, Object.values(products));
});

const namesFor = query => namesOf(index.search(query).groups);

test.each([
  ['atorv 20', 'ATORVASTATIN 20 MG TABLET'],
  ['statora', 'STATORA 20 MG TABLET'],
  ['cardona', 'STATORA 20 MG TABLET'],
  ['atorvastatin cardona', 'STATORA 20 MG TABLET'],
  ['00982200802', 'STATORA 20 MG TABLET'],
  ['NDC 0982-2008-02', 'STATORA 20 MG TABLET'],
  ['0982-20', 'STATORA 20 MG TABLET'],
  ['0098220', 'STATORA 20 MG TABLET'],
  ['901170326', 'ATORVASTATIN 20 MG TABLET'],
  ['90117 326', 'ATORVASTATIN 20 MG TABLET'],
])('"%s" puts %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('a page that is set again forgets what it held', () => {
  index.setPage(0, []);

  expect([
    ...namesFor('atorv'),
    ...namesFor(products.atorvastatin.upc),
    ...namesFor('90117'),
  ]).toEqual([]);
});
