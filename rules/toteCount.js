// What a clerk has counted in one container, and the steps that change it. Each step answers with
// a new count. A count knows nothing of the invoice, so no change to the invoice can alter it.

/**
 * @typedef {object} Count
 * @property {Record<string, CountedLine>} lines - By product id.
 * @property {{ code, note }[]} unknownItems - Codes that match no product.
 * @property {Record<string, boolean>} claimChoices - Whether to claim a lot, where the clerk has said.
 * @property {string} note
 *
 * @typedef {object} CountedLine
 * @property {object} product - Enough to name it, should the invoice not.
 * @property {{ lot, expiry, serial, qty }[]} packs - Counted one by one. Those that are alike share an item.
 * @property {number} trustedQty - Taken on the invoice's word. A scan takes the place of one of these.
 * @property {number} damagedQty - How many of them all are damaged.
 * @property {number} [damagedApartQty] - How many of those the clerk has said are not claimed for their lot too.
 */
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { upToQty } from './claims.js';

export const EMPTY_COUNT = {
  lines: {},
  unknownItems: [],
  claimChoices: {},
  note: '',
};

const NOT_COUNTED = { packs: [], trustedQty: 0, damagedQty: 0 };

const UNMARKED = { lot: null, expiry: null, serial: null };

// A count is saved at every scan, so it keeps little of each product.
const NAMING_FIELDS = [
  'id',
  'itemNumber',
  'name',
  'ndc',
  'upc',
  'size',
  'packQty',
  'manufacturer',
  'deaSchedule',
  'refrigerated',
];

/** Whether a scan told anything about the pack but its product. */
export const isMarked = ({ lot, expiry, serial }) =>
  Boolean(lot || expiry || serial);

const areAlike = (pack, other) =>
  pack.lot === other.lot &&
  pack.expiry === other.expiry &&
  pack.serial === other.serial;

export const countedLine = (count, productId) =>
  count?.lines[productId] ?? NOT_COUNTED;

/** A damaged pack did arrive, whether or not it has been scanned yet. */
export const receivedQtyOf = ({ packs, trustedQty, damagedQty }) =>
  Math.max(sumBy(packs, 'qty') + trustedQty, damagedQty);

export const countedQty = (count, productId) =>
  receivedQtyOf(countedLine(count, productId));

export const totalCounted = count =>
  sumBy(Object.values(count?.lines ?? {}), receivedQtyOf);

/** Adds `qty` packs like this one, or takes them out if it is negative. */
const withPacks = (packs, pack, qty) =>
  (packs.some(other => areAlike(other, pack))
    ? packs.map(other =>
        areAlike(other, pack) ? { ...other, qty: other.qty + qty } : other,
      )
    : [...packs, { ...pack, qty }]
  ).filter(other => other.qty > 0);

/** All that a line received: its marked packs, and then the rest as one item. */
export const packsOf = line => {
  const marked = line.packs.filter(isMarked);
  return withPacks(
    marked,
    UNMARKED,
    receivedQtyOf(line) - sumBy(marked, 'qty'),
  );
};

const changeLine = (count, product, changesTo) => {
  const line = countedLine(count, product.id);
  return {
    ...count,
    lines: {
      ...count.lines,
      [product.id]: {
        product: pick(product, NAMING_FIELDS),
        ...line,
        ...changesTo(line),
      },
    },
  };
};

export const addScan = (count, { product, scan, qty }) =>
  changeLine(count, product, ({ packs, trustedQty }) => ({
    packs: withPacks(
      packs,
      {
        lot: scan.lot,
        expiry: scan.expiry,
        serial: product.serialized ? scan.serial : null,
      },
      qty,
    ),
    trustedQty: Math.max(trustedQty - qty, 0),
  }));

export const setDamaged = (count, product, damagedQty) =>
  changeLine(count, product, () => ({ damagedQty }));

export const setDamagedApart = (count, product) =>
  changeLine(count, product, line => ({ damagedApartQty: line.damagedQty }));

// What is least known goes first: the trusted, then the unmarked, then the latest scans.
const cutTo = ({ packs, trustedQty, damagedQty }, qty) => {
  const kept = upToQty(
    [...packs.filter(isMarked), ...packs.filter(pack => !isMarked(pack))],
    qty,
  );
  return {
    packs: kept,
    trustedQty: Math.min(trustedQty, qty - sumBy(kept, 'qty')),
    damagedQty: Math.min(damagedQty, qty),
  };
};

/** Whether going down to `qty` leaves some packs and not others, so that the clerk must say which. */
export const needsChoice = (line, qty) =>
  qty > 0 && qty < receivedQtyOf(line) && packsOf(line).length > 1;

export const setReceived = (count, product, qty) =>
  changeLine(count, product, line => {
    const cut = cutTo(line, qty);
    const missing = qty - sumBy(cut.packs, 'qty') - cut.trustedQty;
    return { ...cut, packs: withPacks(cut.packs, UNMARKED, missing) };
  });

/** Takes out one pack, of an item of `packsOf`. */
export const takeOut = (count, product, pack) =>
  changeLine(count, product, line =>
    cutTo(
      isMarked(pack)
        ? { ...line, packs: withPacks(line.packs, pack, -1) }
        : line,
      receivedQtyOf(line) - 1,
    ),
  );

export const receiveWhole = (count, { lines }) =>
  lines.reduce(
    (soFar, { product, expectedQty }) =>
      changeLine(soFar, product, line => {
        const cut = cutTo(line, expectedQty);
        return { ...cut, trustedQty: expectedQty - sumBy(cut.packs, 'qty') };
      }),
    count,
  );

export const addUnknown = (count, code) =>
  count.unknownItems.some(item => item.code === code)
    ? count
    : { ...count, unknownItems: [...count.unknownItems, { code, note: '' }] };

export const noteUnknown = (count, code, note) => ({
  ...count,
  unknownItems: count.unknownItems.map(item =>
    item.code === code ? { code, note } : item,
  ),
});

export const removeUnknown = (count, code) => ({
  ...count,
  unknownItems: count.unknownItems.filter(item => item.code !== code),
});
