import { labelChanges } from './labels';

const product = { name: 'ASPIRIN' };

test.each([
  [[{ product, copies: 5 }], '5 labels for ASPIRIN'],
  [[{ product, add: 1 }], 'Add 1 label for ASPIRIN'],
  [[{ product, add: -3 }], 'Remove 3 labels for ASPIRIN'],
  [Array(2).fill({ product, add: 1 }), 'Change 2 products'],
])('the waiting items %j are listed as "%s"', (items, words) => {
  expect(labelChanges.editBatchItems.describe({ items })).toBe(words);
});
