import { cheapestFirst, swapFor } from '@amberline/rules/equivalents';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { loadRecalledIds } from '../articles/queries.js';
import { loadProducts, selectProducts } from './products.js';

// A line may have dozens of candidates.
const LINES_PER_QUERY = 500;

export const selectBuyable = async (db, store, condition, values, fields) => {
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
const SAME_PACKAGES = `
  SELECT other.id FROM products own
  JOIN products other USING (equivalenceGroup, size, packQty)
  WHERE own.id IN (:ids)`;

const SWAP_FIELDS = [
  'id',
  'equivalenceGroup',
  'size',
  'packQty',
  'deaSchedule',
];

const chooseSwaps = async (db, store, lines) => {
  const ids = lines.map(line => line.productId);
  // A line's own product is among these too.
  const [candidates, recalledIds] = await Promise.all([
    selectBuyable(
      db,
      store,
      `products.id IN (${SAME_PACKAGES})`,
      { ids },
      SWAP_FIELDS,
    ),
    loadRecalledIds(db, db.raw(SAME_PACKAGES, { ids })),
  ]);
  const byGroup = groupBy(candidates, 'equivalenceGroup');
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

export const loadSwaps = async (db, store, lines) => {
  const swaps = [];
  for (const some of chunk(lines, LINES_PER_QUERY)) {
    swaps.push(...(await chooseSwaps(db, store, some)));
  }
  const chosen = await loadProducts(
    db,
    store,
    swaps.map(({ product }) => product.id),
  );
  // Each keeps the price that its saving was worked out from.
  return swaps
    .filter(({ product }) => chosen.has(product.id))
    .map(({ product: { id, price }, ...swap }) => ({
      product: { ...chosen.get(id), price },
      ...swap,
    }));
};
