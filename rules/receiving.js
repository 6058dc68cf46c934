import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import orderBy from 'lodash/orderBy.js';
import uniqWith from 'lodash/uniqWith.js';
import { cleanCode } from './barcodes.js';
import { readGs1 } from './gs1.js';
import { recallOfPack } from './recalls.js';

const SHORT_DATED_MONTHS = 6;
const RECENT_DAYS = 7;

/** The label of the tote that stands for an invoice's lines that came in none. */
export const NO_TOTE = 'No tote';

/** A delivery from before this date is no longer part of the day's work. */
export const recentSince = today =>
  format(subDays(parseISO(today), RECENT_DAYS), 'yyyy-MM-dd');

export const isReceived = tote => tote.status === 'received';

export const isOverage = ({ expectedQty, receivedQty }) =>
  receivedQty > expectedQty;

export const shortQty = ({ expectedQty, receivedQty }) =>
  Math.max(expectedQty - receivedQty, 0);

export const hasDiscrepancy = line =>
  line.receivedQty !== line.expectedQty || line.damagedQty > 0;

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

/**
 * Why a pack could be claimed, as `{ reason, isUnfit }`, or null. An unfit pack is sure not to be
 * sold. The others are for the clerk to judge.
 */
export const problemOfPack = ({ openRecalls, today }, productId, pack) => {
  const hit = recallOfPack(openRecalls, productId, pack.lot);
  const flag = expiryFlag(today, pack.expiry);
  if (hit?.isCertain) {
    return { reason: 'recalled', isUnfit: true };
  }
  if (flag === 'expired') {
    return { reason: flag, isUnfit: true };
  }
  const reason = hit?.recall ? 'recalled' : flag;
  return reason && { reason, isUnfit: false };
};

/** A label may hold a GS1 shipping unit, which an invoice gives with or without its "00". */
export const toteKey = code =>
  readGs1(cleanCode(code)).shippingUnit ?? cleanCode(code).toUpperCase();

export const totesWithLabel = (totes, code) => {
  const key = toteKey(code);
  return totes.filter(tote => toteKey(tote.barcode) === key);
};

/** Invoices of one day that give one label share a container. On another day the label is being reused. */
export const shareContainer = (tote, other) =>
  tote.id === other.id ||
  (tote.barcode !== NO_TOTE &&
    tote.invoiceDate === other.invoiceDate &&
    toteKey(tote.barcode) === toteKey(other.barcode));

/**
 * Which of the totes that have had one label a scan of it means: one for each container still to
 * be received, or else the last that was. Those of weeks ago count only if there is no later one.
 */
export const totesMeant = (labelled, today) => {
  const recent = labelled.filter(
    tote => tote.invoiceDate >= recentSince(today),
  );
  const totes = orderBy(
    recent.length > 0 ? recent : labelled,
    'invoiceDate',
    'desc',
  );
  const open = totes.filter(tote => !isReceived(tote));
  return open.length > 0 ? uniqWith(open, shareContainer) : totes.slice(0, 1);
};
