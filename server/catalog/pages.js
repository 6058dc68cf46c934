// The catalog in fixed pages, each with a checksum of its rows. Whoever keeps a copy
// fetches the pages whose checksum differs, and so notices changes made by anyone.
import { packRows, PAGE_SIZE, rowRangeOf } from '@amberline/rules/catalogPages';
import pick from 'lodash/pick.js';
import {
  COST_JOINS,
  PRICE_JOINS,
  PRODUCT_FIELDS,
  STOCK,
  STORE_PRICE,
  toProduct,
} from './products.js';

const priceChecksum = price => `CRC32(CONCAT(${price}, ' ', ${STOCK}))`;
const costChecksum = price => `CRC32(${price})`;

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
    rowChecksum: priceChecksum(STORE_PRICE),
    standardChecksum: priceChecksum('standardPrice.unitPrice'),
    dependsOn: 'priceTier',
    fields: ['rowNo', 'unitPrice', 'qtyAvailable'],
    toRecord: row => row,
  },
  costs: {
    from: `products ${COST_JOINS} WHERE ${STORE_PRICE} IS NOT NULL`,
    columns: `rowNo, ${STORE_PRICE} AS unitPrice`,
    rowChecksum: costChecksum(STORE_PRICE),
    standardChecksum: costChecksum('standardPrice.unitPrice'),
    dependsOn: 'priceTier',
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
    dependsOn: 'today',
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

// Each row is weighted by its place, so two rows that trade values still change the sum.
const weighted = checksum => `${checksum} * (rowNo MOD ${PAGE_SIZE} + 1)`;

const sumByPage = async (db, total, from, store) => {
  const [pages] = await db.raw(
    `SELECT rowNo DIV ${PAGE_SIZE} AS pageNo, ${total} AS total
     FROM ${from} GROUP BY pageNo ORDER BY pageNo`,
    store,
  );
  return pages.map(page => ({
    pageNo: page.pageNo,
    checksum: String(page.total),
  }));
};

export const listPages = (db, kind, store = {}) => {
  const { from, rowChecksum } = KINDS[kind];
  return sumByPage(db, `SUM(${weighted(rowChecksum)})`, from, store);
};

/**
 * Whether `listPages` would give these `checksums`, a Map by page number. One sum takes a third as
 * long. Each page is weighted by its number, so a row that moves to another still changes the sum.
 */
export const stillHasPages = async (db, kind, checksums) => {
  const { from, rowChecksum } = KINDS[kind];
  const [[{ total }]] = await db.raw(
    `SELECT SUM(${weighted(rowChecksum)} * (rowNo DIV ${PAGE_SIZE} + 1)) AS total FROM ${from}`,
  );
  const expected = [...checksums].reduce(
    (sum, [pageNo, checksum]) => sum + BigInt(checksum) * BigInt(pageNo + 1),
    0n,
  );
  return BigInt(total ?? 0) === expected;
};

/**
 * A tier's pages of prices or costs, from the `standardPages`. A checksum is a sum, so it takes
 * only the rows that the tier has its own price for.
 */
export const listTierPages = async (db, kind, priceTier, standardPages) => {
  const { from, rowChecksum, standardChecksum } = KINDS[kind];
  const differences = await sumByPage(
    db,
    `SUM(${weighted(rowChecksum)}) - COALESCE(SUM(${weighted(standardChecksum)}), 0)`,
    `${from} AND tierPrice.tier = :priceTier`,
    { priceTier },
  );
  const totals = {};
  for (const { pageNo, checksum } of [...standardPages, ...differences]) {
    totals[pageNo] = (totals[pageNo] ?? 0n) + BigInt(checksum);
  }
  return Object.entries(totals).map(([pageNo, total]) => ({
    pageNo: Number(pageNo),
    checksum: String(total),
  }));
};

/** As much of the store as the page depends on. */
export const pricingFor = (id, store) =>
  pick(store, KINDS[id.split('-')[0]]?.dependsOn);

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
    `SELECT ${columns}, ${weighted(rowChecksum)} AS weighted
     FROM ${from} AND rowNo BETWEEN :first AND :last`,
    { ...store, first, last },
  );
  const checksum = String(
    rows.reduce((total, row) => total + BigInt(row.weighted), 0n),
  );
  return { id, checksum, ...packRows(fields, rows.map(toRecord)) };
};
