// The order of the packages that share a name.
import { pricePerUnit } from '../equivalents.js';
import { isAvailable } from '../prices.js';

const isAbout = (a, b) => Math.abs(a - b) <= 0.01 * b;

/** Ten 2 mL vials have the size 20, and also 10 and 2. */
export const hasSize = ({ units, packQty }, size) =>
  isAbout(units, size) ||
  (packQty > 1 && (packQty === size || isAbout(units / packQty, size)));

const compare = (a, b) => (a < b ? -1 : Number(a > b));

const bestFirst = (a, b) =>
  b.isTypedSize - a.isTypedSize ||
  b.timesBought - a.timesBought ||
  b.isAvailable - a.isAvailable ||
  a.product.discontinued - b.product.discontinued ||
  compare(a.perUnit, b.perUnit) ||
  compare(a.product.itemNumber, b.product.itemNumber);

/** A name may have thousands of packages, too many to sort for the sake of three. */
const bestOf = (packages, count) => {
  const best = packages.slice(0, count).sort(bestFirst);
  for (const each of packages.slice(count)) {
    if (bestFirst(each, best[count - 1]) < 0) {
      best[count - 1] = each;
      best.sort(bestFirst);
    }
  }
  return best;
};

const NOTHING_TO_EXPLAIN = {
  brand: null,
  differences: [],
  isCombination: false,
  unstated: [],
};

/**
 * The best `count` of a group's packages that the store is offered, each with its `price` and its
 * `match`. `priceOf(product)` answers nothing for the others.
 */
export const rowsOf = (
  { products, sizes = [], why = NOTHING_TO_EXPLAIN },
  { today, timesBought, priceOf },
  count,
) => {
  const offered = products
    .map(product => {
      const price = priceOf(product);
      return (
        price && {
          product,
          price,
          isTypedSize: sizes.some(size => hasSize(product, size)),
          timesBought: timesBought.get(product.id) ?? 0,
          isAvailable: isAvailable(price.status),
          perUnit:
            pricePerUnit(today, { units: product.units, price }) ?? Infinity,
        }
      );
    })
    .filter(Boolean);
  return bestOf(offered, count).map(each => ({
    price: each.price,
    match: {
      timesBought: each.timesBought,
      packageCount: offered.length,
      ...why,
    },
    ...each.product,
  }));
};
