// What a buyer must see before an order goes in.

const factsOf = line =>
  line && { qty: line.qty, unitPrice: line.unitPrice, status: line.status };

const isShort = line => line.product.price.qtyAvailable < line.qty;

const differences = (before, line) =>
  [
    before.unitPrice !== line.unitPrice && 'price',
    before.status !== line.status && 'status',
    before.qty !== line.qty && 'qty',
  ].filter(Boolean);

const changeIn = ({ line, added, seen, confirm }) => {
  if (!seen) {
    return {
      was: null,
      reasons: isShort(line) ? ['added', 'short'] : ['added'],
    };
  }
  // Confirming accepts all that the buyer was shown, and nothing else.
  const references = confirm ? [seen] : [seen, added];
  const earlier = field =>
    references.find(before => before[field] !== line[field])?.[field] ??
    line[field];
  const was = {
    qty: seen.qty,
    unitPrice: earlier('unitPrice'),
    status: earlier('status'),
  };
  const acceptedShort = confirm && !(seen.qtyAvailable >= seen.qty);
  const shortage = isShort(line) && !acceptedShort ? ['short'] : [];
  return { was, reasons: [...differences(was, line), ...shortage] };
};

/**
 * Compares the draft's `lines` at today's prices with the `stored` ones, as they were added,
 * and with those `shown` to the buyer. A caller that sends no `shown` has seen today's lines.
 */
export const findChanges = ({ lines, stored, shown = lines, confirm }) => {
  const seenById = new Map(shown.map(line => [line.productId, line]));
  const present = new Set(lines.map(line => line.productId));

  const changed = lines.map((line, index) => ({
    productId: line.productId,
    now: { ...factsOf(line), qtyAvailable: line.product.price.qtyAvailable },
    ...changeIn({
      line,
      added: stored[index],
      seen: seenById.get(line.productId),
      confirm,
    }),
  }));
  const removed = shown
    .filter(line => !present.has(line.productId))
    .map(line => ({
      productId: line.productId,
      now: null,
      was: factsOf(line),
      reasons: ['removed'],
    }));

  return [...changed, ...removed].filter(change => change.reasons.length > 0);
};
