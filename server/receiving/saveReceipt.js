import { isOverage } from '@amberline/rules/receiving';
import { min } from 'date-fns/min';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { v7 as uuid } from 'uuid';
import { followInvoice } from '../claims/followInvoice.js';
import { loadClaimedPacks, packKey } from '../claims/queries.js';
import { insertAll } from '../database.js';
import { badInput } from '../http/errors.js';
import { touchInvoice } from '../invoices/queries.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { findTote, loadExpectedLines } from './queries.js';

const checkedUnits = (product, { units, receivedQty }) => {
  if (!product) {
    throw badInput('A line names a product that is not in the catalog.');
  }
  if (units.reduce((total, unit) => total + unit.qty, 0) > receivedQty) {
    throw badInput(`${product.name} lists more units than were received.`);
  }
  if (!product.serialized) {
    return units.map(unit => ({ ...unit, serial: null }));
  }
  const serials = units.map(unit => unit.serial).filter(Boolean);
  if (new Set(serials).size < serials.length) {
    throw badInput(`${product.name} lists a serial number twice.`);
  }
  return units;
};

/** What the invoice lists, but no more than the clerk was `shown`: it may have grown since. */
const loadSeenLines = async (trx, toteId, shown) => {
  const invoiced = await loadExpectedLines(trx, [toteId]);
  const seen = keyBy(shown ?? invoiced, 'productId');
  return invoiced
    .map(({ productId, expectedQty }) => ({
      productId,
      expectedQty: Math.min(expectedQty, seen[productId]?.expectedQty ?? 0),
    }))
    .filter(line => line.expectedQty > 0);
};

const withCheckedUnits = async (trx, lines) => {
  if (lines.length === 0) {
    return [];
  }
  const rows = await trx('products')
    .select('id', 'name', 'serialized')
    .whereIn(
      'id',
      lines.map(line => line.productId),
    );
  const products = new Map(rows.map(row => [row.id, row]));
  return mapInTurns(lines, line => ({
    ...line,
    units: checkedUnits(products.get(line.productId), line),
  }));
};

// An expected product that the receipt doesn't name was not received.
const compareWithExpected = async (trx, toteId, { lines, shown }) => {
  const expected = keyBy(await loadSeenLines(trx, toteId, shown), 'productId');
  // An expected product is in the catalog, so without units it has nothing to check.
  const [plain, others] = partition(
    lines,
    line => Object.hasOwn(expected, line.productId) && line.units.length === 0,
  );
  const counted = keyBy(
    [...plain, ...(await withCheckedUnits(trx, others))],
    'productId',
  );
  return mapInTurns(Object.keys({ ...expected, ...counted }), productId => ({
    productId,
    expectedQty: 0,
    receivedQty: 0,
    damagedQty: 0,
    units: [],
    ...expected[productId],
    ...counted[productId],
  }));
};

/** A recount claims nothing, and no serial is claimed twice. */
const savePacks = async (trx, store, { id, isRecount, lines }) => {
  const packs = lines.flatMap(({ productId, units }) =>
    units.map(unit => ({
      storeId: store.id,
      receiptId: id,
      productId,
      ...unit,
    })),
  );
  const claimed = await loadClaimedPacks(
    trx,
    store,
    packs.filter(pack => pack.claimReason),
  );
  await insertAll(
    trx,
    'packs',
    packs.map(pack =>
      isRecount || claimed.has(packKey(pack))
        ? { ...pack, claimReason: null }
        : pack,
    ),
  );
};

/** The first receipt of a tote stands. Any later one is kept beside it as a recount. */
export const saveReceipt = async (
  trx,
  { store, user },
  { id, toteId, note, unknownItems, receivedAt, ...receipt },
) => {
  const { invoiceId } = await findTote(trx, store, toteId);
  await touchInvoice(trx, invoiceId);
  const changed = await trx('totes')
    .where({ id: toteId })
    .whereNot({ status: 'received' })
    .update({ status: 'received' });
  const isRecount = changed === 0;
  const lines = await compareWithExpected(trx, toteId, receipt);

  await trx('receipts').insert({
    id,
    toteId,
    userId: user.id,
    isRecount,
    note,
    unknownItems: JSON.stringify(unknownItems),
    // A receipt made offline says when. A clock that runs ahead is not believed.
    receivedAt: min([receivedAt ?? Date.now(), Date.now()]),
  });
  await insertAll(
    trx,
    'receipt_lines',
    await mapInTurns(lines, line => ({
      id: uuid(),
      receiptId: id,
      productId: line.productId,
      expectedQty: line.expectedQty,
      receivedQty: line.receivedQty,
      damagedQty: line.damagedQty,
      overage: isOverage(line),
      note: line.note ?? null,
    })),
  );
  await savePacks(trx, store, { id, isRecount, lines });
  await followInvoice(trx, invoiceId);
};
