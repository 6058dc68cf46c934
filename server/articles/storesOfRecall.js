// Where each store stands with a recall, worked out by the code that tells the store itself.
import { toStore, withToday } from '../accounts/accounts.js';
import { loadAnswers, scopeOf, weighAnswers } from './answers.js';
import { loadPurchases } from './purchases.js';

/** The stores that have answered it, or ever bought one of its products. */
const loadCandidates = (db, { id, productIds }) =>
  db('stores')
    .select('stores.*')
    .join(
      db('recall_acknowledgements')
        .select('storeId')
        .where({ articleId: id })
        .union(
          db('invoice_lines')
            .select('storeId')
            .join('invoices', 'invoices.id', 'invoiceId')
            .whereIn('productId', productIds),
        )
        .as('candidates'),
      'storeId',
      'stores.id',
    )
    .orderBy('accountNumber');

const loadStanding = async (db, store, recall) => {
  const purchases = await loadPurchases(
    db,
    withToday(store),
    recall.productIds,
  );
  const { acknowledgement, acknowledgements } = weighAnswers(
    recall,
    await loadAnswers(db, store, [recall.id]),
  );
  return {
    accountNumber: store.accountNumber,
    name: store.name,
    affected: purchases.length > 0,
    acknowledgement,
    acknowledgements,
  };
};

const isWanted = (
  { affected, acknowledgement, acknowledgements },
  answered,
) => {
  if (answered === undefined) {
    return affected || acknowledgements.length > 0;
  }
  return answered ? Boolean(acknowledgement) : affected && !acknowledgement;
};

/** One page of the stores that the recall in `row` affects, or that have answered it. */
export const listStoresOfRecall = async (
  db,
  row,
  { answered, cursor, limit },
) => {
  const links = await db('article_products')
    .select('productId', 'addedAt')
    .where({ articleId: row.id });
  const productIds = links.map(link => link.productId);
  const recall = { ...row, ...scopeOf(row, productIds), links };

  // The cursor counts candidates, so a store that answers meanwhile shifts no page.
  const candidates = await loadCandidates(db, recall);
  const items = [];
  let at = cursor;
  for (; at < candidates.length && items.length < limit; at++) {
    const standing = await loadStanding(db, toStore(candidates[at]), recall);
    if (isWanted(standing, answered)) {
      items.push(standing);
    }
  }
  return { items, nextCursor: at < candidates.length ? String(at) : null };
};
