// What a buyer must see before an order goes in.
import keyBy from 'lodash/keyBy.js';
import { mapInTurns } from '../workers/mapInTurns.js';

const factsOf = ({ qty, unitPrice, status }) => ({ qty, unitPrice, status });

const differences = (was, now) =>
  [
    was.unitPrice !== now.unitPrice && 'price',
    was.status !== now.status && 'status',
    was.qty !== now.qty && 'qty',
  ].filter(Boolean);

// Where the screen already showed today's price or status, the news is that it was added at another.
const beforeReview = (seen, added, now) => ({
  qty: seen.qty,
  unitPrice:
    seen.unitPrice === now.unitPrice ? added.unitPrice : seen.unitPrice,
  status: seen.status === now.status ? added.status : seen.status,
});

const changeIn = ({ now, added, seen, confirm }) => {
  const shortage = now.qtyAvailable < now.qty ? ['short'] : [];
  if (!seen) {
    return { was: null, reasons: ['added', ...shortage] };
  }
  if (!confirm) {
    const was = beforeReview(seen, added, now);
    return { was, reasons: [...differences(was, now), ...shortage] };
  }
  // Confirming accepts all that the buyer was shown, and nothing else.
  const isWorse = now.qty > seen.qty || now.qtyAvailable < seen.qtyAvailable;
  return {
    was: factsOf(seen),
    reasons: [...differences(seen, now), ...(isWorse ? shortage : [])],
  };
};

/**
 * Compares the draft's `lines` at today's prices with the `stored` ones, as they were added,
 * and with those `shown` to the buyer. A caller that sends no `shown` has seen today's lines.
 */
export const findChanges = async ({
  lines,
  stored,
  shown = lines,
  confirm,
}) => {
  const [current, added, seen] = await mapInTurns(
    [lines, stored, shown],
    list => keyBy(list, 'productId'),
  );

  const changed = await mapInTurns(lines, line => {
    const { productId, product } = line;
    const now = { qtyAvailable: product.price.qtyAvailable, ...factsOf(line) };
    return {
      productId,
      now,
      ...changeIn({
        now,
        added: added[productId],
        seen: seen[productId],
        confirm,
      }),
    };
  });
  const removed = shown
    .filter(line => !current[line.productId])
    .map(line => ({
      productId: line.productId,
      now: null,
      was: factsOf(line),
      reasons: ['removed'],
    }));

  return [...changed, ...removed].filter(change => change.reasons.length > 0);
};

/** Which of the PO number and the note are not as the buyer was shown them. */
export const findChangedDetails = (order, shownDetails = {}) =>
  Object.keys(shownDetails).filter(
    field => (order[field] ?? '') !== (shownDetails[field] ?? ''),
  );
