import { isReceived } from '@amberline/rules/receiving';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

const isDone = tote => isReceived(tote) && !tote.isUnsent;

/** Those still to be received or sent first: the cold ones, and then the latest. */
export const inWorkingOrder = totes =>
  orderBy(
    totes,
    [isDone, tote => Boolean(tote.hasRefrigerated), 'invoiceDate'],
    ['asc', 'desc', 'desc'],
  );

/** Shipped totes by invoice, in the order they came in. */
export const shipmentsOf = totes => {
  const byInvoice = groupBy(totes, 'invoiceId');
  return uniqBy(totes, 'invoiceId').map(first => ({
    id: first.invoiceId,
    number: first.invoiceNumber,
    date: first.invoiceDate,
    totes: byInvoice[first.invoiceId],
  }));
};
