import groupBy from 'lodash/groupBy.js';

/** The claims that `filter` picks, oldest first, each with its lines. */
export const loadClaims = async (db, filter) => {
  const claims = await db('claims')
    .select('claims.*', 'toteId')
    .leftJoin('receipts', 'receipts.id', 'receiptId')
    .where(filter)
    .orderBy(['claims.createdAt', 'claims.id']);
  if (claims.length === 0) {
    return [];
  }
  const lines = groupBy(
    await db('claim_lines')
      .select('claim_lines.*', 'itemNumber', 'name')
      .join('products', 'products.id', 'productId')
      .whereIn(
        'claimId',
        claims.map(claim => claim.id),
      )
      .orderBy('lineNo'),
    'claimId',
  );
  return claims.map(claim => ({
    ...claim,
    lines: (lines[claim.id] ?? []).map(({ claimId, lineNo, ...line }) => line),
  }));
};
