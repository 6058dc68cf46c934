import { cheapestFirst, swapFor } from '@amberline/rules/equivalents';
import groupBy from 'lodash/groupBy.js';
import { selectProducts } from './products.js';

const selectBuyable = async (db, store, condition, values, fields) => {
  const inStock = `${condition} AND qtyAvailable > 0 AND NOT discontinued`;
  return (await selectProducts(db, store, inStock, values, fields)).filter(
    product => product.price,
  );
};

/** The ids of what else can be bought today in the product's equivalence group, cheapest per unit first. */
export const rankEquivalents = async (db, store, { id, equivalenceGroup }) => {
  if (!equivalenceGroup) {
    return [];
  }
  const others = await selectBuyable(
    db,
    store,
    'equivalenceGroup = :equivalenceGroup AND products.id <> :id',
    { id, equivalenceGroup },
    ['id', 'itemNumber', 'units'],
  );
  return cheapestFirst(store.today, others).map(product => product.id);
};

// The rule is swapFor's. This only spares it the many products that could never pass.
const MAY_REPLACE_A_LINE = `products.id IN (
  SELECT other.id FROM order_lines
  JOIN products own ON own.id = order_lines.productId
  JOIN products other USING (equivalenceGroup, size, packQty)
  WHERE orderId = :orderId)`;

const loadRecalledIds = async (db, productIds) =>
  new Set(
    await db('article_products')
      .join('articles', 'articles.id', 'articleId')
      .where({ kind: 'recall', isTerminated: false })
      .where('publishedAt', '<=', new Date())
      .whereIn('productId', productIds)
      .pluck('productId'),
  );

export const loadSwaps = async (db, store, { id, lines }) => {
  const candidates = await selectBuyable(db, store, MAY_REPLACE_A_LINE, {
    orderId: id,
  });
  const byGroup = groupBy(candidates, 'equivalenceGroup');
  // A line's own product is among these, unless it needs a swap anyway.
  const recalledIds = await loadRecalledIds(
    db,
    candidates.map(product => product.id),
  );
  return lines.flatMap(line => {
    const swap = swapFor(
      store.today,
      line,
      byGroup[line.product.equivalenceGroup] ?? [],
      recalledIds,
    );
    return swap ? { productId: line.productId, ...swap } : [];
  });
};
