import { whyNotOrderable } from './orders.js';
import { readSchedule } from './schedules.js';

const refusalOf = deaSchedule =>
  whyNotOrderable({ name: 'ZINC', price: {}, deaSchedule });

test.each([
  [
    'CII',
    [
      'CII',
      'II',
      '2',
      'cii',
      'C-II',
      'C2',
      'c 2',
      'Schedule II',
      'Sch. 2',
      '2N',
      'C-IIN',
      ' II ',
    ],
  ],
  ['CIII', ['CIII', 'iii', '3', '3N', 'C-III', 'Schedule 3']],
  ['CIV', ['CIV', 'IV', '4', 'C-4']],
  ['CV', ['CV', 'v', '5', 'Schedule V']],
  [null, [null, '', ' ', '0', 'None']],
])('%s may be written as any of %j', (schedule, spellings) => {
  expect(new Set(spellings.map(readSchedule))).toEqual(new Set([schedule]));
});

test('Schedule II is refused in a copy that holds it as the portal wrote it', () => {
  expect(refusalOf('2').message).toMatch(/^ZINC is Schedule II\./);
});

test.each(['NARC', 'CI', '2/3', 'II-V', 'I I I', 'Sche', 'Y'])(
  'a product whose schedule is %s is refused, and is not called Schedule II',
  written => {
    expect(refusalOf(written).message).toBe(
      `ZINC is listed with the DEA schedule “${written}”, so it can't be ordered here. Ask the wholesaler.`,
    );
  },
);

test.each(['3', 'C-IV', 'v', '0'])(
  'a product whose schedule is %s can be ordered',
  written => {
    expect(refusalOf(written)).toBeNull();
  },
);
