// What a buyer should decide about a draft's line before it is sent.
import { dollars, multiply, toCents } from './money.js';
import { blocksSubmit } from './orders.js';
import { isReadableSchedule, isScheduleTwo } from './schedules.js';
import { withCommas } from './words.js';

// A product that the store has not bought has no usual quantity, so its cost has to do.
const DEAR_FIRST_ORDER = '1000.00';

const isFarMore = (qty, largestQty) => qty > 2 * largestQty + 2;

const whyBlocked = product => {
  if (isScheduleTwo(product)) {
    return 'Schedule II';
  }
  return isReadableSchedule(product.deaSchedule)
    ? 'Discontinued'
    : 'Controlled';
};

const blocked = line =>
  blocksSubmit(line) && { tone: 'danger', label: whyBlocked(line.product) };

const out = ({ status }) =>
  status === 'out' && { tone: 'danger', label: 'Out of stock' };

const short = ({ qty, product: { price } }) =>
  price?.qtyAvailable > 0 &&
  price.qtyAvailable < qty && {
    label: `Only ${withCommas(price.qtyAvailable)} in stock`,
    betterQty: price.qtyAvailable,
  };

const unusual = ({ product, qty, unitPrice }, { purchases }) => {
  const bought = purchases?.get(product.id);
  if (bought) {
    const { usualQty, largestQty } = bought;
    const range =
      usualQty < largestQty ? `${usualQty} to ${largestQty}` : usualQty;
    return (
      isFarMore(qty, largestQty) && {
        label: `You usually buy ${range}`,
        betterQty: usualQty,
      }
    );
  }
  const isDear = toCents(multiply(unitPrice, qty)) >= toCents(DEAR_FIRST_ORDER);
  return (
    purchases &&
    isDear &&
    isFarMore(qty, 1) && { label: 'Large for a first order' }
  );
};

const recalled = ({ product }, { recalledIds }) =>
  recalledIds.has(product.id) && { label: 'Under recall' };

const priceRise = ({ unitPrice, addedPrice }) =>
  toCents(unitPrice) > toCents(addedPrice) && {
    label: `Up from ${dollars(addedPrice)}`,
  };

const onOrder = ({ product }, { purchases }) => {
  const qty = purchases?.get(product.id)?.onOrderQty;
  return (
    qty > 0 && { tone: 'info', label: `${withCommas(qty)} already on order` }
  );
};

const inAnotherDraft = ({ product }, { otherLines }) => {
  const other = otherLines.get(product.id);
  return (
    other && {
      tone: 'info',
      label: `${withCommas(other.qty)} in ${other.draftName}`,
    }
  );
};

// The most pressing comes first.
const CHECKS = [
  blocked,
  out,
  short,
  unusual,
  recalled,
  priceRise,
  onOrder,
  inAnotherDraft,
];

/**
 * What to check on a priced line, each `{ label, tone, rank, betterQty? }`. `facts` are `recalledIds`,
 * and by product id the store's `purchases`, if known, and its `otherLines` in other drafts.
 */
export const checksOf = (line, facts) =>
  CHECKS.flatMap((check, rank) => {
    const found = check(line, facts);
    return found ? { tone: 'warning', rank, ...found } : [];
  });
