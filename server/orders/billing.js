// What orders' invoices bill, and how much of that was then claimed as short.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import { IS_OF_THE_ORDERS } from '../invoices/queries.js';

// An invoice without lines says that nothing shipped, and has a row with no product. But it says
// nothing if the portal has left its total unexplained.
const BILLED = `
  SELECT orderId, invoiceId, productId, qtyShipped, unitPrice, replaced.id AS substituteForId,
    products.equivalenceGroup, products.units
  FROM invoices
  LEFT JOIN invoice_lines ON invoiceId = invoices.id
  LEFT JOIN products ON products.id = productId
  LEFT JOIN products replaced ON replaced.itemNumber = substituteFor
  WHERE ${IS_OF_THE_ORDERS} AND (productId IS NOT NULL
    OR total = (SELECT IFNULL(SUM(amount), 0) FROM invoice_charges WHERE invoiceId = invoices.id))
  ORDER BY date, invoices.id`;

const CLAIMED_SHORT = `
  SELECT invoiceId, productId, SUM(qty) AS qty FROM invoices
  STRAIGHT_JOIN claims ON invoiceId = invoices.id
  STRAIGHT_JOIN claim_lines ON claimId = claims.id
  WHERE ${IS_OF_THE_ORDERS} AND reason = 'short'
  GROUP BY invoiceId, productId`;

const keyOf = ({ invoiceId, productId }) => `${invoiceId} ${productId}`;

/** A Map from the id of each order that has an invoice to the billed lines that `outcomeOf` takes. */
export const loadBilling = async (db, orderIds) => {
  const [[billed], [claimed]] = await Promise.all([
    db.raw(BILLED, { orderIds }),
    db.raw(CLAIMED_SHORT, { orderIds }),
  ]);

  const left = new Map(claimed.map(row => [keyOf(row), Number(row.qty)]));
  const takeMissing = row => {
    const qty = left.get(keyOf(row)) ?? 0;
    const missingQty = clamp(row.qtyShipped, 0, qty);
    left.set(keyOf(row), qty - missingQty);
    return missingQty;
  };

  const toLine = row => ({
    invoiceId: row.invoiceId,
    productId: row.productId,
    product: { equivalenceGroup: row.equivalenceGroup, units: row.units },
    qtyShipped: row.qtyShipped,
    unitPrice: row.unitPrice,
    substituteForId: row.substituteForId,
    missingQty: takeMissing(row),
  });
  return new Map(
    Object.entries(groupBy(billed, 'orderId')).map(([orderId, rows]) => [
      orderId,
      rows.filter(row => row.productId).map(toLine),
    ]),
  );
};
