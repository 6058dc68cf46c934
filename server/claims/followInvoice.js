// An open claim is worked out again whenever its invoice changes, and a settled one never is.
// Between them, an invoice's claims for a product never pass what it bills for that product.
import {
  claimAmount,
  lossesOf,
  priceLosses,
  upToQty,
} from '@amberline/rules/claims';
import { toCents, toMoney } from '@amberline/rules/money';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { v7 as uuid } from 'uuid';
import { insertAll } from '../database.js';
import { loadExpectedLines } from '../receiving/queries.js';
import { selectReceipts, withLines } from '../receiving/receipts.js';
import { INVOICE_LINE } from '../sync/checksums.js';
import { loadClaims } from './queries.js';

const INVOICE_CHECKSUM = `(SELECT IFNULL(SUM(${INVOICE_LINE}), 0) FROM invoice_lines
  WHERE invoice_lines.invoiceId = claims.invoiceId)`;

/** By product, the `qty` and `cents` that are billed and not yet credited. */
const uncredited = (billedByProduct, claims) => {
  const credited = groupBy(
    claims
      .filter(claim => claim.status === 'credited')
      .flatMap(claim => claim.lines),
    'productId',
  );
  return mapValues(billedByProduct, (billed, productId) => ({
    qty: sumBy(billed, 'expectedQty') - sumBy(credited[productId], 'qty'),
    cents:
      sumBy(billed, line => toCents(line.billed)) -
      sumBy(credited[productId], line => toCents(line.amount)),
  }));
};

/**
 * What the invoice now bills for a tote's product. A line that has moved to a tote still to come
 * may yet arrive. One that has moved to a tote which was received without it is still this tote's.
 */
const billingOf = (billed, toteId, receipts) => {
  const wasReceivedWithout = ({ toteId: otherId, productId }) =>
    receipts
      .find(receipt => receipt.toteId === otherId)
      ?.lines.every(
        line => line.productId !== productId || line.expectedQty === 0,
      );
  return (
    billed.find(line => line.toteId === toteId) ??
    billed.find(wasReceivedWithout)
  );
};

/** A receipt line's part of a claim, which it takes out of what is `left`. */
const claimFrom = (left, line, billing) => {
  const expectedQty = Math.min(line.expectedQty, billing.expectedQty);
  const losses = upToQty(lossesOf({ ...line, expectedQty }), left.qty);
  return priceLosses(losses, billing).map(loss => {
    const cents = Math.max(Math.min(toCents(loss.amount), left.cents), 0);
    left.qty -= loss.qty;
    left.cents -= cents;
    return { ...loss, amount: toMoney(cents) };
  });
};

const saveClaim = async (trx, claim, lines) => {
  await trx('claims')
    .insert({ ...claim, amount: claimAmount(lines) })
    .onConflict()
    .merge(['amount']);
  await trx('claims')
    .where({ id: claim.id })
    .update({ invoiceChecksum: trx.raw(INVOICE_CHECKSUM) });
  await trx('claim_lines').where({ claimId: claim.id }).delete();
  await insertAll(
    trx,
    'claim_lines',
    lines.map((line, at) => ({ ...line, claimId: claim.id, lineNo: at + 1 })),
  );
};

/** Brings the claims of an invoice's receipts up to date. The caller holds the invoice's row. */
export const followInvoice = async (trx, invoiceId) => {
  const receipts = await withLines(
    trx,
    await selectReceipts(trx)
      .join('totes', 'totes.id', 'toteId')
      .where({ invoiceId, isRecount: false })
      .orderBy(['receipts.createdAt', 'receipts.id']),
  );
  if (!receipts.some(({ lines }) => lines.flatMap(lossesOf).length > 0)) {
    return;
  }
  const claims = await loadClaims(trx, { invoiceId });
  const billed = groupBy(
    await loadExpectedLines(
      trx,
      await trx('totes').where({ invoiceId }).pluck('id'),
    ),
    'productId',
  );
  const left = uncredited(billed, claims);

  for (const { id: receiptId, toteId, lines: counted } of receipts) {
    const claim = claims.find(other => other.receiptId === receiptId);
    if (claim && claim.status !== 'open') {
      continue;
    }
    const lines = counted.flatMap(line => {
      const billing = billingOf(billed[line.productId] ?? [], toteId, receipts);
      return billing ? claimFrom(left[line.productId], line, billing) : [];
    });
    if (claim || claimAmount(lines) !== '0.00') {
      const id = claim?.id ?? uuid();
      await saveClaim(trx, { id, invoiceId, receiptId }, lines);
    }
  }
};

/** The ids of invoices whose lines have changed since an open claim was worked out from them. */
export const invoicesAheadOfClaims = db =>
  db('claims')
    .where({ status: 'open' })
    .whereRaw(`invoiceChecksum <> ${INVOICE_CHECKSUM}`)
    .pluck('invoiceId');
