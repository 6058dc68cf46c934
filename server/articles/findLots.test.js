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
  [
    'Lot AM240680, Exp 05/31/2027, AM 240921, Exp 06/30/2027',
    ['AM240680', '240921', 'AM240921'],
  ],
  [
    'Lots 40301A, Exp. 3/2026; 40789 A, Exp. 9/2026',
    ['40301A', '40789', '40789A'],
  ],
  ['Lot #: 230774Hl, Exp 4/30/2026', ['230774Hl', '230774H1', '230774HI']],
  ['Lot 1201, Exp. 12/30/2024  Serial # 715122050894, 715122050895', ['1201']],
  [
    'Lot 2199821, Expires: 05/31/2027 Serial Numbers being Recalled: 1C74A686RPPG; AMRORNWHTWMW; 1W6A2M777N3V.',
    ['2199821'],
  ],
  ['Lot 7714, Exp 01/27; MYXDOW, Exp 02/27', ['7714', 'MYXDOW']],
  ['Lot, item: 4929, Exp 01/27', ['4929']],
  ['lot# T2201702A-exp. 02/28/2025', ['T2201702A']],
  ['Lot 09142017@8BUD 10/14/2017', ['09142017@8']],
  ['Lot No.449100', ['449100']],
  ['LOT308EXP03/28', ['308']],
  ['Lot 35‐118‐JT, Exp 01/27', ['35-118-JT']],
])('"%s" names exactly %j', (text, lotNumbers) => {
  expect(findLots(text)).toMatchObject({ lotNumbers, checkAllLots: false });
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
  'Lot #: 1332796 A, Exp 11/2020',
  'Lot # 21 P0322, Exp. 01/2023',
  'Lot 334 21, Exp: 30 Nov, 2025',
  'Lot #156110 A-P',
  '2 AE1549 Exp. 02/13',
  'Lot 58382EV*, Exp 1OCT 2017, *lot may be followed by 01 or 02',
  'Batch#: 11102107A2, Exp 4/9/202211232104A1, Exp 5/7/2022',
  'Lot #: 1626253/1746. Exp 10/18',
  'Rx # 29011, Exp 05/21/14',
])('"%s" means checking all lots', text => {
  expect(findLots(text).checkAllLots).toBe(true);
});

test('serials are not lots', () => {
  expect(findLots('Serial # 100000831961 100000820688')).toMatchObject({
    lotNumbers: [],
    checkAllLots: true,
  });
});

test.each([
  ['Lot A100, Exp 11/2019; A200, Exp 1/15/2020; A300, Exp 12/19', '2020-01-31'],
  ['Lot A100, Exp. 30-Sep-19', '2019-09-30'],
  ['Lot A100, Exp 2025 Feb', '2025-02-28'],
  ['Lot, expiry: A100, 10/2026; A200, 11/2026', '2026-11-30'],
  ['Lot A100, Exp 03/05/26', '2026-05-31'],
  ['Lot A100, Exp 27/03/05', '2027-05-31'],
])('the lots of "%s" have all expired by %s', (text, lastExpiry) => {
  expect(findLots(text).lastExpiry).toBe(lastExpiry);
});

test.each([
  'Lot A100',
  'Lot A100, Mfg 11/2019',
  'Lot A100, Exp 11/2019; Lot A200',
  'Lot A100, Exp 01/312027; Lot A200, Exp 06/30/2020',
  'Lot A100, Exp unknown; Lot A200, Exp 06/30/2020',
  'All lots with Exp 11/2019 and later',
])('"%s" does not say when its lots have all expired', text => {
  expect(findLots(text).lastExpiry).toBeNull();
});
