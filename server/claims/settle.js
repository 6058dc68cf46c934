import { dollars, toCents } from '@amberline/rules/money';
import { badInput, found, Refusal } from '../http/errors.js';
import { followPortalInvoice } from '../invoices/followPortal.js';
import { touchInvoice } from '../invoices/queries.js';
import { followInvoice } from './followInvoice.js';
import { loadClaim } from './queries.js';
import { IS_BEHIND_INVOICE } from './saveClaim.js';

/** A settled claim stays as it was settled. Saying the same again is no fault. */
const checkRepeat = (
  claim,
  { status, creditedAmount = claim.creditedAmount },
) => {
  if (status !== claim.status || creditedAmount !== claim.creditedAmount) {
    const outcome =
      claim.status === 'credited'
        ? `credited with ${dollars(claim.creditedAmount)}`
        : claim.status;
    throw new Refusal(
      409,
      'claim_settled',
      `This claim has already been ${outcome}.`,
    );
  }
};

/** Takes the claim's invoice, and answers with the claim's row as that invoice now stands. */
const lockClaim = async (trx, id) => {
  const claimRow = () => trx('claims').where({ id }).first('*');
  await touchInvoice(trx, trx('claims').select('invoiceId').where({ id }));
  const claim = found(
    await claimRow().select({ isBehind: trx.raw(IS_BEHIND_INVOICE) }),
    'claim',
  );
  if (!claim.isBehind) {
    return claim;
  }
  await followPortalInvoice(trx, claim.invoiceId);
  return claimRow();
};

export const settleClaim = async (trx, id, { seenAmount, ...outcome }) => {
  const claim = await lockClaim(trx, id);
  if (claim.status !== 'open') {
    return checkRepeat(claim, outcome);
  }
  if (seenAmount && seenAmount !== claim.amount) {
    throw new Refusal(
      409,
      'claim_changed',
      `This claim is now for ${dollars(claim.amount)}, so it was not settled.`,
      { claim: await loadClaim(trx, id) },
    );
  }

  const most = outcome.status === 'credited' ? claim.amount : '0.00';
  const { status, creditedAmount = most, note = null } = outcome;
  if (toCents(creditedAmount) > toCents(most)) {
    throw badInput(
      `creditedAmount: A ${status} claim for ${dollars(claim.amount)} can have up to ${dollars(most)}.`,
    );
  }
  await trx('claims')
    .where({ id })
    .update({
      status,
      creditedAmount,
      wholesalerNote: note,
      settledAt: trx.fn.now(3),
    });
  // What a declined claim had taken is free for the others.
  if (status === 'declined') {
    await followInvoice(trx, claim.invoiceId);
  }
};
