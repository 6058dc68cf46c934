// Seeded property tests: whatever a scanner, a spreadsheet or FDA sends, no parser crashes.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import fc from 'fast-check';
import { products } from '../test/products';
import { setUpServer } from '../test/server';
import { findLots } from './articles/findLots.js';
import { findNdcs } from './articles/findNdcs.js';

const server = setUpServer();
const { atorvastatin } = products;
const RUNS = { seed: 1, numRuns: Number(process.env.SEEDS ?? 300) };

const index = createCatalogIndex();
index.setPage(0, Object.values(products));

const jumbleOf = (...pieces) =>
  fc
    .array(
      fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom(...pieces) },
        fc.string({ unit: 'binary', maxLength: 4 }),
      ),
      { maxLength: 25 },
    )
    .map(parts => parts.join(''));

const codes = jumbleOf(
  '01',
  `00${atorvastatin.upc}`,
  '17',
  '280531',
  '10',
  '21',
  '30',
  '\x1d',
  '(',
  ')',
  ']d2',
  'https://x/01/',
  '%',
  '-',
  ' ',
  'tab',
  '5',
);

test('any code gives a list of products', () => {
  fc.assert(
    fc.property(codes, code =>
      expect(index.match(code).products).toBeInstanceOf(Array),
    ),
    RUNS,
  );
});

test('any search gives a list of products', () => {
  fc.assert(
    fc.property(codes, query =>
      expect(index.search(query).groups).toBeInstanceOf(Array),
    ),
    RUNS,
  );
});

test('a UPC with any one digit changed finds nothing', () => {
  const misread = fc
    .tuple(fc.nat(11), fc.integer({ min: 1, max: 9 }))
    .map(([at, by]) =>
      atorvastatin.upc.replace(/./g, (digit, place) =>
        place === at ? (Number(digit) + by) % 10 : digit,
      ),
    );

  fc.assert(
    fc.property(misread, code =>
      expect(index.match(code).products).toEqual([]),
    ),
    RUNS,
  );
});

const recallTexts = jumbleOf(
  'Lot',
  ' #',
  ': ',
  'AB17',
  ', ',
  'Exp ',
  '05/2028',
  'NDC ',
  '90117-326-01',
  atorvastatin.upc,
  ' - ',
  '/',
  'May',
  ' ',
);

test('any recall text names a lot or says to check them all', () => {
  fc.assert(
    fc.property(recallTexts.map(findLots), ({ lotNumbers, checkAllLots }) =>
      expect(lotNumbers.length > 0 || checkAllLots).toBe(true),
    ),
    RUNS,
  );
});

test('whatever is taken for an NDC has the shape of one', () => {
  fc.assert(
    fc.property(recallTexts.map(findNdcs), ndcs =>
      expect(ndcs.filter(ndc => !/^[\d-]{10,13}$/.test(ndc))).toEqual([]),
    ),
    RUNS,
  );
});

test('any order file is read or refused, and never a 500', async () => {
  const texts = jumbleOf(
    'NDC',
    'Qty',
    'Item',
    ',',
    ',',
    ';',
    '\t',
    '\n',
    '\n',
    '"',
    '90117032601',
    '5000001',
    '3',
    '5.01E+10',
  );
  const binaries = fc
    .tuple(fc.constantFrom('', '504b0304', '1f8b08', 'fffe'), fc.uint8Array())
    .map(([start, rest]) => Buffer.concat([Buffer.from(start, 'hex'), rest]));

  await fc.assert(
    fc.asyncProperty(fc.oneof(texts, texts, binaries), async content => {
      const form = new FormData();
      form.append('file', new Blob([content]), 'order');
      expect(
        (await server.north.post('/orders/upload', form)).status,
      ).toBeLessThan(500);
    }),
    RUNS,
  );
});
