// No tote is ever deleted: even one that the invoice no longer names may have a receipt, or one on
// its way from a tablet that is offline.
import { NO_TOTE } from '@amberline/rules/receiving';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { v7 as uuid } from 'uuid';

const toteIdFor = async (trx, invoiceId, barcode) => {
  await trx('totes')
    .insert({ id: uuid(), invoiceId, barcode })
    .onConflict()
    .merge(['barcode']);
  return (await trx('totes').where({ invoiceId, barcode }).first()).id;
};

const CAME_EMPTY = `totes.status = 'received' AND NOT EXISTS (
  SELECT 1 FROM receipts JOIN receipt_lines ON receiptId = receipts.id
  WHERE receipts.toteId = totes.id AND receivedQty > 0)`;

/**
 * A new label on the products of a label that has gone is the same tote, and keeps its count, its
 * receipt and its claim. But if nothing arrived the first time, it is a second delivery.
 */
const relabelTotes = async (trx, invoiceId, linesByLabel) => {
  const gone = groupBy(
    await trx('invoice_lines')
      .distinct('toteId', 'productId')
      .join('totes', 'totes.id', 'toteId')
      .where('totes.invoiceId', invoiceId)
      .whereNotIn('barcode', Object.keys(linesByLabel))
      .whereRaw(`NOT (${CAME_EMPTY})`),
    'productId',
  );
  const relabelled = new Set();
  for (const [barcode, lines] of Object.entries(linesByLabel)) {
    const inCommon = countBy(
      uniqBy(lines, 'productId')
        .flatMap(line => gone[line.productId] ?? [])
        .filter(line => !relabelled.has(line.toteId)),
      'toteId',
    );
    const id = maxBy(Object.keys(inCommon), toteId => inCommon[toteId]);
    if (id && !(await trx('totes').where({ invoiceId, barcode }).first())) {
      await trx('totes').where({ id }).update({ barcode });
      relabelled.add(id);
    }
  }
};

/** Makes the totes that the lines name, while the invoice still has its old lines. Answers with their ids by label. */
export const saveTotes = async (trx, invoiceId, lines) => {
  const linesByLabel = groupBy(
    lines.filter(line => line.toteBarcode || line.qtyShipped > 0),
    line => line.toteBarcode ?? NO_TOTE,
  );
  await relabelTotes(trx, invoiceId, linesByLabel);
  const ids = new Map();
  for (const barcode of Object.keys(linesByLabel)) {
    ids.set(barcode, await toteIdFor(trx, invoiceId, barcode));
  }
  return ids;
};

const looseLines = db =>
  db('invoice_lines').whereNull('toteId').whereNot({ qtyShipped: 0 });

/** Goods with no tote get one that stands for them. A correction joins the tote that holds its product. */
export const placeLooseLines = async (trx, invoiceId) => {
  const loose = await looseLines(trx).where({ invoiceId });
  if (loose.some(line => line.qtyShipped > 0)) {
    await looseLines(trx)
      .where({ invoiceId })
      .where('qtyShipped', '>', 0)
      .update({ toteId: await toteIdFor(trx, invoiceId, NO_TOTE) });
  }
  for (const { lineNo, productId } of loose.filter(
    line => line.qtyShipped < 0,
  )) {
    const corrected = await trx('invoice_lines')
      .where({ invoiceId, productId })
      .where('qtyShipped', '>', 0)
      .orderBy('qtyShipped', 'desc')
      .first('toteId');
    if (corrected) {
      await trx('invoice_lines').where({ invoiceId, lineNo }).update(corrected);
    }
  }
};

/** The ids of the invoices since a date that have lines for `placeLooseLines`. */
export const invoicesWithLooseLines = (db, since) =>
  db('stores')
    .distinct()
    .joinRaw('STRAIGHT_JOIN invoices ON storeId = stores.id')
    .joinRaw('STRAIGHT_JOIN invoice_lines loose ON invoiceId = invoices.id')
    .where('date', '>=', since)
    .whereNull('toteId')
    .whereNot({ qtyShipped: 0 })
    .whereRaw(
      `EXISTS (SELECT 1 FROM invoice_lines WHERE invoiceId = loose.invoiceId
        AND productId = loose.productId AND qtyShipped > 0)`,
    )
    .pluck('invoiceId');
