import sortBy from 'lodash/sortBy.js';
import { multiply, toCents, toMoney } from './money.js';
import { whyNotOrderable } from './orders.js';
import { isAvailable, priceOn } from './prices.js';

/** Dollars per tablet, mL or gram, or null where the package's contents are unknown. */
export const pricePerUnit = (today, product) =>
  product.units > 0
    ? Number(priceOn(today, product.price)) / product.units
    : null;

export const cheapestFirst = (today, products) =>
  sortBy(products, [
    product => pricePerUnit(today, product) ?? Infinity,
    'itemNumber',
  ]);

// The size alone won't do: twenty-five 2 mL vials and one 50 mL vial are both "50 ML".
const isSamePackage = (a, b) =>
  Boolean(a.equivalenceGroup) &&
  a.equivalenceGroup === b.equivalenceGroup &&
  a.size !== '' &&
  a.size === b.size &&
  a.packQty === b.packQty;

/**
 * The cheapest of `candidates` that can take a draft line's place, with the `saving` on the
 * line, or null. A line that can be filled gets a swap only if it saves money.
 */
export const swapFor = (today, line, candidates) => {
  const cents = product => toCents(priceOn(today, product.price));
  const [product] = candidates
    .filter(
      other =>
        other.id !== line.product.id && isSamePackage(line.product, other),
    )
    .filter(other => !whyNotOrderable(other) && isAvailable(other.price.status))
    .filter(other => other.price.qtyAvailable >= line.qty)
    .sort((a, b) => cents(a) - cents(b));
  if (!product) {
    return null;
  }
  const savedEach = toCents(line.unitPrice) - cents(product);
  return savedEach > 0 || !isAvailable(line.status)
    ? { product, saving: multiply(toMoney(savedEach), line.qty) }
    : null;
};
