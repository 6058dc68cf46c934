import { readFileSync } from 'node:fs';
import { matchAmong } from '@amberline/rules/barcodes';
import maxBy from 'lodash/maxBy';
import { ready } from 'zpl-renderer-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { products } from '../../test/products';
import { layOutLabel } from './labelLayout';
import { toZpl } from './zpl';

const { atorvastatin } = products;
const SMALL = { labelSize: '2x1', dpi: 203 };

// The renderer's runtime keeps setting timers, and can't be stopped. Real ones would outlive this file.
jest.useFakeTimers();

// Left to itself, zxing-wasm would download this.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

const fieldsOf = zpl =>
  [...zpl.matchAll(/\^FD(.*?)\^FS/g)].map(([, text]) =>
    decodeURIComponent(text.replace(/%/g, '%25').replace(/_/g, '%')),
  );

const textsFor = (fields, prices) =>
  fieldsOf(
    toZpl(layOutLabel({ ...atorvastatin, ...fields }, { ...SMALL, prices })),
  );

const BOTH_PRICES = { retail: '12.99', cost: '4.50' };

test.each([
  ['2x1', 203, {}, 8],
  ['2x1', 300, {}, 12],
  ['2.25x1.25', 203, {}, 8],
  ['2.25x1.25', 300, {}, 12],
  ['2x1', 203, BOTH_PRICES, 8],
  ['2.25x1.25', 300, BOTH_PRICES, 12],
])(
  'a %s label at %i dpi with the prices %j, drawn by another renderer, scans back to its product',
  async (labelSize, dpi, prices, dotsPerMm) => {
    const label = layOutLabel(atorvastatin, { labelSize, dpi, prices });
    const { api } = await ready;
    const picture = await api.zplToBase64Async(
      toZpl(label),
      label.width / dotsPerMm,
      label.height / dotsPerMm,
      dotsPerMm,
    );

    const [{ text }] = await readBarcodes(
      Uint8Array.from(Buffer.from(picture, 'base64')),
      { textMode: 'Plain' },
    );

    expect(matchAmong(text, Object.values(products)).products).toEqual([
      atorvastatin,
    ]);
  },
);

test('a label has the name, size, manufacturer, NDC and item number', () => {
  expect(textsFor().join(' ')).toBe(
    'ATORVASTATIN 20 MG TABLET 100 EA, Alder Generics NDC 90117-326-01 Item 5000001 5000001',
  );
});

test('the retail price is in the largest type on the label', () => {
  const { texts } = layOutLabel(atorvastatin, {
    ...SMALL,
    prices: BOTH_PRICES,
  });

  expect(maxBy(texts, 'height').text).toBe('$12.99');
});

test('long prices are printed whole', () => {
  expect(textsFor({}, { retail: '99999.99', cost: '1234567.89' })).toEqual(
    expect.arrayContaining(['$99,999.99', 'Cost $1,234,567.89']),
  );
});

describe('a name full of ZPL', () => {
  const name = 'Crème 1% ^XZ ~ 5\\10_A';

  test('makes one label', () => {
    expect(
      toZpl(layOutLabel({ ...atorvastatin, name }, SMALL)).match(/\^XZ|~/g),
    ).toEqual(['^XZ']);
  });

  test('is printed as it is written', () => {
    expect(textsFor({ name }).join(' ')).toContain(name);
  });
});

test('a name too long for any type size keeps its start and its strength', () => {
  const name = `ACETAMINOPHEN ${'DEXTROMETHORPHAN HYDROBROMIDE '.repeat(8)}325 MG TABLET`;

  expect(textsFor({ name }).join(' ')).toMatch(
    /^ACETAMINOPHEN .* \.\.\. .*325 MG TABLET/,
  );
});

test('a long hyphenated name is printed whole', () => {
  const name = 'BUTALBITAL-ACETAMINOPHEN-CAFFEINE-CODEINE 50-325-40-30 MG CP';

  expect(textsFor({ name }).join('').replace(/ /g, '')).toContain(
    name.replace(/ /g, ''),
  );
});
