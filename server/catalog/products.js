// Reads products with a store's price and stock, always from the database.
import { bestOffer, stockStatus } from '@amberline/rules/prices';
import { readSchedule } from '@amberline/rules/schedules';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { badInput, Refusal } from '../http/errors.js';

// Other requests get their turns between queries.
export const PRODUCTS_PER_QUERY = 500;

export const PRODUCT_FIELDS = [
  'id',
  'itemNumber',
  'ndc',
  'innerNdcs',
  'upc',
  'gtin',
  'name',
  'genericName',
  'brandName',
  'manufacturer',
  'units',
  'discontinued',
  'size',
  'unit',
  'packQty',
  'description',
  'imageUrl',
  'rx',
  'deaSchedule',
  'serialized',
  'refrigerated',
  'equivalenceGroup',
];

// These take a store's `:priceTier` and `:today`.
export const STORE_PRICE =
  'COALESCE(tierPrice.unitPrice, standardPrice.unitPrice)';

export const STOCK = 'COALESCE(stock.qtyAvailable, 0)';

// NULLIF spares a store on the standard tier from looking each price up twice.
export const COST_JOINS = `
  LEFT JOIN prices tierPrice
    ON tierPrice.productId = products.id AND tierPrice.tier = NULLIF(:priceTier, 'standard')
  LEFT JOIN prices standardPrice
    ON standardPrice.productId = products.id AND standardPrice.tier = 'standard'`;

export const PRICE_JOINS = `
  LEFT JOIN stock ON stock.productId = products.id ${COST_JOINS}`;

// A product may be in any number of promotions, and only the cheapest can apply. Left to choose,
// MySQL may start from the promotions, and so read them all again for each product.
export const pricedColumns = (fields = PRODUCT_FIELDS) => `
  ${fields.map(field => `products.${field}`).join(', ')}, ${STOCK} AS qtyAvailable,
  ${STORE_PRICE} AS storePrice,
  (SELECT CONCAT(promoPrice, ' ', endsAt)
    FROM promotion_items offer FORCE INDEX (PRIMARY)
    STRAIGHT_JOIN promotions ON promotions.id = offer.promotionId
    WHERE offer.productId = products.id AND :today BETWEEN startsAt AND endsAt
    ORDER BY promoPrice, endsAt DESC LIMIT 1) AS cheapestOffer`;

const splitNdcs = innerNdcs => (innerNdcs ? innerNdcs.split(' ') : []);

export const toProduct = row => ({
  id: row.id,
  itemNumber: row.itemNumber,
  ndc: row.ndc,
  innerNdcs: splitNdcs(row.innerNdcs),
  upc: row.upc,
  gtin: row.gtin,
  name: row.name,
  genericName: row.genericName,
  brandName: row.brandName,
  manufacturer: row.manufacturer,
  size: row.size,
  units: row.units,
  unit: row.unit,
  packQty: row.packQty,
  description: row.description,
  imageUrl: row.imageUrl,
  rx: Boolean(row.rx),
  deaSchedule: readSchedule(row.deaSchedule),
  serialized: Boolean(row.serialized),
  refrigerated: Boolean(row.refrigerated),
  discontinued: Boolean(row.discontinued),
  equivalenceGroup: row.equivalenceGroup,
});

const toOffer = text => {
  const [promoPrice, promoEnds] = text.split(' ');
  return { promoPrice, promoEnds };
};

const toPrice = (row, store, fetchedAt) => {
  const offers = row.cheapestOffer ? [toOffer(row.cheapestOffer)] : [];
  const { promoPrice, promoEnds } = bestOffer(
    store.today,
    row.storePrice,
    offers,
  );
  return {
    productId: row.id,
    storeId: store.id,
    unitPrice: row.storePrice,
    promoPrice,
    promoEnds,
    qtyAvailable: row.qtyAvailable,
    status: stockStatus(row),
    fetchedAt,
  };
};

/** For rows with the pricedColumns. `price` is null where the store isn't offered the product. */
export const toPricedProducts = (rows, store) => {
  const fetchedAt = new Date().toISOString();
  return rows.map(row => {
    const product = toProduct(row);
    product.price =
      row.storePrice === null ? null : toPrice(row, store, fetchedAt);
    return product;
  });
};

/** With `fields`, the products have only those and their price. */
export const selectProducts = async (db, store, condition, values, fields) => {
  const [rows] = await db.raw(
    `SELECT ${pricedColumns(fields)} FROM products ${PRICE_JOINS} WHERE ${condition}`,
    { priceTier: store.priceTier, today: store.today, ...values },
  );
  return toPricedProducts(rows, store);
};

/** A Map by id. */
export const loadProducts = async (db, store, ids) => {
  const products = [];
  for (const some of chunk(ids, PRODUCTS_PER_QUERY)) {
    products.push(
      ...(await selectProducts(db, store, 'products.id IN (:some)', { some })),
    );
  }
  return new Map(products.map(product => [product.id, product]));
};

/** A Map by product id. A price is null where the store isn't offered the product. */
export const loadPrices = async (db, store, ids) => {
  const products =
    ids.length > 0
      ? await selectProducts(db, store, 'products.id IN (:ids)', { ids }, [
          'id',
          'discontinued',
        ])
      : [];
  return new Map(products.map(({ id, price }) => [id, price]));
};

/** Those that the store is offered, in the order of `ids`. */
export const loadOffered = async (db, store, ids) => {
  const products = await loadProducts(db, store, ids);
  return ids.map(id => products.get(id)).filter(product => product?.price);
};

export const unknownProduct = productId =>
  new Refusal(
    400,
    'unknown_product',
    'That product is no longer in the catalog.',
    { productIds: [productId] },
  );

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

/** Gives each row that has a `productId` its `product`. */
export const withProducts = async (db, store, rows) => {
  const products = await loadProducts(db, store, [
    ...new Set(rows.map(row => row.productId)),
  ]);
  return rows.map(row => ({ product: products.get(row.productId), ...row }));
};

/** Gives each item that has an `itemNumber` its `productId`, or refuses and names the unknown. */
export const withProductIds = async (db, items) => {
  const rows = await db('products')
    .select('id', 'itemNumber')
    .whereIn(
      'itemNumber',
      items.map(item => item.itemNumber),
    );
  const ids = new Map(rows.map(row => [row.itemNumber, row.id]));
  const unknown = items
    .map(item => item.itemNumber)
    .filter(itemNumber => !ids.has(itemNumber));
  if (unknown.length > 0) {
    throw badInput(
      `No product has the item number ${unknown.slice(0, 20).join(', ')}.`,
    );
  }
  return items.map(item => ({ productId: ids.get(item.itemNumber), ...item }));
};
