// A short is what a store ordered lately and did not get, as `{ product, qty, orderId }`.
import minBy from 'lodash/minBy.js';
import { canBeFilled, swapFor } from './equivalents.js';
import { blocksSubmit, draftLine } from './orders.js';

export const SHORT_DAYS = 14;

/** Ordering any product with the same key makes up for a short. */
export const drugKey = ({ id, equivalenceGroup }) => equivalenceGroup || id;

// Tablets can be counted out of any bottle. A vial, a tube or a blister pack is used as it comes.
const isBottle = ({ name, unit, units, packQty }) =>
  /\b(TAB|CAP)/i.test(name) && unit === 'EA' && units > 1 && packQty === 1;

/** The cheapest way to as many tablets, and no more than twice as many, in bottles of another size. */
const otherSizeFor = (
  today,
  { product: own, qty: ownQty },
  candidates,
  recalledIds,
) => {
  const wanted = ownQty * own.units;
  const offers = candidates
    .filter(
      other =>
        other.equivalenceGroup === own.equivalenceGroup &&
        other.units !== own.units,
    )
    .filter(
      other => isBottle(own) && isBottle(other) && !recalledIds.has(other.id),
    )
    .map(product =>
      draftLine(today, { product, qty: Math.ceil(wanted / product.units) }),
    )
    .filter(line => !blocksSubmit(line) && canBeFilled(line))
    .filter(({ product, qty }) => qty * product.units <= 2 * wanted);
  const best = minBy(offers, line => Number(line.extendedPrice));
  return best
    ? { product: best.product, qty: best.qty, isOtherSize: true }
    : null;
};

/**
 * What can be ordered for a short today, as `{ product, qty }`, or null. That is the product itself,
 * else one of its `equivalents` as `swapFor` has it, else one that `isOtherSize`, else as many as there are.
 */
export const reorderFor = (today, short, equivalents, recalledIds) => {
  const { product, qty } = short;
  const line = draftLine(today, short);
  const inStock = blocksSubmit(line) ? 0 : product.price.qtyAvailable;
  if (inStock >= qty) {
    return { product, qty };
  }
  const swap = swapFor(today, line, equivalents, recalledIds);
  return (
    (swap && { ...swap, qty }) ??
    otherSizeFor(today, line, equivalents, recalledIds) ??
    (inStock > 0 ? { product, qty: inStock } : null)
  );
};
