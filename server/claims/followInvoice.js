// An open claim is worked out again whenever its invoice changes, and a settled one never is.
// Between them, an invoice's claims for a product never pass what it bills for that product.
import { claimAmount, lossesOf, priceLosses } from '@amberline/rules/claims';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { v7 as uuid } from 'uuid';
import { loadExpectedLines } from '../receiving/queries.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { loadFirstReceipts } from './firstReceipts.js';
import { openLedger } from './ledger.js';
import { loadBareClaims } from './queries.js';
import { addClaim, changeClaim } from './saveClaim.js';

/**
 * What the invoice now bills for a tote's product. A line that has moved to a tote still to come
 * may yet arrive. One that has moved to a tote which was received without it is still this tote's.
 */
const billingOf = (billed, toteId, receiptsByTote) => {
  const wasReceivedWithout = ({ toteId: otherId, productId }) =>
    receiptsByTote[otherId]?.lines.every(
      line => line.productId !== productId || line.expectedQty === 0,
    );
  return (
    billed.find(line => line.toteId === toteId) ??
    billed.find(wasReceivedWithout)
  );
};

const claimFor = (line, { ledger, inTotes, receiptsByTote }) => {
  const billing = billingOf(
    inTotes[line.productId] ?? [],
    line.toteId,
    receiptsByTote,
  );
  if (!billing) {
    return [];
  }
  const expectedQty = Math.min(line.expectedQty, billing.expectedQty);
  const losses = lossesOf({ ...line, expectedQty });
  const unclaimed = ledger.left(line.productId);
  return priceLosses(losses, { ...billing, unclaimed }).map(ledger.take);
};

/** By product id. Only a tote that was received can have a claim. */
const loadInTotes = async (trx, receipts) =>
  groupBy(
    await loadExpectedLines(
      trx,
      receipts.map(receipt => receipt.toteId),
    ),
    'productId',
  );

/** Brings an invoice's open claims up to date, the oldest first. The caller holds the invoice's row. */
export const followInvoice = async (trx, invoiceId) => {
  const [receipts, claims] = await Promise.all([
    loadFirstReceipts(trx, invoiceId),
    loadBareClaims(trx, invoiceId),
  ]);
  const [open, settled] = partition(claims, { status: 'open' });
  const returns = open.filter(claim => !claim.receiptId);
  const claimOf = keyBy(claims, 'receiptId');
  const withLosses = receipts.filter(
    ({ id, lines }) =>
      lines.some(line => lossesOf(line).length > 0) &&
      (!claimOf[id] || claimOf[id].status === 'open'),
  );
  if (returns.length + withLosses.length === 0) {
    return;
  }

  // First, so that a change which lands after any of this reading leaves the claims behind their invoice.
  const ledger = await openLedger(trx, invoiceId, settled);
  const inTotes = await loadInTotes(trx, receipts);
  const { invoiceChecksum } = ledger;
  const receiptsByTote = keyBy(receipts, 'toteId');
  // A return's packs go back whatever the invoice says, so only their worth follows it.
  const followReturn = ({ id, lines }) =>
    changeClaim(trx, { id, invoiceChecksum }, lines.map(ledger.takeShare));
  const followReceipt = async receipt => {
    const claim = claimOf[receipt.id];
    const lines = (
      await mapInTurns(receipt.lines, line =>
        claimFor(line, { ledger, inTotes, receiptsByTote }),
      )
    ).flat();
    if (claim) {
      await changeClaim(trx, { id: claim.id, invoiceChecksum }, lines);
    } else if (claimAmount(lines) !== '0.00') {
      await addClaim(
        trx,
        { id: uuid(), invoiceId, invoiceChecksum, receiptId: receipt.id },
        lines,
      );
    }
  };

  for (const cause of sortBy([...returns, ...withLosses], 'createdAt', 'id')) {
    await (cause.toteId ? followReceipt : followReturn)(cause);
  }
};
