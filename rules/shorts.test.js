import { makeProduct } from '../test/products';
import { reorderFor } from './shorts';

const bottleOf = (units, qtyAvailable, fields) => ({
  ...makeProduct(String(units), 'LISINOPRIL 10 MG TABLET', null, {
    size: `${units} EA`,
    units,
    equivalenceGroup: 'LISI',
    ...fields,
  }),
  price: {
    unitPrice: '5.00',
    qtyAvailable,
    status: qtyAvailable > 0 ? 'in_stock' : 'out',
  },
});

const offerForOneHundred = (equivalent, recalledIds = []) =>
  reorderFor(
    '2027-03-01',
    { product: bottleOf(100, 0), qty: 1 },
    [equivalent],
    new Set(recalledIds),
  );

test('four bottles of 30 make up for one of 100', () => {
  expect(offerForOneHundred(bottleOf(30, 50))).toMatchObject({
    qty: 4,
    isOtherSize: true,
  });
});

test.each([
  ['ten times as large', bottleOf(1000, 50)],
  ['that there are too few of', bottleOf(30, 3)],
  ['in blisters', bottleOf(50, 50, { packQty: 50 })],
])('another size %s is not offered', (_which, equivalent) => {
  expect(offerForOneHundred(equivalent)).toBeNull();
});

test('another size under recall is not offered', () => {
  const recalled = bottleOf(30, 50);

  expect(offerForOneHundred(recalled, [recalled.id])).toBeNull();
});
