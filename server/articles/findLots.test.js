import { findLots } from './findLots.js';

test.each([
  ['Lot #: 1276119, Exp 1/31/2029.', ['1276119']],
  [
    'Lots: a) AR24D01, Exp.: 04/30/26; b) AR24G01 and AR24G02, Exp. Date Mar 2027',
    ['AR24D01', 'AR24G01', 'AR24G02'],
  ],
  ['180886, Nov-19; 181123, Sep-2019', ['180886', '181123']],
  ['Batch 52-045-EV, Date of Expiry: April 30, 2030', ['52-045-EV']],
  ['[90-count bottle] Lot 4O49C013, exp 20190930', ['4O49C013']],
  ['Lot, expiry: 102524, 10/2026', ['102524']],
  ['Lot 20250131 BUD 2025-03-01', ['20250131']],
  ['NDC 69020-208-28, UPC 857181005092, Item# 370282, Lot: 2294', ['2294']],
  ['Lot CZPKB, Exp 01/27; CZPKD, Exp 02/27', ['CZPKB', 'CZPKD']],
  ['Lot: 3A001/3A001A', ['3A001', '3A001A']],
])('"%s" names exactly %j', (text, lotNumbers) => {
  expect(findLots(text)).toEqual({ lotNumbers, checkAllLots: false });
});

test.each([
  '',
  'All lots within expiry, including 4471',
  'Lots 4400 through 4419',
  'Lots 4400-4419',
  'Lot numbers beginning with 24B',
  'Lot #: 2024/10/11, A77, Exp. Date 10/10/2027',
  'SKUs: 917531; 900854',
  'Lot 7302 01 039',
])('"%s" means checking all lots', text => {
  expect(findLots(text).checkAllLots).toBe(true);
});
