import { claimAmount, isOverage } from '@amberline/rules/receiving';
import { NOT_COUNTED } from '@amberline/rules/toteCount';
import { min } from 'date-fns';
import keyBy from 'lodash/keyBy.js';
import { v7 as uuid } from 'uuid';
import { insertAll } from '../database.js';
import { badInput } from '../http/errors.js';
import { touchInvoice, findTote, loadExpectedLines } from './queries.js';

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

// An expected product that the receipt doesn't name was not received.
const compareWithExpected = async (trx, toteId, countedLines) => {
  const expected = keyBy(await loadExpectedLines(trx, [toteId]), 'productId');
  const counted = keyBy(countedLines, 'productId');
  const ids = Object.keys({ ...expected, ...counted });
  const products = keyBy(
    await trx('products').select('id', 'name', 'serialized').whereIn('id', ids),
    'id',
  );
  return ids.map(productId => {
    const line = {
      productId,
      expectedQty: 0,
      ...NOT_COUNTED,
      ...expected[productId],
      ...counted[productId],
    };
    return { ...line, units: checkedUnits(products[productId], line) };
  });
};

/** The first receipt of a tote stands. Any later one is kept beside it as a recount. */
export const saveReceipt = async (
  trx,
  { store, user },
  { id, toteId, note, unknownItems, receivedAt, ...receipt },
) => {
  const { invoiceId } = await findTote(trx, store, toteId);
  await touchInvoice(trx, invoiceId);
  const claimed = await trx('totes')
    .where({ id: toteId })
    .whereNot({ status: 'received' })
    .update({ status: 'received' });
  const isRecount = claimed === 0;
  const lines = await compareWithExpected(trx, toteId, receipt.lines);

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
    lines.map(line => ({
      id: uuid(),
      receiptId: id,
      productId: line.productId,
      expectedQty: line.expectedQty,
      receivedQty: line.receivedQty,
      damagedQty: line.damagedQty,
      overage: isOverage(line),
      note: line.note ?? null,
      units: JSON.stringify(line.units),
    })),
  );

  const amount = claimAmount(lines);
  if (!isRecount && amount !== '0.00') {
    await trx('claims').insert({ id: uuid(), receiptId: id, amount });
  }
};
