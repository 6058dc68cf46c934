import { LOW_STOCK } from './limits.js';
import { toCents } from './money.js';

export const STOCK_STATUSES = ['in_stock', 'low', 'out', 'discontinued'];

const NO_OFFER = { promoPrice: null, promoEnds: null };

export const stockStatus = ({ discontinued, qtyAvailable }) => {
  if (discontinued) {
    return 'discontinued';
  }
  if (qtyAvailable <= 0) {
    return 'out';
  }
  return qtyAvailable <= LOW_STOCK ? 'low' : 'in_stock';
};

export const isAvailable = status => status === 'in_stock' || status === 'low';

/** Of the promotions that have begun, the cheapest that still runs and beats the store's price. */
export const bestOffer = (today, unitPrice, offers) => {
  if (offers.length === 0) {
    return NO_OFFER;
  }
  const [best = NO_OFFER] = offers
    .filter(offer => offer.promoEnds >= today)
    .filter(offer => toCents(offer.promoPrice) < toCents(unitPrice))
    .sort(
      (a, b) =>
        toCents(a.promoPrice) - toCents(b.promoPrice) ||
        (a.promoEnds > b.promoEnds ? -1 : 1),
    );
  return best;
};

export const hasPromoOn = (today, price) =>
  Boolean(price.promoPrice) && price.promoEnds >= today;

export const priceOn = (today, price) =>
  hasPromoOn(today, price) ? price.promoPrice : price.unitPrice;
