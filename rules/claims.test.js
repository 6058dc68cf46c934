import { claimAmount, lossesOf, priceLosses } from './claims.js';

const lossesWith = line => lossesOf({ damagedQty: 0, units: [], ...line });

test('damage to an overage is not claimed', () => {
  expect(lossesWith({ expectedQty: 2, receivedQty: 3, damagedQty: 1 })).toEqual(
    [],
  );
});

test('the only pack is claimed once, though it is both expired and damaged', () => {
  expect(
    lossesWith({
      expectedQty: 1,
      receivedQty: 1,
      damagedQty: 1,
      units: [{ qty: 1, claimReason: 'expired' }],
    }),
  ).toMatchObject([{ reason: 'expired', qty: 1 }]);
});

test('three thirds of $20.00 are $20.00', () => {
  const thirds = priceLosses(Array(3).fill({ qty: 1 }), {
    expectedQty: 3,
    billed: '20.00',
  });

  expect(claimAmount(thirds)).toBe('20.00');
});

test('losses take no more money than their invoice has left', () => {
  const lines = priceLosses([{ qty: 1 }], {
    expectedQty: 1,
    billed: '10.00',
    unclaimed: { qty: 1, amount: '6.00' },
  });

  expect(claimAmount(lines)).toBe('6.00');
});
