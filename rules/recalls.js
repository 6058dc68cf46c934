// A notice and a barcode may write one lot differently: "ac-016581" and "AC016581".
const lotKey = lot =>
  lot
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+/, '');

export const namesLot = ({ lotNumbers }, lot) =>
  Boolean(lot) && lotNumbers.some(listed => lotKey(listed) === lotKey(lot));

/**
 * What the open recalls mean for a pack: `{ recall, isCertain }`, or null if it is clear. It is
 * certain if a recall names the pack's lot, and needs checking if either lot is unknown.
 * Without `openRecalls` no pack is clear, and the answer has no `recall`.
 */
export const recallOfPack = (openRecalls, productId, lot) => {
  if (!openRecalls) {
    return { recall: null, isCertain: false };
  }
  const recalls = openRecalls.filter(recall =>
    recall.productIds.includes(productId),
  );
  const certain = recalls.find(recall => namesLot(recall, lot));
  const recall =
    certain ?? recalls.find(({ checkAllLots }) => checkAllLots || !lot);
  return recall ? { recall, isCertain: Boolean(certain) } : null;
};

export const awaitsAcknowledgement = recall =>
  recall.affected && !recall.isTerminated && !recall.acknowledgement;
