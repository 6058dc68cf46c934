import { products } from '../test/products';
import { readGs1 } from './gs1.js';

const gtin = `00${products.lisinopril.upc}`;

test.each([
  ['in the usual order', `01${gtin}21X9\x1d1728053110AB17`],
  ['after a leading separator', `\x1d01${gtin}1728053110AB17\x1d21X9`],
  ['with the lot first', `10AB17\x1d1728053101${gtin}21X9`],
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

test.each([
  ['dropped', `01${gtin}21123451728053110AB17`],
  ['dropped between lot and serial', `01${gtin}1728053110AB1721X9`],
  ['dropped before a count', `01${gtin}1728053110AB4563024`],
  ['dropped after a leading lot', `10AB171728053101${gtin}21X9`],
  ['typed as another character', `~01${gtin}21X9~1728053110AB17`],
])('with the separator %s, the product is read and no lot is', (_how, code) => {
  expect(readGs1(code)).toMatchObject({ gtin, lot: null, serial: null });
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
