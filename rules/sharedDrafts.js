// What keeps one buyer's edit from undoing another's.
import union from 'lodash/union.js';
import { quantitiesAfter, quantitiesOf } from './orders.js';

const takesAway = ({ add, remove }) => Boolean(remove) || add < 0;

/** Whether the edits put one product in another's place, so that half of them won't do. */
export const isSwap = edits =>
  edits.some(takesAway) && edits.some(edit => edit.add > 0);

/** The first edit whose `seenQty` shows that it would undo, or repeat, work that its author has not seen. */
export const findConflict = (quantities, edits) => {
  const mustMatch = isSwap(edits);
  return edits
    .filter(edit => edit.seenQty !== undefined)
    .find(edit => {
      const now = quantities.get(edit.productId) ?? 0;
      if (mustMatch && takesAway(edit)) {
        return now !== edit.seenQty;
      }
      if (edit.remove) {
        return now > edit.seenQty;
      }
      // Of two typed quantities the later stands, unless the line has come or gone.
      return Boolean(edit.qty) && (now === 0) !== (edit.seenQty === 0);
    });
};

const isSwappedAlready = (quantities, edits) =>
  isSwap(edits) &&
  edits.every(edit =>
    takesAway(edit)
      ? !quantities.has(edit.productId)
      : quantities.get(edit.productId) > (edit.seenQty ?? 0),
  );

// Whoever typed 9 over 10 asked for fewer, even where a colleague has left 5 or none.
const isLoweredAlready = (quantities, { productId, qty, seenQty }) =>
  qty < seenQty && (quantities.get(productId) ?? 0) <= qty;

const withLateChange = (lines, edits) => {
  const quantities = quantitiesOf(lines);
  if (isSwappedAlready(quantities, edits)) {
    return lines;
  }
  const toMake = edits.filter(edit => !isLoweredAlready(quantities, edit));
  return [...quantitiesAfter(lines, toMake)].map(([productId, qty]) => ({
    productId,
    qty,
  }));
};

/**
 * For `changes` that reached their order too late, each a list of edits: every product whose
 * `wanted` quantity is not what was `ordered`.
 */
export const missedBy = (lines, changes) => {
  const ordered = quantitiesOf(lines);
  const wanted = quantitiesOf(changes.reduce(withLateChange, lines));
  return union([...ordered.keys()], [...wanted.keys()])
    .map(productId => ({
      productId,
      ordered: ordered.get(productId) ?? 0,
      wanted: wanted.get(productId) ?? 0,
    }))
    .filter(line => line.ordered !== line.wanted);
};
