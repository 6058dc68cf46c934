import {
  addScan,
  countedLine,
  countedQty,
  EMPTY_COUNT,
  needsChoice,
  receiveWhole,
  setDamaged,
  setReceived,
} from './toteCount.js';

const product = { id: 'p', serialized: false };

const scan = (count, lot = null) =>
  addScan(count, { product, scan: { lot, expiry: null }, qty: 1 });

test('a mistyped damage, once corrected, leaves the count as it was', () => {
  const mistyped = setDamaged(scan(scan(EMPTY_COUNT)), product, 11);

  expect(countedQty(setDamaged(mistyped, product, 1), 'p')).toBe(2);
});

test('no more are damaged than a lowered count holds', () => {
  const count = setReceived(setDamaged(EMPTY_COUNT, product, 3), product, 1);

  expect(countedLine(count, 'p').damagedQty).toBe(1);
});

test('a scan after the whole container was received is one of its packs', () => {
  const whole = receiveWhole(EMPTY_COUNT, {
    lines: [{ product, expectedQty: 3 }],
  });

  expect(countedQty(scan(whole, 'A'), 'p')).toBe(3);
});

test.each([
  ['A', false],
  ['B', true],
  [null, true],
])(
  'with lots A and %s counted, that a minus needs a choice is %s',
  (lot, isNeeded) => {
    const line = countedLine(scan(scan(EMPTY_COUNT, 'A'), lot), 'p');

    expect(needsChoice(line, 1)).toBe(isNeeded);
  },
);
