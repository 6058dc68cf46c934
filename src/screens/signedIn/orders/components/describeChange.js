import { dollars } from '@amberline/rules/money';
import { STOCK_BADGES } from '../../../../components/products/StockBadge';

const SENTENCES = {
  price: ({ was, now }) =>
    `The price went from ${dollars(was.unitPrice)} to ${dollars(now.unitPrice)}.`,
  status: ({ was, now }) =>
    `Stock went from ${STOCK_BADGES[was.status].label} to ${STOCK_BADGES[now.status].label}.`,
  short: ({ now }) =>
    `You ordered ${now.qty}, and the wholesaler has ${Math.max(now.qtyAvailable, 0)}.`,
  qty: ({ was, now }) =>
    `The quantity was changed from ${was.qty} to ${now.qty}.`,
  added: ({ now }) =>
    `This line was just added: ${now.qty} at ${dollars(now.unitPrice)}.`,
  removed: () => 'This line was just removed.',
};

export const describeChange = change =>
  change.reasons.map(reason => SENTENCES[reason](change)).join(' ');
