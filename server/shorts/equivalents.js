// A group can have hundreds of products, so only what `reorderFor` looks at is read of them.
import { canBeFilled } from '@amberline/rules/equivalents';
import { draftLine } from '@amberline/rules/orders';
import { reorderFor } from '@amberline/rules/shorts';
import groupBy from 'lodash/groupBy.js';
import { loadRecalledIds } from '../articles/queries.js';
import { selectBuyable } from '../catalog/equivalents.js';
import { loadProducts } from '../catalog/products.js';

const FIELDS_COMPARED = [
  'id',
  'name',
  'size',
  'units',
  'unit',
  'packQty',
  'deaSchedule',
  'equivalenceGroup',
];

/** Gives each short the `equivalent` that `reorderFor` would offer, or null. */
export const withEquivalents = async (db, store, shorts) => {
  const groups = shorts
    .filter(short => !canBeFilled(draftLine(store.today, short)))
    .map(short => short.product.equivalenceGroup)
    .filter(Boolean);
  const candidates =
    groups.length > 0
      ? await selectBuyable(
          db,
          store,
          'equivalenceGroup IN (:groups)',
          { groups },
          FIELDS_COMPARED,
        )
      : [];
  const byGroup = groupBy(candidates, 'equivalenceGroup');
  const recalledIds = await loadRecalledIds(
    db,
    candidates.map(product => product.id),
  );

  const ids = shorts.map(short => {
    const alike = byGroup[short.product.equivalenceGroup] ?? [];
    const id = reorderFor(store.today, short, alike, recalledIds)?.product.id;
    return id === short.productId ? undefined : id;
  });
  const products = await loadProducts(db, store, ids.filter(Boolean));
  return shorts.map((short, at) => ({
    ...short,
    equivalent: products.get(ids[at]) ?? null,
  }));
};
