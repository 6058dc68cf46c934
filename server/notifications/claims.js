import { describeSettlement } from '@amberline/rules/claims';
import { storeInvoices } from '../invoices/queries.js';

/** Tells how each claim was settled. It opens the `claimId`. */
export const aboutClaims = async (db, store, since) => {
  const claims = await storeInvoices(db, store)
    .select('claims.*', 'number', 'orderId')
    .joinRaw('STRAIGHT_JOIN claims ON invoiceId = invoices.id')
    .where('settledAt', '>', since);
  return claims.map(claim => ({
    id: `${claim.id}:${claim.status}`,
    topic: 'orderStatus',
    subjectId: claim.orderId ?? claim.invoiceId,
    claimId: claim.id,
    title: `${describeSettlement(claim)}, on invoice ${claim.number}`,
    createdAt: claim.settledAt,
  }));
};
