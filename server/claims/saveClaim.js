// A claim is saved with the `invoiceChecksum` of the ledger that it was worked out from.
import { claimAmount } from '@amberline/rules/claims';
import pick from 'lodash/pick.js';
import { insertAll } from '../database.js';
import { INVOICE_LINE } from '../sync/checksums.js';
import { mapInTurns } from '../workers/mapInTurns.js';

const LINE_COLUMNS = ['productId', 'reason', 'qty', 'lot', 'serial', 'amount'];

const insertLines = async (trx, claimId, lines) =>
  insertAll(
    trx,
    'claim_lines',
    await mapInTurns(lines, (line, at) => ({
      claimId,
      lineNo: at + 1,
      ...pick(line, LINE_COLUMNS),
    })),
  );

export const addClaim = async (trx, claim, lines) => {
  await trx('claims').insert({ ...claim, amount: claimAmount(lines) });
  await insertLines(trx, claim.id, lines);
};

export const changeClaim = async (trx, { id, invoiceChecksum }, lines) => {
  await trx('claims')
    .where({ id })
    .update({ amount: claimAmount(lines), invoiceChecksum });
  await trx('claim_lines').where({ claimId: id }).delete();
  await insertLines(trx, id, lines);
};

/** SQL for whether a claim is open, and its invoice's lines have changed since it was worked out. */
export const IS_BEHIND_INVOICE = `(status = 'open' AND invoiceChecksum <>
  (SELECT IFNULL(SUM(${INVOICE_LINE}), 0) FROM invoice_lines
    WHERE invoice_lines.invoiceId = claims.invoiceId))`;
