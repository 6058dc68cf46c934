import { isReceived } from '@amberline/rules/receiving';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

/** Those still to be received first: the cold ones, and then the latest. */
export const inWorkingOrder = totes =>
  orderBy(
    totes,
    [isReceived, tote => Boolean(tote.hasRefrigerated), 'invoiceDate'],
    ['asc', 'desc', 'desc'],
  );

/** Shipped totes by invoice, in the order they came in. */
export const shipmentsOf = totes =>
  Object.values(groupBy(totes, 'invoiceId')).map(ofInvoice => {
    const [{ invoiceId, invoiceNumber, invoiceDate }] = ofInvoice;
    return {
      id: invoiceId,
      number: invoiceNumber,
      date: invoiceDate,
      totes: ofInvoice,
    };
  });
