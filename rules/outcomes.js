// What became of a submitted order, going by its invoices and the warehouse's confirmation.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { toCents, toMoney } from './money.js';
import { countOf } from './words.js';

/**
 * @typedef {object} LineOutcome
 * @property {number | null} shippedQty - Of the very product. Null until an invoice says, or none will.
 * @property {string | null} billedPrice - The highest that still stands.
 * @property {string} overcharge - What was billed above the submitted price, in all.
 * @property {{ productId, shippedQty, billedPrice }[]} substitutes
 * @property {number} shortQty - What is known not to be coming, after any substitutes.
 * @property {number} missingQty - What was billed, itself or as a substitute, and was not in its tote.
 * @property {number} unsuppliedQty - What the store is left without, for either reason.
 */

const NOT_ORDERED = 'not ordered';

const qtyOf = billed => sumBy(billed, 'qtyShipped');

/** A Map from each value that a field has among the lines, in order, to how many they bill. */
const qtyBy = (field, billed) => {
  const sums = new Map();
  for (const line of billed) {
    sums.set(line[field], (sums.get(line[field]) ?? 0) + line.qtyShipped);
  }
  return sums;
};

// A later credit takes nothing off what was shipped, and billing again after it adds nothing.
const shippedQtyOf = billed => {
  let [soFar, most] = [0, 0];
  for (const qty of qtyBy('invoiceId', billed).values()) {
    soFar += qty;
    most = Math.max(most, soFar);
  }
  return most;
};

const shareMissing = billed =>
  sumBy(billed, 'missingQty') / Math.max(shippedQtyOf(billed), 1);

/** Each price that is billed and not credited, with how many are. */
const standingPrices = billed =>
  [...qtyBy('unitPrice', billed)]
    .map(([price, qty]) => ({ price, qty }))
    .filter(({ qty }) => qty > 0);

const billedPriceOf = billed =>
  maxBy(standingPrices(billed), ({ price }) => Number(price))?.price ?? null;

const overchargeOf = (billed, submittedPrice) =>
  toMoney(
    sumBy(
      standingPrices(billed),
      ({ price, qty }) =>
        qty * Math.max(toCents(price) - toCents(submittedPrice), 0),
    ),
  );

const byProduct = billed =>
  Object.entries(groupBy(billed, 'productId'))
    .map(([productId, alike]) => ({
      productId,
      shippedQty: shippedQtyOf(alike),
      billedPrice: billedPriceOf(alike),
    }))
    .filter(({ shippedQty }) => shippedQty > 0);

const areEquivalent = (a, b) =>
  Boolean(a.equivalenceGroup) && a.equivalenceGroup === b.equivalenceGroup;

/**
 * The invoices' lines by the ordered product that each fills. An equivalent that nobody ordered
 * fills a line that lacks some, and one of its own size before any other.
 */
const groupByOrdered = (lines, billed) => {
  const ordered = keyBy(lines, 'productId');
  const own = groupBy(billed, 'productId');
  const drugOf = line => line.product.equivalenceGroup;
  const sizeOf = line => `${drugOf(line)} ${line.product.units}`;
  const lacking = sortBy(
    lines.filter(line => drugOf(line) && qtyOf(own[line.productId]) < line.qty),
    'productId',
  );
  const lackingByDrug = keyBy(lacking, drugOf);
  const lackingBySize = keyBy(lacking, sizeOf);
  return groupBy(billed, line => {
    const filled =
      ordered[line.substituteForId] ??
      ordered[line.productId] ??
      lackingBySize[sizeOf(line)] ??
      lackingByDrug[drugOf(line)];
    return filled?.productId ?? NOT_ORDERED;
  });
};

/** How many ordered packs a substitute stands for: pack for pack, unless it is another number of another size. */
const packsReplaced = (lackingQty, own, substitute, shippedQty) =>
  shippedQty !== lackingQty &&
  areEquivalent(own, substitute) &&
  own.units > 0 &&
  substitute.units > 0
    ? Math.round((shippedQty * substitute.units) / own.units)
    : shippedQty;

/** @returns {LineOutcome} */
const outcomeOfLine = (line, billed, isFinal) => {
  const [own, others] = partition(
    billed,
    ({ productId }) => productId === line.productId,
  );
  const shippedQty = shippedQtyOf(own);
  const substitutes = byProduct(others);
  const lineOf = keyBy(others, 'productId');
  const replacedQty = sumBy(substitutes, substitute =>
    packsReplaced(
      line.qty - shippedQty,
      line.product,
      lineOf[substitute.productId].product,
      substitute.shippedQty,
    ),
  );
  const promisedQty = isFinal ? 0 : (line.confirmedQty ?? line.qty);
  const comingQty = Math.max(shippedQty + replacedQty, promisedQty);
  const missingQty =
    sumBy(own, 'missingQty') + Math.round(replacedQty * shareMissing(others));
  return {
    shippedQty: billed.length > 0 || isFinal ? shippedQty : null,
    billedPrice: billedPriceOf(own),
    overcharge: overchargeOf(own, line.unitPrice),
    substitutes,
    shortQty: Math.max(line.qty - comingQty, 0),
    missingQty,
    unsuppliedQty: clamp(line.qty - comingQty + missingQty, 0, line.qty),
  };
};

/**
 * `ofLine` gives a line's LineOutcome, and the `extras` are what came unasked. `billed` is the order's
 * invoices' lines, oldest first, each with its `missingQty`. Of any line's `product`, only the
 * `equivalenceGroup` and `units` are read.
 */
export const outcomeOf = ({ status, hasInvoice, lines }, billed) => {
  // Until then, another invoice may bring the rest.
  const isFinal =
    status === 'cancelled' || (status === 'invoiced' && hasInvoice);
  const filling = groupByOrdered(lines, billed);
  return {
    ofLine: line => outcomeOfLine(line, filling[line.productId] ?? [], isFinal),
    extras: byProduct(filling[NOT_ORDERED]),
  };
};

/** "5 lines short, 1 substituted, 1 billed higher", or nothing if all is as ordered. */
export const describeOutcome = ({ lines, extras }) =>
  Object.entries({
    short: lines.filter(line => line.shortQty > 0),
    substituted: lines.filter(line => line.substitutes.length > 0),
    'billed higher': lines.filter(line => line.overcharge !== '0.00'),
    'shipped over': lines.filter(line => line.shippedQty > line.qty),
    'not ordered': extras,
  })
    .filter(([, some]) => some.length > 0)
    .map(
      ([words, { length }], at) =>
        `${at === 0 ? countOf(length, 'line') : length} ${words}`,
    )
    .join(', ');
