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

const firstWord = text => text?.toUpperCase().match(/[A-Z]+/)?.[0];

// A generic has a `brandName` too, which is its ingredient's or a store's.
const isBrand = ({ name, brandName, genericName }) =>
  Boolean(brandName) &&
  firstWord(name) === firstWord(brandName) &&
  !genericName?.toUpperCase().includes(firstWord(name));

/** "Brand to generic", "Generic to brand" or null, going by the products' names. */
export const brandChange = (from, to) => {
  if (
    firstWord(from.name) === firstWord(to.name) ||
    isBrand(from) === isBrand(to)
  ) {
    return null;
  }
  return isBrand(from) ? 'Brand to generic' : 'Generic to brand';
};

export const canBeFilled = ({ status, qty, product }) =>
  isAvailable(status) && product.price.qtyAvailable >= qty;

/**
 * The cheapest of `candidates` that can take a draft line's place, as `{ product, saving, isRecalled }`,
 * or null. A line that can be filled gets a swap only to save money or to avoid a recall. A product
 * under recall is offered only for a line that can't be filled in any other way.
 */
export const swapFor = (today, line, candidates, recalledIds = new Set()) => {
  const cents = product => toCents(priceOn(today, product.price));
  const isRecalled = product => recalledIds.has(product.id);
  const [product] = candidates
    .filter(
      other =>
        other.id !== line.product.id && isSamePackage(line.product, other),
    )
    .filter(other => !whyNotOrderable(other) && isAvailable(other.price.status))
    .filter(other => other.price.qtyAvailable >= line.qty)
    .sort((a, b) => isRecalled(a) - isRecalled(b) || cents(a) - cents(b));
  if (!product) {
    return null;
  }
  const savedEach = toCents(line.unitPrice) - cents(product);
  const isBetter =
    !isRecalled(product) && (savedEach > 0 || isRecalled(line.product));
  return isBetter || !canBeFilled(line)
    ? {
        product,
        saving: multiply(toMoney(savedEach), line.qty),
        isRecalled: isRecalled(product),
      }
    : null;
};
