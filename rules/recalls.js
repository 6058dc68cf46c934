import once from 'lodash/once.js';

// A notice and a barcode may write one lot differently: "ac-016581" and "AC016581".
const lotKey = lot =>
  lot
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+/, '');

// Whoever typed a notice may have misread a label: O for 0, or I or L for 1.
const lookOf = lot => lotKey(lot.replace(/o/gi, '0').replace(/[il]/gi, '1'));

/** Answers a function that says whether the recall names a lot. */
export const lotsNamedBy = ({ lotNumbers }, keyOf = lotKey) => {
  // Most recalls are never asked about one.
  const keys = once(() => new Set(lotNumbers.map(keyOf)));
  return lot => Boolean(lot) && keys().has(keyOf(lot));
};

/**
 * What the open recalls mean for a pack: `{ recall, isCertain }`, or null if it is clear. It is
 * certain if a recall names the pack's lot, and needs checking if either lot is unknown or they look alike.
 * Without `openRecalls` no pack is clear, and the answer has no `recall`.
 */
export const recallOfPack = (openRecalls, productId, lot) => {
  if (!openRecalls) {
    return { recall: null, isCertain: false };
  }
  const recalls = openRecalls.filter(recall =>
    recall.productIds.includes(productId),
  );
  const certain = recalls.find(recall => lotsNamedBy(recall)(lot));
  const recall =
    certain ??
    recalls.find(
      open => open.checkAllLots || !lot || lotsNamedBy(open, lookOf)(lot),
    );
  return recall ? { recall, isCertain: Boolean(certain) } : null;
};

export const awaitsAcknowledgement = recall =>
  recall.affected && !recall.isTerminated && !recall.acknowledgement;

/** The `{ lotNumbers, productIds, checkAllLots }` that a recall has gained over what it was `before`, or null. */
export const gainedSince = (before, recall) => {
  const knownLots = new Set(before.lotNumbers.map(lotKey));
  const lotNumbers = recall.lotNumbers.filter(
    lot => !knownLots.has(lotKey(lot)),
  );
  const knownIds = new Set(before.productIds);
  const productIds = recall.productIds.filter(id => !knownIds.has(id));
  const checkAllLots = recall.checkAllLots && !before.checkAllLots;
  return lotNumbers.length > 0 || productIds.length > 0 || checkAllLots
    ? { lotNumbers, productIds, checkAllLots }
    : null;
};

/**
 * Of a store's answers, newest first: each person's last one to the recall as it now is. The highest
 * count leads, so that someone who finds none never hides what a colleague has already pulled.
 */
export const standingAnswers = answers =>
  answers
    .filter(answer => !answer.isOutdated)
    .filter(
      (answer, _at, current) =>
        answer === current.find(({ userId }) => userId === answer.userId),
    )
    .sort((a, b) => b.qtyFound - a.qtyFound);

export const answersDiffer = answers =>
  new Set(standingAnswers(answers).map(answer => answer.qtyFound)).size > 1;
