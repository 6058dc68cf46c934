import groupBy from 'lodash/groupBy';

/** Shipped totes by invoice, in the order they came in. */
export const shipmentsOf = totes =>
  totes &&
  Object.values(groupBy(totes, 'invoiceId')).map(ofInvoice => {
    const [{ invoiceId, invoiceNumber, invoiceDate }] = ofInvoice;
    return {
      id: invoiceId,
      number: invoiceNumber,
      date: invoiceDate,
      totes: ofInvoice,
    };
  });
