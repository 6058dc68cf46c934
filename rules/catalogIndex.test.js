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

describe('the jobs that it puts off', () => {
  const { atorvastatin } = products;

  test('leave nothing to do once they are run', () => {
    index.jobs().forEach(job => job());

    expect(index.jobs()).toEqual([]);
  });

  test('bring back no product when run after a scan has overtaken them', () => {
    const overtaken = index.jobs();
    index.setPage(0, []);
    index.match(atorvastatin.upc);

    overtaken.forEach(job => job());

    expect(index.match(atorvastatin.upc).products).toEqual([]);
  });

  test("give a scan a code's new product when only some have run", () => {
    const [first, second] = index.jobs();
    const successor = { ...products.lisinopril, upc: atorvastatin.upc };
    first();
    second();

    index.setPage(0, [successor]);

    expect(index.match(atorvastatin.upc).products).toEqual([successor]);
  });
});

test('an answer stays as it was when more packages of its name arrive', () => {
  const [group] = index.search('atorvastatin 20').groups;
  const before = [...group.products];

  index.setPage(1, [{ ...products.atorvastatin, id: 'another' }]);

  expect(group.products).toEqual(before);
});
