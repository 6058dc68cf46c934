// A claim is saved with a checksum of the invoice that it was worked out from.
import { claimAmount } from '@amberline/rules/claims';
import pick from 'lodash/pick.js';
import { insertAll } from '../database.js';
import { INVOICE_LINE } from '../sync/checksums.js';
import { mapInTurns } from '../workers/mapInTurns.js';

const INVOICE_CHECKSUM = `(SELECT IFNULL(SUM(${INVOICE_LINE}), 0) FROM invoice_lines
  WHERE invoice_lines.invoiceId = claims.invoiceId)`;

const LINE_COLUMNS = ['productId', 'reason', 'qty', 'lot', 'serial', 'amount'];

export const saveClaim = async (trx, claim, lines) => {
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
    await mapInTurns(lines, (line, at) => ({
      claimId: claim.id,
      lineNo: at + 1,
      ...pick(line, LINE_COLUMNS),
    })),
  );
};

/** SQL for whether a claim is open, and its invoice's lines have changed since it was worked out. */
export const IS_BEHIND_INVOICE = `(status = 'open' AND invoiceChecksum <> ${INVOICE_CHECKSUM})`;
