// What a store asks the wholesaler to credit. A claim's lines are
// `{ productId, reason, qty, lot, serial, amount }`.
import sumBy from 'lodash/sumBy.js';
import { dollars, sum, toCents, toMoney } from './money.js';

export const CLAIM_STATUSES = ['open', 'credited', 'declined'];

/** Why a pack that arrived whole may be claimed. */
export const PACK_REASONS = ['recalled', 'expired', 'short_dated'];

/** The items, in order, cut off where their `qty` reaches `total`. */
export const upToQty = (items, total) => {
  let room = total;
  return items.flatMap(item => {
    const qty = Math.min(item.qty, room);
    room -= qty;
    return qty > 0 ? [{ ...item, qty }] : [];
  });
};

/** What a receipt's line expected and did not get fit to sell. A bad overage costs the store nothing. */
export const lossesOf = line => {
  const { productId, expectedQty, receivedQty, damagedQty, units } = line;
  const loss = (reason, { qty, lot = null, serial = null }) => ({
    productId,
    reason,
    qty,
    lot,
    serial,
  });
  const unfit = upToQty(
    [
      ...units
        .filter(unit => unit.claimReason)
        .map(unit => loss(unit.claimReason, unit)),
      loss('damaged', { qty: damagedQty }),
    ],
    receivedQty,
  );
  const fitQty = receivedQty - sumBy(unfit, 'qty');
  return upToQty(
    [loss('short', { qty: Math.max(expectedQty - receivedQty, 0) }), ...unfit],
    Math.max(expectedQty - fitQty, 0),
  );
};

/**
 * Gives one product's losses their share of `billed`, which is the charge for all of `expectedQty`.
 * They never pass the `qty` and `amount` that are `unclaimed` on the invoice, where those are known.
 */
export const priceLosses = (
  losses,
  { expectedQty, billed, unclaimed = { qty: expectedQty, amount: billed } },
) => {
  // Rounding the running total keeps the shares from adding up to more than the whole.
  const centsFor = qty =>
    Math.min(
      Math.round((toCents(billed) * qty) / expectedQty),
      toCents(unclaimed.amount),
    );
  let qtySoFar = 0;
  return upToQty(losses, unclaimed.qty).map(loss => {
    const before = centsFor(qtySoFar);
    qtySoFar += loss.qty;
    return { amount: toMoney(centsFor(qtySoFar) - before), ...loss };
  });
};

export const claimAmount = lines => sum(lines.map(line => line.amount));

export const isSerialClaimed = (claims, productId, serial) =>
  Boolean(serial) &&
  claims.some(({ lines }) =>
    lines.some(line => line.productId === productId && line.serial === serial),
  );

export const isPartlyCredited = ({ status, amount, creditedAmount }) =>
  status === 'credited' && toCents(creditedAmount) < toCents(amount);

/** What became of a claim that is no longer open. */
export const describeSettlement = claim =>
  isPartlyCredited(claim)
    ? `${dollars(claim.creditedAmount)} of a claim for ${dollars(claim.amount)} was credited`
    : `A claim for ${dollars(claim.amount)} was ${claim.status}`;

/** An open claim comes to nothing when its invoice is corrected. */
export const awaitsCredit = ({ status, amount }) =>
  status === 'open' && amount !== '0.00';
