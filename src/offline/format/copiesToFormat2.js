// Format 1's orders had no outcome, and its invoices no charges, and claims of only an amount.

const NO_OUTCOME = {
  confirmedQty: null,
  shippedQty: null,
  shortQty: 0,
  missingQty: 0,
  billedPrice: null,
  overcharge: '0.00',
  substitutes: [],
};

export const convertOrder = order =>
  order.status === 'draft'
    ? order
    : {
        ...order,
        lines: order.lines.map(line => ({ ...line, ...NO_OUTCOME })),
        extras: [],
        invoices: [],
      };

export const convertInvoice = invoice => ({
  ...invoice,
  lines: invoice.lines.map(line => ({ ...line, productId: line.product.id })),
  charges: [],
  claims: invoice.claims.map(claim => ({
    ...claim,
    invoiceId: invoice.id,
    lines: [],
  })),
});
