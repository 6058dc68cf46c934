import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { multiply, sum } from './money.js';
import { containerOf, doubtfulDamage, receiptsOf } from './receipts.js';
import { addScan, countedQty, EMPTY_COUNT, setDamaged } from './toteCount.js';

const product = { id: 'p', serialized: false };
const CHECKS = { openRecalls: [], openClaims: [], today: '2027-01-07' };

const story = fc.record({
  expectedQtys: fc.array(fc.nat(4), { minLength: 2, maxLength: 3 }),
  expiries: fc.array(fc.constantFrom(null, '2020-01-31', '2035-01-31')),
  damagedQty: fc.nat(4),
});

const countOf = ({ expiries, damagedQty }) =>
  expiries.reduce(
    (count, expiry) =>
      addScan(count, { product, scan: { lot: null, expiry }, qty: 1 }),
    setDamaged(EMPTY_COUNT, product, damagedQty),
  );

const receive = (count, expectedQtys) =>
  receiptsOf(
    count,
    containerOf(
      expectedQtys.map(expectedQty => ({
        lines: [
          {
            productId: 'p',
            product,
            expectedQty,
            billed: multiply('4.50', expectedQty),
          },
        ],
      })),
    ),
    CHECKS,
  );

const always = check =>
  fc.assert(fc.property(story, check), { seed: 1, numRuns: 2000 });

describe('the receipts of invoices that share a container', () => {
  test('hold every pack, lot and damage once', () => {
    always(({ expectedQtys, ...steps }) => {
      const count = countOf(steps);

      const lines = receive(count, expectedQtys).flatMap(tote => tote.lines);

      expect([
        sumBy(lines, 'receivedQty'),
        sumBy(lines, line => sumBy(line.units, 'qty')),
        sumBy(lines, line => Math.min(line.damagedQty, line.receivedQty)),
      ]).toEqual([
        countedQty(count, 'p'),
        steps.expiries.filter(Boolean).length,
        steps.damagedQty,
      ]);
    });
  });

  test('claim what one invoice for it all would', () => {
    const claimed = totes => sum(totes.map(tote => tote.claim?.amount ?? 0));

    always(({ expectedQtys, ...steps }) => {
      const count = countOf(steps);

      expect(claimed(receive(count, expectedQtys))).toBe(
        claimed(receive(count, [sumBy(expectedQtys)])),
      );
    });
  });
});

test('when every pack is damaged, nobody is asked which', () => {
  const count = countOf({ expiries: ['2020-01-31'], damagedQty: 2 });

  expect(doubtfulDamage(count, receive(count, [2]))).toEqual([]);
});
