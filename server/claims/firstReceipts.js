import groupBy from 'lodash/groupBy.js';

const FIRST_RECEIPTS = `
  SELECT receipt.id, receipt.toteId, receipt.createdAt,
    line.productId, expectedQty, receivedQty, damagedQty, lot, serial, qty, claimReason
  FROM totes
  STRAIGHT_JOIN receipts receipt ON receipt.toteId = totes.id AND NOT isRecount
  LEFT JOIN receipt_lines line ON line.receiptId = receipt.id
  LEFT JOIN packs pack
    ON pack.receiptId = line.receiptId AND pack.productId = line.productId AND claimReason IS NOT NULL
  WHERE invoiceId = ? ORDER BY line.id, pack.id`;

const groupsOf = (rows, keyOf) => Object.values(groupBy(rows, keyOf));

const toLine = rows => ({
  toteId: rows[0].receipt.toteId,
  ...rows[0].line,
  units: rows.map(row => row.pack).filter(pack => pack.claimReason),
});

const toReceipt = rows => ({
  ...rows[0].receipt,
  lines: groupsOf(
    rows.filter(row => row.line.productId),
    row => row.line.productId,
  ).map(toLine),
});

/** The receipts that stand for an invoice's totes. A line's `units` are only the packs that it claims. */
export const loadFirstReceipts = async (trx, invoiceId) => {
  const [rows] = await trx
    .raw(FIRST_RECEIPTS, [invoiceId])
    .options({ nestTables: true });
  return groupsOf(rows, row => row.receipt.id).map(toReceipt);
};
