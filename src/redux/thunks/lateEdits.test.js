import { sortLateEdits } from './lateEdits';

/** How many more of each product a new draft would get, when `changes` miss an order of `lines`. */
const notOrdered = (lines, ...changes) => {
  const entries = changes.map(edits => ({
    kind: 'editOrder',
    payload: { edit: { lines: edits }, products: [] },
  }));
  return Object.fromEntries(
    sortLateEdits({ lines }, entries).notOrdered.map(line => [
      line.productId,
      line.wanted - line.ordered,
    ]),
  );
};

const SWAPPED = [{ productId: 'generic', qty: 10 }];
const SWAP = [
  { productId: 'brand', add: -10, seenQty: 10 },
  { productId: 'generic', add: 10, seenQty: 0 },
];

test('a swap that the colleague made too is not ordered again', () => {
  expect(notOrdered(SWAPPED, SWAP)).toEqual({});
});

test('a scan after such a swap is still to order', () => {
  expect(
    notOrdered(SWAPPED, SWAP, [{ productId: 'generic', add: 1, seenQty: 10 }]),
  ).toEqual({ generic: 1 });
});

test('a swap for a line that the colleague only removed is still to order', () => {
  expect(notOrdered([], SWAP)).toEqual({ generic: 10 });
});

test('lowering a line that the colleague swapped orders none of it', () => {
  expect(
    notOrdered(SWAPPED, [{ productId: 'brand', qty: 9, seenQty: 10 }]),
  ).toEqual({});
});
