import { dollars, toCents } from '@amberline/rules/money';
import { statusLabel } from '../../../../utils/text';

const SENTENCES = {
  price: ({ was, now }) =>
    `The price went from ${dollars(was.unitPrice)} to ${dollars(now.unitPrice)}.`,
  status: ({ was, now }) =>
    `Stock went from ${statusLabel(was.status)} to ${statusLabel(now.status)}.`,
  short: ({ now }) =>
    `You ordered ${now.qty}, and the wholesaler has ${Math.max(now.qtyAvailable, 0)}.`,
  qty: ({ was, now }) =>
    `The quantity was changed from ${was.qty} to ${now.qty}.`,
  added: ({ now }) =>
    `This line was just added: ${now.qty} at ${dollars(now.unitPrice)}.`,
  removed: () => 'This line was just removed.',
};

export const describeChange = change =>
  change.reasons
    .map(reason => SENTENCES[reason]?.(change) ?? `${statusLabel(reason)}.`)
    .join(' ');

const HARMLESS = {
  price: ({ was, now }) => toCents(now.unitPrice) < toCents(was.unitPrice),
  status: ({ now }) => now.qtyAvailable >= now.qty,
};

/** Whether the line has only become cheaper, or its stock has moved and still covers it. */
export const isHarmless = change =>
  change.reasons.every(reason => HARMLESS[reason]?.(change));
