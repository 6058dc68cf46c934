import { addMonths, format, parseISO } from 'date-fns';
import { cleanCode } from './barcodes.js';
import { readGs1 } from './gs1.js';
import { toCents, toMoney } from './money.js';

const SHORT_DATED_MONTHS = 6;

export const isOverage = ({ expectedQty, receivedQty }) =>
  receivedQty > expectedQty;

export const shortQty = ({ expectedQty, receivedQty }) =>
  Math.max(expectedQty - receivedQty, 0);

export const hasDiscrepancy = line =>
  line.receivedQty !== line.expectedQty || line.damagedQty > 0;

// What was billed and did not arrive fit to sell. Damage to an overage costs the store nothing.
const claimedCents = ({ expectedQty, receivedQty, damagedQty, billed }) => {
  const missing = expectedQty - (receivedQty - damagedQty);
  return missing > 0
    ? Math.round((toCents(billed) * missing) / expectedQty)
    : 0;
};

/** A line's `billed` is what the invoice charges for all of its `expectedQty`. */
export const claimAmount = lines =>
  toMoney(lines.reduce((cents, line) => cents + claimedCents(line), 0));

/** 'expired', 'short_dated' or null. Stock is good through its expiry date. */
export const expiryFlag = (today, expiry) => {
  if (!expiry) {
    return null;
  }
  if (expiry < today) {
    return 'expired';
  }
  return expiry <=
    format(addMonths(parseISO(today), SHORT_DATED_MONTHS), 'yyyy-MM-dd')
    ? 'short_dated'
    : null;
};

// A label may hold a GS1 shipping unit, which an invoice gives with or without its "00".
const toteKey = code =>
  readGs1(cleanCode(code)).shippingUnit ?? cleanCode(code).toUpperCase();

export const totesWithLabel = (totes, code) => {
  const key = toteKey(code);
  return totes.filter(tote => toteKey(tote.barcode) === key);
};
