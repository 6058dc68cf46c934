import { MAX_COPIES, MAX_LABELS } from './limits.js';
import { priceOn } from './prices.js';

export const BATCH_STATUSES = ['open', 'printed'];

/** The prices on a product's label. Shoppers read labels, so the store's cost is left off unless the batch turns it on. */
export const labelPrices = (product, { today, showPrice, retailPrices }) => ({
  retail: retailPrices[product.id] ?? null,
  cost: showPrice && product.price ? priceOn(today, product.price) : null,
});

export const labelCount = items =>
  items.reduce((total, item) => total + item.copies, 0);

/**
 * A batch's items after an edit. Each of its items sets `copies`, or has an `add` that may be
 * negative. Items that are not named stay, and one that is left with no copies goes.
 */
export const itemsAfter = (current, { items, removed = [] }) => {
  const byId = new Map(current.map(item => [item.productId, item]));
  for (const { add, ...item } of items) {
    const before = byId.get(item.productId)?.copies ?? 0;
    byId.set(item.productId, { ...item, copies: item.copies ?? before + add });
  }
  removed.forEach(productId => byId.delete(productId));
  return [...byId.values()].filter(item => item.copies > 0);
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

/** Whether the items have no label beyond `copies`, which are by product id. */
export const covers = (copies, items) => labelsLeft(items, copies).length === 0;

/** A batch's status after an edit to anything but its items. */
export const statusAfter = (
  batch,
  { status, printed, printedWithPrice = batch.showPrice, showPrice },
) => {
  if (status === 'printed') {
    // A colleague may have added labels, or switched the cost, since these were printed.
    const isAllOut =
      (!printed || covers(printed, batch.items)) &&
      Boolean(printedWithPrice) === Boolean(batch.showPrice);
    return isAllOut ? 'printed' : batch.status;
  }
  return showPrice === undefined ? (status ?? batch.status) : 'open';
};
