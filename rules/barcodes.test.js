import { caseCode, makeProduct, products } from '../test/products';
import { createCatalogIndex } from './catalogIndex.js';

const { atorvastatin, brandStatin, lisinopril, blisters, bigVial, smallVials } =
  products;

const matchIn = (catalog, code) => {
  const index = createCatalogIndex();
  index.setPage(0, catalog);
  return index.match(code);
};

const match = code => matchIn(Object.values(products), code);

test.each([
  ['a UPC-A', atorvastatin.upc, atorvastatin],
  ['a UPC-A as 13 digits', `0${atorvastatin.upc}`, atorvastatin],
  ['a GTIN-14', `00${atorvastatin.upc}`, atorvastatin],
  ['a code with a symbology prefix', `]E00${atorvastatin.upc}`, atorvastatin],
  ['a code in white space', ` ${atorvastatin.upc}\r\n`, atorvastatin],
  ['an item number', '5000001', atorvastatin],
  ['a 4-4-2 NDC', '0982-2008-02', brandStatin],
  ['a 5-4-1 NDC padded to 5-4-2', '91560-0570-01', lisinopril],
  ['an 11-digit NDC', '90117032601', atorvastatin],
  ['a 10-digit NDC', '0982200802', brandStatin],
])('%s finds its product', (_what, code, product) => {
  expect(match(code).products).toEqual([product]);
});

test.each([
  [
    'a wrong check digit',
    `${atorvastatin.upc.slice(0, -1)}${(Number(atorvastatin.upc.at(-1)) + 1) % 10}`,
  ],
  ['the start of an item number', '500000'],
  ['a web address', 'https://example.com/menu'],
  ['nothing', ''],
])('%s finds no product', (_what, code) => {
  expect(match(code).products).toEqual([]);
});

test('a UPC-E is expanded', () => {
  const gum = makeProduct('1', 'GUM', null, { upc: '042100005264' });

  expect(matchIn([gum], '04252614').products).toEqual([gum]);
});

test('a UPC wins over an item number with the same digits', () => {
  const impostor = makeProduct(atorvastatin.upc, 'IMPOSTOR', null);

  expect(matchIn([impostor, atorvastatin], atorvastatin.upc).products).toEqual([
    atorvastatin,
  ]);
});

test('an NDC wins over an item number with the same digits', () => {
  const impostor = makeProduct('90117032601', 'IMPOSTOR', null);

  expect(matchIn([impostor, atorvastatin], '90117032601').products).toEqual([
    atorvastatin,
  ]);
});

test('ten digits find the drug printed with them, not another that they pad to', () => {
  const printed = makeProduct('1', 'HYDROXYZINE', '90702-010-01');
  const padded = makeProduct('2', 'METHYLPHENIDATE', '90702-100-01');

  expect(matchIn([printed, padded], '9070201001').products).toEqual([printed]);
});

test('where a catalog has only 11 digits, every padding that fits is offered', () => {
  const both = [
    makeProduct('1', 'HYDROXYZINE', '90702001001'),
    makeProduct('2', 'METHYLPHENIDATE', '90702010001'),
  ];

  expect(matchIn(both, '9070201001').products).toEqual(both);
});

test("a padding is ruled out by the product's own barcode", () => {
  const other = {
    ...makeProduct('2', 'METHYLPHENIDATE', '90702-100-01'),
    ndc: '90702010001',
  };

  expect(matchIn([other], '9070201001').products).toEqual([]);
});

test('a case code finds the product and says that it is a case', () => {
  expect(match(caseCode(lisinopril))).toMatchObject({
    products: [lisinopril],
    pack: 'case',
  });
});

test("a blister's code finds its carton and says that it is an inner pack", () => {
  expect(match('90117-272-11')).toMatchObject({
    products: [blisters],
    pack: 'inner',
  });
});

test('an inner NDC that several cartons share is a choice', () => {
  expect(match('90117-400-99').products).toEqual([bigVial, smallVials]);
});

test("a product's own code wins over another's inner one", () => {
  const single = makeProduct('1', 'RISPERIDONE BLISTER', '90117-272-11');

  expect(matchIn([blisters, single], '90117-272-11').products).toEqual([
    single,
  ]);
});
