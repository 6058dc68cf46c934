import { toCents, toMoney } from '@amberline/rules/money';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

const centsOf = line => line.qtyShipped * toCents(line.unitPrice);

/** What invoice lines say is in each tote, a row for each product. A negative line takes from the others. */
export const expectedLinesOf = invoiceLines =>
  Object.values(
    groupBy(invoiceLines, line => `${line.toteId} ${line.productId}`),
  )
    .map(alike => ({
      toteId: alike[0].toteId,
      productId: alike[0].productId,
      expectedQty: sumBy(alike, 'qtyShipped'),
      billed: toMoney(Math.max(sumBy(alike, centsOf), 0)),
    }))
    .filter(line => line.expectedQty > 0);

export const loadExpectedLines = async (db, toteIds) =>
  expectedLinesOf(
    await db('invoice_lines')
      .select('toteId', 'productId', 'qtyShipped', 'unitPrice')
      .whereIn('toteId', toteIds),
  );
