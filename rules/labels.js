import { MAX_COPIES, MAX_LABELS } from './limits.js';
import { priceOn } from './prices.js';

export const BATCH_STATUSES = ['open', 'printed'];

/** The price is the store's cost and shoppers read labels, so it is left off unless the batch turns it on. */
export const labelPrice = (today, batch, product) =>
  batch.showPrice && product.price ? priceOn(today, product.price) : null;

export const labelCount = items =>
  items.reduce((total, item) => total + item.copies, 0);

/** A batch's items once some are set and some removed. Those not named stay. */
export const itemsAfter = (current, { items, removed = [] }) => {
  const byId = new Map(
    [...current, ...items].map(item => [item.productId, item]),
  );
  removed.forEach(productId => byId.delete(productId));
  return [...byId.values()];
};

/** The limit that these items would pass, in words, or null. */
export const labelLimitProblem = items => {
  if (items.some(item => item.copies > MAX_COPIES)) {
    return `A product can have up to ${MAX_COPIES} copies.`;
  }
  return labelCount(items) > MAX_LABELS
    ? `A batch holds up to ${MAX_LABELS} labels. Start another for the rest.`
    : null;
};

/** An item for each label still to print. `printed` is copies by product id. */
export const labelsLeft = (items, printed) =>
  items.flatMap(item =>
    Array(Math.max(item.copies - (printed[item.productId] ?? 0), 0)).fill(item),
  );
