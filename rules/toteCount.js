// A clerk's count of one tote, and the steps that change it. Each step answers with a new count.
//
// A count is `{ lines, unknownItems, note }`. Its lines, by product id, are
// `{ receivedQty, damagedQty, units }`, with the `product` too if the tote shouldn't hold it.
// `units` are the lots that scans revealed: `{ lot, expiry, serial, qty }`.

import { claimAmount } from './receiving.js';

export const EMPTY_COUNT = { lines: {}, unknownItems: [], note: '' };

export const NOT_COUNTED = { receivedQty: 0, damagedQty: 0, units: [] };

export const countedLine = (count, productId) =>
  count?.lines[productId] ?? NOT_COUNTED;

export const expectedIn = (tote, productId) =>
  tote.lines.find(line => line.productId === productId)?.expectedQty ?? 0;

export const hasSerial = (count, product, serial) =>
  product.serialized &&
  Boolean(serial) &&
  countedLine(count, product.id).units.some(unit => unit.serial === serial);

const withLine = (count, productId, changes) => ({
  ...count,
  lines: {
    ...count.lines,
    [productId]: { ...countedLine(count, productId), ...changes },
  },
});

const withUnit = (units, unit) => {
  if (!unit.lot && !unit.expiry && !unit.serial) {
    return units;
  }
  const same = units.find(
    ({ lot, expiry, serial }) =>
      lot === unit.lot && expiry === unit.expiry && serial === unit.serial,
  );
  return [
    ...units.filter(other => other !== same),
    { ...unit, qty: unit.qty + (same?.qty ?? 0) },
  ];
};

export const addScan = (count, tote, { product, scan, qty }) => {
  const { receivedQty, units } = countedLine(count, product.id);
  const serial = product.serialized ? scan.serial : null;
  return withLine(count, product.id, {
    receivedQty: receivedQty + qty,
    units: withUnit(units, { lot: scan.lot, expiry: scan.expiry, serial, qty }),
    product: expectedIn(tote, product.id) > 0 ? undefined : product,
  });
};

const firstUnits = (units, total) => {
  const kept = [];
  let room = total;
  for (const unit of units) {
    if (room > 0) {
      kept.push({ ...unit, qty: Math.min(unit.qty, room) });
    }
    room -= unit.qty;
  }
  return kept;
};

// Lowering a quantity forgets the latest scans, so those packs can be scanned again.
const atQuantity = ({ damagedQty, units }, receivedQty) => ({
  receivedQty,
  damagedQty: Math.min(damagedQty, receivedQty),
  units: firstUnits(units, receivedQty),
});

export const setReceived = (count, productId, receivedQty) =>
  withLine(
    count,
    productId,
    atQuantity(countedLine(count, productId), receivedQty),
  );

/** A damaged pack did arrive, so it counts as received. */
export const setDamaged = (count, productId, damagedQty) =>
  withLine(count, productId, {
    damagedQty,
    receivedQty: Math.max(
      countedLine(count, productId).receivedQty,
      damagedQty,
    ),
  });

export const receiveWholeTote = (count, tote) => {
  const lines = { ...count.lines };
  for (const { productId, expectedQty } of tote.lines) {
    lines[productId] = atQuantity(countedLine(count, productId), expectedQty);
  }
  return { ...count, lines };
};

/** The products that were counted though the tote shouldn't hold them. */
export const unexpectedProducts = (count, tote) =>
  Object.values(count?.lines ?? {})
    .filter(line => line.product && line.receivedQty > 0)
    .map(line => line.product)
    .filter(product => !tote.lines.some(line => line.productId === product.id));

const receiptLines = (count, tote) =>
  [
    ...unexpectedProducts(count, tote).map(product => ({
      productId: product.id,
      product,
      expectedQty: 0,
    })),
    ...tote.lines,
  ].map(line => ({
    ...line,
    ...countedLine(count, line.productId),
    product: line.product,
  }));

/** The tote as it will be once this count is its receipt. A recount claims nothing. */
export const asReceived = (count, tote) => {
  const lines = receiptLines(count, tote);
  const amount = tote.status === 'received' ? '0.00' : claimAmount(lines);
  const claim = amount === '0.00' ? null : { amount, status: 'open' };
  return {
    ...tote,
    status: 'received',
    note: count.note,
    unknownItems: count.unknownItems,
    lines,
    claim,
  };
};
