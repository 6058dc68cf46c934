// A store's answers to a recall. Each is kept with the recall's scope as its author saw it, and is
// compared with the scope now, so a recall comes back whoever widens it and however they write.
import { gainedSince, standingAnswers } from '@amberline/rules/recalls';
import { max } from 'date-fns/max';
import { versionOf } from '../sync/checksums.js';

const listIn = text =>
  (text ?? '')
    .split(/[\n,;]/)
    .map(item => item.trim())
    .filter(Boolean);

/** What a recall asks a store to look for, from a row with `lotNumbers` and `checkAllLots`. */
export const scopeOf = (row, productIds) => {
  const lotNumbers = listIn(row.lotNumbers);
  // Someone may have written "All lots" or "4400 to 4419" where a lot belongs.
  const areLotsUnclear =
    lotNumbers.length === 0 || lotNumbers.some(lot => /\s|^all$/i.test(lot));
  return {
    lotNumbers,
    productIds,
    checkAllLots: Boolean(row.checkAllLots) || areLotsUnclear,
  };
};

export const saveAnswer = (trx, { scope, ...answer }) =>
  trx('recall_acknowledgements').insert({
    ...answer,
    acknowledgedAt: new Date(),
    lotNumbers: scope.lotNumbers.join('\n'),
    productIds: scope.productIds.join('\n'),
    checkAllLots: scope.checkAllLots,
  });

/** Newest first. */
export const loadAnswers = (db, store, articleIds) =>
  db({ answer: 'recall_acknowledgements' })
    .select('answer.*', 'displayName')
    .join('users', 'users.id', 'userId')
    .where('answer.storeId', store.id)
    .whereIn('articleId', articleIds)
    .orderBy('answer.id', 'desc');

/** When a recall `gained` that, as near as its row and `links` tell. */
const timeOf = (gained, { updatedAt, links }) => {
  const gainedIds = new Set(gained.productIds);
  return max([
    updatedAt,
    ...links
      .filter(link => gainedIds.has(link.productId))
      .map(link => link.addedAt),
  ]);
};

/** All of a recall's answers, the one that stands for the store, and if none does, what it has gained since the last. */
export const weighAnswers = (recall, rows) => {
  const gains = rows.map(row =>
    gainedSince(scopeOf(row, listIn(row.productIds)), recall),
  );
  const acknowledgements = rows.map((row, at) => ({
    qtyFound: row.qtyFound,
    userId: row.userId,
    acknowledgedBy: row.displayName,
    acknowledgedAt: row.acknowledgedAt,
    isOutdated: Boolean(gains[at]),
  }));
  const [acknowledgement = null] = standingAnswers(acknowledgements);
  const gained = !acknowledgement && gains[0];
  return {
    acknowledgement,
    acknowledgements,
    gained: gained
      ? { ...gained, at: timeOf(gained, recall), version: versionOf(gained) }
      : null,
  };
};
