import { products } from '../test/products';
import { asReadWhole } from './barcodes';
import { readGs1 } from './gs1.js';

const gtin = `00${products.lisinopril.upc}`;

test.each([
  ['in the usual order', `01${gtin}21X9\x1d1728053110AB17`],
  ['after a leading separator', `\x1d01${gtin}1728053110AB17\x1d21X9`],
  ['with the lot first', `10AB17\x1d1728053101${gtin}21X9`],
  ['with ~ for the separator', `~01${gtin}21X9~1728053110AB17`],
  ['with | for the separator', `01${gtin}10AB17|21X9|17280531`],
  [
    'with the separator dropped before the expiry',
    `01${gtin}21X91728053110AB17`,
  ],
  [
    'with the separator dropped after a leading lot',
    `10AB171728053101${gtin}21X9`,
  ],
  ...['717123', '240A1', '91XY'].map(other => [
    `around the field ${other}`,
    `01${gtin}10AB17\x1d${other}\x1d1728053121X9`,
  ]),
  ['in brackets', `(01)${gtin}(21)X9(17)280531(10)AB17`],
  [
    'in a Digital Link',
    `https://id.example.com/01/${gtin}/10/AB17/21/X9?17=280531`,
  ],
])('fields are read %s', (_how, code) => {
  expect(readGs1(code)).toMatchObject({
    gtin,
    lot: 'AB17',
    serial: 'X9',
    expiry: '2028-05-31',
  });
});

describe.each([
  ['a serial', '21X9'],
  ['a count', '3024'],
  ['a field that we do not know', '717123'],
  ["a maker's own field", '91XY'],
])('when the separator may have been dropped before %s', (_name, rest) => {
  const code = `01${gtin}1728053110AB45${rest}`;

  test('no lot is sure', () => {
    expect(readGs1(code)).toMatchObject({
      gtin,
      lot: null,
      expiry: '2028-05-31',
    });
  });

  test('both lots are readings', () => {
    expect(readGs1(code).readings.map(({ lot }) => lot)).toEqual([
      `AB45${rest}`,
      'AB45',
    ]);
  });

  test('a reader that keeps separators is believed', () => {
    expect(readGs1(asReadWhole(code)).lot).toBe(`AB45${rest}`);
  });
});

test('a lot that ends in an expiry field is also read as the two, whoever read it', () => {
  expect(
    readGs1(asReadWhole(`01${gtin}10A214517200131`)).readings,
  ).toContainEqual({ lot: 'A2145', serial: null, expiry: '2020-01-31' });
});

test('a lot too long to be one is not believed, whoever read it', () => {
  expect(
    readGs1(asReadWhole(`01${gtin}10AB451728053121100000123456`)).lot,
  ).toBe('AB45');
});

test('a code that cannot be read to its end says so', () => {
  expect(readGs1(`01${gtin}1728053142284010AB17`)).toMatchObject({
    gtin,
    lot: null,
    expiry: '2028-05-31',
    isPartlyRead: true,
  });
});

test('a lone last lot needs no separator', () => {
  expect(readGs1(`01${gtin}1728053110AB17`).lot).toBe('AB17');
});

test("day 00 is the month's last", () => {
  expect(readGs1(`01${gtin}17280200`).expiry).toBe('2028-02-29');
});

test.each(['281301', '280231'])(
  'the impossible date %s gives no expiry',
  date => {
    expect(readGs1(`01${gtin}17${date}`).expiry).toBeNull();
  },
);

test('a plain UPC that starts with 30 is not read as a count', () => {
  expect(readGs1(products.brandStatin.upc).count).toBeNull();
});
