import { NO_TOTE } from '@amberline/rules/receiving';

export const nameOf = ({ barcode }) =>
  barcode === NO_TOTE ? 'the loose items' : barcode;

/** "Invoice 9001", or "Invoices 9001 and 9002". */
export const invoicesOf = ({ totes }) =>
  `${totes.length > 1 ? 'Invoices' : 'Invoice'} ${totes.map(tote => tote.invoiceNumber).join(' and ')}`;
