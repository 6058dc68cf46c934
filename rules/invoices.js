export const isCreditMemo = ({ total }) => Number(total) < 0;

export const invoiceTitle = invoice =>
  `${isCreditMemo(invoice) ? 'Credit memo' : 'Invoice'} ${invoice.number}`;

export const invoiceFileName = invoice =>
  `${invoiceTitle(invoice)
    .replace(/ /g, '-')
    .replace(/[^\w-]/g, '_')}.pdf`;

export const periodFileName = ({ from, to }) =>
  `${['Invoices', from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-')}.csv`;

/** What to look for in invoices' numbers, when someone types "Invoice #700101". */
export const numberIn = typed =>
  typed.replace(/^((invoice|credit memo)(?=[\s#]))?[\s#]*/i, '');
