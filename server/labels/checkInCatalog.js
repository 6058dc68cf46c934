import difference from 'lodash/difference.js';
import { unknownProduct } from '../catalog/products.js';

/** Refuses unless each item's `productId` names a product. */
export const checkInCatalog = async (db, items) => {
  const ids = items.map(item => item.productId);
  const [unknownId] = difference(
    ids,
    await db('products').whereIn('id', ids).pluck('id'),
  );
  if (unknownId) {
    throw unknownProduct(unknownId);
  }
};
