import {
  orderLimitProblem,
  productsPastMaxQty,
  quantitiesAfter,
  quantitiesOf,
  whyNotOrderable,
} from '@amberline/rules/orders';
import { priceOn } from '@amberline/rules/prices';
import { findConflict } from '@amberline/rules/sharedDrafts';
import minBy from 'lodash/minBy.js';
import { v7 as uuid } from 'uuid';
import { unknownProduct } from '../catalog/products.js';
import { insertAll, upsertAll } from '../database.js';
import { found, Refusal } from '../http/errors.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { findChangedDetails } from './changes.js';
import { loadForEditing, lockOrder, storeOrders } from './queries.js';

export const notDraft = order =>
  new Refusal(
    409,
    'order_not_draft',
    `“${order.name}” has already been ${order.status === 'cancelled' ? 'cancelled' : 'submitted'}, so it can't be changed.`,
  );

const orderable = (products, productId) => {
  const product = products.get(productId);
  if (!product) {
    throw unknownProduct(productId);
  }
  const reason = whyNotOrderable(product);
  if (reason) {
    throw new Refusal(422, reason.code, reason.message, {
      productIds: [productId],
    });
  }
  return product;
};

const draftChanged = (message, productIds) =>
  new Refusal(409, 'draft_changed', message, { productIds });

const checkConflicts = (products, lines, edits) => {
  const quantities = quantitiesOf(lines);
  const { productId } = findConflict(quantities, edits) ?? {};
  if (productId) {
    const name = products.get(productId)?.name ?? 'this product';
    throw draftChanged(
      quantities.has(productId)
        ? `A colleague has changed ${name} to ${quantities.get(productId)}, so it was left as it is.`
        : `A colleague has taken ${name} off this order.`,
      [productId],
    );
  }
};

const editLines = async (trx, store, orderId, edits) => {
  const { products, lines, lineCount } = await loadForEditing(
    trx,
    store,
    orderId,
    edits.map(edit => edit.productId),
  );
  checkConflicts(products, lines, edits);
  const quantities = quantitiesAfter(lines, edits);
  const problem = orderLimitProblem(quantities, lineCount - lines.length);
  if (problem) {
    throw new Refusal(400, 'past_limit', problem, {
      productIds: productsPastMaxQty(quantities),
    });
  }

  const removed = lines.filter(line => !quantities.has(line.productId));
  if (removed.length > 0) {
    await trx('order_lines')
      .whereIn(
        'id',
        removed.map(line => line.id),
      )
      .delete();
  }

  // A line keeps the lowest price that anyone added it at, so that submit reports a rise to all of them.
  const seenPrices = new Map(
    edits.map(edit => [edit.productId, edit.seenPrice]),
  );
  const changed = lines
    .filter(
      line =>
        quantities.has(line.productId) &&
        quantities.get(line.productId) !== line.qty,
    )
    .map(line => ({
      ...line,
      qty: quantities.get(line.productId),
      unitPrice: minBy(
        [line.unitPrice, seenPrices.get(line.productId)],
        Number,
      ),
    }));
  await upsertAll(trx, 'order_lines', changed, ['qty', 'unitPrice']);

  const present = new Set(lines.map(line => line.productId));
  const added = await mapInTurns(
    [...quantities].filter(([productId]) => !present.has(productId)),
    ([productId, qty]) => {
      const { price } = orderable(products, productId);
      const unitPrice =
        seenPrices.get(productId) ?? priceOn(store.today, price);
      return {
        id: uuid(),
        orderId,
        productId,
        qty,
        unitPrice,
        status: price.status,
      };
    },
  );
  await insertAll(trx, 'order_lines', added);
};

/** Makes each edit in turn. */
export const editDraft = async (trx, store, id, edits) => {
  const order = () => storeOrders(trx, store).where({ id });
  const details = edits.map(({ lines, ...fields }) => fields);
  // This comes first, since it also locks the order.
  const isDraft = await order()
    .where({ status: 'draft' })
    .update(Object.assign({ updatedAt: new Date() }, ...details));
  if (!isDraft) {
    throw notDraft(
      found(await order().whereNot({ status: 'draft' }).first(), 'order'),
    );
  }
  for (const { lines } of edits.filter(edit => edit.lines)) {
    await editLines(trx, store, id, lines);
  }
};

/** A draft stays if it holds more than was `shown`, by product id, or its PO number or note is not as in `shownDetails`. */
export const deleteDraft = async (
  trx,
  store,
  id,
  { shown, shownDetails } = {},
) => {
  const order = await lockOrder(trx, store, id);
  if (order.status !== 'draft') {
    throw notDraft(order);
  }
  const lines = shown ? await trx('order_lines').where({ orderId: id }) : [];
  const unseen = lines.filter(line => line.qty > (shown[line.productId] ?? 0));
  if (unseen.length > 0) {
    throw draftChanged(
      'A colleague has added to this order, so it was not deleted.',
      unseen.map(line => line.productId),
    );
  }
  if (findChangedDetails(order, shownDetails).length > 0) {
    throw draftChanged(
      "A colleague has changed this order's PO number or note, so it was not deleted.",
    );
  }
  await trx('orders').where({ id }).delete();
};
