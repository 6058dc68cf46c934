// The catalog in fixed pages, each with a checksum of its rows. Whoever keeps a copy
// fetches the pages whose checksum differs, and so notices changes made by anyone.
import { packRows, PAGE_SIZE, rowRangeOf } from '@amberline/rules/catalogPages';
import {
  COST_JOINS,
  PRICE_JOINS,
  PRODUCT_FIELDS,
  STOCK,
  STORE_PRICE,
  toProduct,
} from './products.js';

// Prices and offers are paged apart from products, since they change daily. Costs are prices
// without the stock, which changes by the minute.
const KINDS = {
  products: {
    from: 'products WHERE TRUE',
    columns: ['rowNo', ...PRODUCT_FIELDS].join(),
    rowChecksum: 'checksum',
    fields: ['rowNo', ...PRODUCT_FIELDS],
    toRecord: row => ({ rowNo: row.rowNo, ...toProduct(row) }),
  },
  prices: {
    from: `products ${PRICE_JOINS} WHERE ${STORE_PRICE} IS NOT NULL`,
    columns: `rowNo, ${STORE_PRICE} AS unitPrice, ${STOCK} AS qtyAvailable`,
    rowChecksum: `CRC32(CONCAT(${STORE_PRICE}, ' ', ${STOCK}))`,
    fields: ['rowNo', 'unitPrice', 'qtyAvailable'],
    toRecord: row => row,
  },
  costs: {
    from: `products ${COST_JOINS} WHERE ${STORE_PRICE} IS NOT NULL`,
    columns: `rowNo, ${STORE_PRICE} AS unitPrice`,
    rowChecksum: `CRC32(${STORE_PRICE})`,
    fields: ['rowNo', 'unitPrice'],
    toRecord: row => row,
  },
  offers: {
    from: `promotions
      JOIN promotion_items ON promotionId = promotions.id
      JOIN products ON products.id = productId
      WHERE :today BETWEEN startsAt AND endsAt`,
    columns: 'rowNo, promoPrice, endsAt AS promoEnds',
    rowChecksum: "CRC32(CONCAT(promoPrice, ' ', endsAt))",
    fields: ['rowNo', 'promoPrice', 'promoEnds'],
    toRecord: row => row,
  },
  names: {
    from: 'drug_names WHERE TRUE',
    columns: 'word, name, ingredients, forms',
    rowChecksum: 'checksum',
    fields: ['word', 'name', 'ingredients', 'forms'],
    toRecord: row => row,
  },
};

/** Each row is weighted by its place, so two rows that trade values still change the sum. */
export const listPages = async (db, kind, store = {}) => {
  const { from, rowChecksum } = KINDS[kind];
  const [pages] = await db.raw(
    `SELECT rowNo DIV ${PAGE_SIZE} AS pageNo,
       SUM(${rowChecksum} * (rowNo MOD ${PAGE_SIZE} + 1)) AS total
     FROM ${from} GROUP BY pageNo ORDER BY pageNo`,
    store,
  );
  return pages.map(({ pageNo, total }) => ({
    pageNo,
    checksum: String(total),
  }));
};

/** Answers null for an id that names no kind of page. */
export const loadPage = async (db, id, store = {}) => {
  const [, kind, pageNo] =
    /^(products|prices|costs|offers|names)-(\d{1,7})$/.exec(id) ?? [];
  if (!kind) {
    return null;
  }
  const { from, columns, rowChecksum, fields, toRecord } = KINDS[kind];
  const [first, last] = rowRangeOf(Number(pageNo));
  const [rows] = await db.raw(
    `SELECT ${columns}, ${rowChecksum} * (rowNo MOD ${PAGE_SIZE} + 1) AS weighted
     FROM ${from} AND rowNo BETWEEN :first AND :last`,
    { ...store, first, last },
  );
  const checksum = String(
    rows.reduce((total, row) => total + Number(row.weighted), 0),
  );
  return { id, checksum, ...packRows(fields, rows.map(toRecord)) };
};
