import { MAX_LINES, MAX_QTY } from './limits.js';
import { multiply, sum } from './money.js';
import { priceOn } from './prices.js';
import { isScheduleTwo, isReadableSchedule } from './schedules.js';
import { withCommas } from './words.js';

export const ORDER_STEPS = [
  'draft',
  'submitted',
  'processing',
  'shipped',
  'invoiced',
];
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'];
export const ON_ORDER_STATUSES = ['submitted', 'processing', 'shipped'];

/** The wholesaler moves a submitted order forward only, and may cancel it until it is invoiced. */
export const canMove = (from, to) => {
  if (['draft', 'invoiced', 'cancelled'].includes(from)) {
    return false;
  }
  return (
    to === 'cancelled' || ORDER_STEPS.indexOf(to) > ORDER_STEPS.indexOf(from)
  );
};

/** Why the product can't be put on an order, as `{ code, message }`, or null if it can. */
export const whyNotOrderable = product => {
  if (isScheduleTwo(product)) {
    return {
      code: 'schedule_ii',
      message: `${product.name} is Schedule II. Order it through CSOS or with DEA Form 222.`,
    };
  }
  // It may be Schedule II.
  if (!isReadableSchedule(product.deaSchedule)) {
    return {
      code: 'schedule_ii',
      message: `${product.name} is listed with the DEA schedule “${product.deaSchedule}”, so it can't be ordered here. Ask the wholesaler.`,
    };
  }
  if (!product.price) {
    return {
      code: 'not_offered',
      message: `${product.name} is not offered to your store.`,
    };
  }
  return null;
};

export const quantitiesOf = lines =>
  new Map(lines.map(line => [line.productId, line.qty]));

/** The quantity of each product, by id, once the edits are made. One with nothing left is left out. */
export const quantitiesAfter = (lines, edits) => {
  const quantities = quantitiesOf(lines);
  for (const { productId, qty, add, remove } of edits) {
    const after = remove ? 0 : (qty ?? (quantities.get(productId) ?? 0) + add);
    if (after > 0) {
      quantities.set(productId, after);
    } else {
      quantities.delete(productId);
    }
  }
  return quantities;
};

export const productsPastMaxQty = quantities =>
  [...quantities.keys()].filter(
    productId => quantities.get(productId) > MAX_QTY,
  );

/** The limit that these quantities would pass, in words, or null. */
export const orderLimitProblem = (quantities, otherLines = 0) => {
  if (quantities.size + otherLines > MAX_LINES) {
    return `An order holds up to ${withCommas(MAX_LINES)} lines. Start another for the rest.`;
  }
  if (productsPastMaxQty(quantities).length > 0) {
    return `A line holds up to ${withCommas(MAX_QTY)}.`;
  }
  return null;
};

// A product that has lost its price counts as discontinued.
export const draftLine = (today, line) => {
  const { price } = line.product;
  const unitPrice = price ? priceOn(today, price) : line.unitPrice;
  return {
    addedPrice: line.unitPrice,
    ...line,
    unitPrice,
    extendedPrice: multiply(unitPrice, line.qty),
    status: price?.status ?? 'discontinued',
  };
};

const totalOf = lines => sum(lines.map(line => line.extendedPrice));

/** The order with its totals. A draft follows today's prices, and any other keeps its own. */
export const pricedOn = (today, order, priceLine = draftLine) => {
  const lines =
    order.status === 'draft'
      ? order.lines.map(line => priceLine(today, line))
      : order.lines;
  return { ...order, lineCount: lines.length, total: totalOf(lines), lines };
};

export const blocksSubmit = line =>
  line.status === 'discontinued' || whyNotOrderable(line.product) !== null;
