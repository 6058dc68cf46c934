import { execFileSync } from 'node:child_process';
import { expiryFlag, totesMeant, totesWithLabel } from './receiving.js';

test.each([
  ['2027-01-06', 'expired'],
  ['2027-01-07', 'short_dated'],
  ['2027-07-07', 'short_dated'],
  ['2027-07-08', null],
])('on January 7, 2027, an expiry of %s is %s', (expiry, flag) => {
  expect(expiryFlag('2027-01-07', expiry)).toBe(flag);
});

test.each(['America/Chicago', 'Pacific/Guam'])(
  'a scanned expiry of May 31 shows as May 31 on a tablet in %s',
  TZ => {
    const script = `
    import { formatDate } from '@amberline/rules/calendar';
    import { readGs1 } from '@amberline/rules/gs1';
    console.log(formatDate(readGs1('010031014705701117270531').expiry));`;

    expect(
      execFileSync(process.execPath, ['--input-type=module', '-e', script], {
        env: { TZ },
        encoding: 'utf8',
      }),
    ).toBe('May 31, 2027\n');
  },
);

test('a GS1 shipping label finds the tote with its 18 digits', () => {
  const tote = { barcode: '123456789012345675' };

  expect(totesWithLabel([tote], ']C100123456789012345675')).toEqual([tote]);
});

test("a reused label means today's tote, not one that nobody scanned weeks ago", () => {
  const old = { id: 'a', status: 'expected', invoiceDate: '2026-12-01' };
  const todays = { id: 'b', status: 'received', invoiceDate: '2027-01-07' };

  expect(totesMeant([old, todays], '2027-01-07')).toEqual([todays]);
});
