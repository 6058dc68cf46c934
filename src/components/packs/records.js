import { printedCode } from '@amberline/rules/barcodes';
import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { recallOfPack } from '@amberline/rules/recalls';
import { format } from 'date-fns/format';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { recallWarning } from '../../scanning/packWarnings';
import { dotted } from '../../utils/text';
import { reasonWords } from '../claims/claimWords';
import { packageOf } from '../products/ProductTitle';

/** Packs of one lot that came in one tote are one record. */
export const recordsOf = packs =>
  Object.values(
    groupBy(packs, ({ toteId, product, lot, expiry }) =>
      [toteId, product.id, lot, expiry].join(),
    ),
  ).map(alike => ({
    ...alike[0],
    qty: sumBy(alike, 'qty'),
    serials: alike.map(pack => pack.serial).filter(Boolean),
  }));

/** A Badge's props, and the `recall` if there is one. */
export const recallStatusOf = ({ product, lot }, openRecalls) => {
  const hit = recallOfPack(openRecalls, product.id, lot);
  return {
    recall: hit?.recall,
    ...(recallWarning(hit) ?? { tone: 'good', label: 'No open recall' }),
  };
};

export const factsOf = record => ({
  Lot: record.lot,
  Expires: record.expiry && formatDate(record.expiry),
  [record.serials.length > 1 ? 'Serials' : 'Serial']: record.serials.join(', '),
  Quantity: String(record.qty),
  Invoice: record.invoiceNumber,
  'Invoice date': formatDate(record.invoiceDate),
  'Price paid': record.unitPrice
    ? `${dollars(record.unitPrice)} each`
    : 'Not on the invoice',
  Received: format(record.receivedAt, 'MMM d, yyyy, h:mm a'),
  'Received by': record.receivedBy,
  Tote: record.toteBarcode,
  'Set aside as': record.claimReason && reasonWords(record.claimReason),
});

/** The record as plain text, for a mail or a message. */
export const recordAsText = (record, { store, today, status }) =>
  [
    record.product.name,
    dotted(
      packageOf(record.product),
      record.product.manufacturer,
      printedCode(record.product),
    ),
    ...Object.entries(factsOf(record))
      .filter(([, value]) => value)
      .map(([label, value]) => `${label}: ${value}`),
    `Recall status on ${formatDate(today)}: ${dotted(status.label, status.recall?.recallNumber)}`,
    `From the receiving records of ${store.name}, account ${store.accountNumber}.`,
  ].join('\n');
