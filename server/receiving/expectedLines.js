import { multiply, sum } from '@amberline/rules/money';

/** What invoice lines say is in each tote, a row for each product. A negative line takes from the others. */
export const expectedLinesOf = invoiceLines => {
  const lines = new Map();
  for (const { toteId, productId, qtyShipped, unitPrice } of invoiceLines) {
    const key = `${toteId} ${productId}`;
    const { expectedQty = 0, billed = '0.00' } = lines.get(key) ?? {};
    lines.set(key, {
      toteId,
      productId,
      expectedQty: expectedQty + qtyShipped,
      billed: sum([billed, multiply(unitPrice, qtyShipped)]),
    });
  }
  return [...lines.values()]
    .filter(line => line.expectedQty > 0)
    .map(line => (line.billed < 0 ? { ...line, billed: '0.00' } : line));
};

export const loadExpectedLines = async (db, toteIds) =>
  expectedLinesOf(
    await db('invoice_lines')
      .select('toteId', 'productId', 'qtyShipped', 'unitPrice')
      .whereIn('toteId', toteIds),
  );
