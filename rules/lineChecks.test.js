import { checksOf } from './lineChecks.js';

const labelsOf = (line, facts) =>
  checksOf(
    {
      product: { id: 'pen', price: { qtyAvailable: 100 } },
      qty: 1,
      status: 'in_stock',
      unitPrice: '995.67',
      addedPrice: '995.67',
      ...line,
    },
    { recalledIds: new Set(), otherLines: new Map(), ...facts },
  ).map(check => check.label);

const bought = {
  purchases: new Map([['pen', { usualQty: 1, largestQty: 3 }]]),
};
const neverBought = { purchases: new Map() };

test('an ordinary line has nothing to check', () => {
  expect(labelsOf({}, bought)).toEqual([]);
});

test.each([
  [8, []],
  [9, ['You usually buy 1 to 3']],
])('%i of what the store buys up to 3 of gives %j', (qty, labels) => {
  expect(labelsOf({ qty }, bought)).toEqual(labels);
});

test('many of a dear product that the store has not bought are to check', () => {
  expect(labelsOf({ qty: 30 }, neverBought)).toEqual([
    'Large for a first order',
  ]);
});

test('many of a cheap one are not', () => {
  expect(labelsOf({ qty: 30, unitPrice: '2.00' }, neverBought)).toEqual([]);
});

test('nothing is called a first order while the purchases are unknown', () => {
  expect(labelsOf({ qty: 30 })).toEqual([]);
});

test('the most pressing check comes first', () => {
  expect(labelsOf({ qty: 101, addedPrice: '900.00' })).toEqual([
    'Only 100 in stock',
    'Up from $900.00',
  ]);
});
