import partition from 'lodash/partition.js';
import { checkInCatalog } from '../catalog/products.js';
import { upsertAll } from '../database.js';

const ROWS_PER_BATCH = 5000;

const storePrices = (db, store) =>
  db('retail_prices').where({ storeId: store.id });

/** For `sendList`. They are all one page, since a device keeps them all. */
export async function* retailPriceBatches(db, store) {
  let rows = [];
  do {
    rows = await storePrices(db, store)
      .select('productId', 'price')
      .where('productId', '>', rows.at(-1)?.productId ?? '')
      .orderBy('productId')
      .limit(ROWS_PER_BATCH);
    yield rows;
  } while (rows.length === ROWS_PER_BATCH);
}

/** A `price` of null removes it. */
export const setRetailPrices = async (trx, store, items) => {
  const [removed, set] = partition(items, { price: null });
  await checkInCatalog(trx, set);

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
