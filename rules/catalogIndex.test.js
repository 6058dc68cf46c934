import { makeProduct, products } from '../test/products';
import { createCatalogIndex } from './catalogIndex.js';

const MORE_NAMES = [
  'WARFARIN 0.5 MG TABLET',
  'WARFARIN 2.5 MG TABLET',
  'WARFARIN 50 MG TABLET',
  'WARFARIN 5 MG TABLET',
  'LISINOPRIL-HCTZ 10-12.5 MG TAB',
  'METFORMIN HCL 1,000 MG TAB',
  'AMOXICILLIN 250 MG/5 ML SUSP',
  'LEVOTHYROXINE 50 MCG TABLET',
  'HYDROXYZINE 25 MG TABLET',
  'ESTRADIOL 0.1 MG PATCH (1/WK)',
  'PREDNISONE 1 MG TABLET',
  'PREDNISOLONE 5 MG TABLET',
];

let index;

beforeEach(() => {
  index = createCatalogIndex();
  index.setPage(0, Object.values(products));
  index.setPage(
    1,
    MORE_NAMES.map((name, at) => makeProduct(`M${at}`, name, null)),
  );
});

const namesFor = query =>
  index.search(query, 20).products.map(product => product.name);

test.each([
  ['atorv 20', 'ATORVASTATIN 20 MG TABLET'],
  ['lisinopril 10mg', 'LISINOPRIL 10 MG TABLET'],
  ['10 mg lisinopril', 'LISINOPRIL 10 MG TABLET'],
  ['lisinopril 10/12.5', 'LISINOPRIL-HCTZ 10-12.5 MG TAB'],
  ['metformin 1000 tablets', 'METFORMIN HCL 1,000 MG TAB'],
  ['amox 250/5', 'AMOXICILLIN 250 MG/5 ML SUSP'],
  ['warfarin .5', 'WARFARIN 0.5 MG TABLET'],
  ['statora', 'STATORA 20 MG TABLET'],
  ['atorvastatin calcium', 'STATORA 20 MG TABLET'],
  ['cardona', 'STATORA 20 MG TABLET'],
  ['00982200802', 'STATORA 20 MG TABLET'],
  ['0982-20', 'STATORA 20 MG TABLET'],
  ['0098220', 'STATORA 20 MG TABLET'],
  ['901170326', 'ATORVASTATIN 20 MG TABLET'],
  ['90117 326', 'ATORVASTATIN 20 MG TABLET'],
])('"%s" puts %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('5 is not 0.5, 2.5 or 50', () => {
  expect(namesFor('warfarin 5')).toEqual(['WARFARIN 5 MG TABLET']);
});

test('5 is not the 5 mL that a strength is given in', () => {
  expect(namesFor('amoxicillin 5')).toEqual([]);
});

test('1 is not how often a patch is changed', () => {
  expect(namesFor('estradiol 1')).toEqual([]);
});

test('mg is not mcg', () => {
  expect(namesFor('levothyroxine 50 mg')).toEqual([]);
});

test('strengths are listed from weak to strong', () => {
  expect(namesFor('warfarin').map(name => name.split(' ')[1])).toEqual([
    '0.5',
    '2.5',
    '5',
    '50',
  ]);
});

test('a misspelt name is corrected, and the correction is reported', () => {
  expect(index.search('lisinorpil 10', 1)).toEqual({
    products: [products.lisinopril],
    corrections: [{ typed: 'lisinorpil', meant: 'lisinopril' }],
  });
});

test('a real drug is never corrected into one that looks like it', () => {
  expect(namesFor('prednisone 5')).toEqual([]);
});

test('a page that is set again forgets what it held', () => {
  index.setPage(0, []);

  expect([
    ...namesFor('atorv'),
    ...namesFor(products.atorvastatin.upc),
    ...namesFor('90117'),
  ]).toEqual([]);
});
