import random from 'lodash/random.js';
import sortBy from 'lodash/sortBy.js';

const USUAL_PRODUCTS = 1500;
const DEAR_PRICE = 100;

const recalledLotsOf = async (db, productIds) => {
  const rows = await db('article_products')
    .select('productId', 'lotNumbers')
    .join('articles', 'articles.id', 'articleId')
    .where({ kind: 'recall', isTerminated: false })
    .whereIn('productId', productIds);
  return new Map(
    rows.map(row => [row.productId, row.lotNumbers?.split('\n')[0]]),
  );
};

/** What the store buys, its favourites first. One catalog always gives the same products. */
export const chooseUsualProducts = async db => {
  const products = await db('products')
    .select('id', 'itemNumber', 'serialized', 'unitPrice')
    .join('prices', 'productId', 'id')
    .where({ tier: 'standard', discontinued: false })
    .whereRaw("NOT (deaSchedule <=> 'CII')")
    .orderByRaw('MD5(itemNumber)')
    .limit(USUAL_PRODUCTS);
  if (products.length === 0) {
    throw new Error(
      'The catalog is empty. Run npm run dev once, or import a catalog.',
    );
  }
  const recalledLots = await recalledLotsOf(
    db,
    products.map(({ id }) => id),
  );
  return products.map(product => ({
    ...product,
    recalledLot: recalledLots.get(product.id),
  }));
};

/** Favourites are picked most days, and the rest a few times a year. */
export const pickProducts = (products, count) =>
  sortBy(
    products.map((product, rank) => ({
      product,
      draw: Math.random() * (rank + 50),
    })),
    'draw',
  )
    .slice(0, count)
    .map(({ product }) => product);

export const usualQty = ({ unitPrice }) =>
  random(1, Number(unitPrice) > DEAR_PRICE ? 2 : 4);
