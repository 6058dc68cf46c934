import partition from 'lodash/partition.js';
import { upsertAll } from '../database.js';
import { checkInCatalog } from './checkInCatalog.js';

const storePrices = (db, store) =>
  db('retail_prices').where({ storeId: store.id });

/** All in one page, since a device keeps them all. */
export const loadRetailPrices = async (db, store) => ({
  items: await storePrices(db, store)
    .select('productId', 'price')
    .orderBy('productId'),
  nextCursor: null,
});

/** A `price` of null removes it. */
export const setRetailPrices = async (trx, store, items) => {
  const [removed, set] = partition(items, { price: null });
  await checkInCatalog(trx, set);
  await trx('retail_price_versions')
    .insert({ storeId: store.id })
    .onConflict()
    .merge({ version: trx.raw('version + 1') });
  await upsertAll(
    trx,
    'retail_prices',
    set.map(item => ({ storeId: store.id, ...item })),
    ['price'],
  );
  await storePrices(trx, store)
    .whereIn(
      'productId',
      removed.map(item => item.productId),
    )
    .delete();
};
