import { cheapestFirst } from '@amberline/rules/equivalents';
import { selectProducts } from './products.js';

/** What can be bought today in these equivalence groups, cheapest per unit first. */
export const loadEquivalents = async (db, store, groups) => {
  if (groups.length === 0) {
    return [];
  }
  const products = await selectProducts(
    db,
    store,
    'equivalenceGroup IN (:groups) AND qtyAvailable > 0 AND NOT discontinued',
    { groups },
  );
  return cheapestFirst(
    store.today,
    products.filter(product => product.price),
  );
};
