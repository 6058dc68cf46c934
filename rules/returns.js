// A return is a claim that a user makes for packs on the shelf. Like any other, it is priced from
// its invoice, and takes from what that invoice bills and no claim has taken yet.
import sumBy from 'lodash/sumBy.js';
import { PACK_REASONS, upToQty } from './claims.js';
import { toCents, toMoney } from './money.js';
import { isReadableSchedule, isScheduleTwo } from './schedules.js';
import { withCommas } from './words.js';

export const RETURN_REASONS = [
  'damaged',
  ...PACK_REASONS,
  'ordered_in_error',
  'shipped_in_error',
];

/** Why the product can't be returned here, as `{ code, message }`, or null if it can. */
export const whyNotReturnable = product => {
  if (isScheduleTwo(product)) {
    return {
      code: 'schedule_ii',
      message: `${product.name} is Schedule II. To return it, ask the wholesaler or a reverse distributor for a DEA Form 222 or a CSOS order.`,
    };
  }
  // It may be Schedule II.
  if (!isReadableSchedule(product.deaSchedule)) {
    return {
      code: 'schedule_ii',
      message: `${product.name} is listed with the DEA schedule “${product.deaSchedule}”, so it can't be returned here. Ask the wholesaler.`,
    };
  }
  return null;
};

/** What is left of a `qty` and an `amount` once these claim lines have had theirs. */
export const leftAfter = ({ qty, amount }, lines) => {
  const cents = toCents(amount) - sumBy(lines, line => toCents(line.amount));
  return {
    qty: Math.max(qty - sumBy(lines, 'qty'), 0),
    amount: toMoney(Math.max(cents, 0)),
  };
};

/** The `qty` and `amount` of a product that an invoice bills, less those on its claims. A declined claim takes nothing. */
export const unclaimedOn = ({ lines, claims }, productId) => {
  const ofProduct = all => all.filter(line => line.productId === productId);
  const billed = ofProduct(lines);
  const claimed = claims
    .filter(claim => claim.status !== 'declined')
    .flatMap(claim => ofProduct(claim.lines));
  const cents = sumBy(
    billed,
    line => line.qtyShipped * toCents(line.unitPrice),
  );
  return leftAfter(
    { qty: sumBy(billed, 'qtyShipped'), amount: toMoney(cents) },
    claimed,
  );
};

/** What `qty` packs of the `unclaimed` are worth. Any beyond those are worth nothing. */
export const worthOf = (qty, unclaimed) =>
  toMoney(
    unclaimed.qty &&
      Math.round(
        (toCents(unclaimed.amount) * Math.min(qty, unclaimed.qty)) /
          unclaimed.qty,
      ),
  );

/** Deals `qty` over `sources` in turn, which are invoices with their unclaimed `qty` and `amount`. */
export const spreadOver = (sources, qty) => {
  const open = sources.filter(source => source.qty > 0);
  return upToQty(open, qty).map((part, at) => ({
    ...part,
    amount: worthOf(part.qty, open[at]),
  }));
};

/** Why `qty` is too many when `unclaimedQty` can be returned, or null if it isn't. */
export const whyTooMany = (product, qty, unclaimedQty) => {
  if (qty <= unclaimedQty) {
    return null;
  }
  return unclaimedQty > 0
    ? `Only ${withCommas(unclaimedQty)} of ${product.name} can be returned. Any more were not billed, or are already claimed.`
    : `No ${product.name} can be returned. It was not billed, or is already claimed.`;
};
