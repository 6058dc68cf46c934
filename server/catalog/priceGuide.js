// A recent reading of every product's standard price, offers and stock. It tells a search which of
// a name's hundreds of packages are worth reading live, and is never shown.
// It is the same for all price tiers, so it takes 12 bytes a product however many there are.
import { PAGE_SIZE, pageNoOf } from '@amberline/rules/catalogPages';
import { coalesce } from '@amberline/rules/coalesce';
import { bestOffer, stockStatus } from '@amberline/rules/prices';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import groupBy from 'lodash/groupBy.js';
import { STOCK } from './products.js';

// Few enough to keep no request waiting.
const ROWS_AT_ONCE = 1000;

const STANDARD_ROWS = `
  SELECT rowNo, COALESCE(unitPrice, 0) AS unitPrice, ${STOCK} AS qtyAvailable FROM products
  LEFT JOIN prices ON prices.productId = id AND tier = 'standard'
  LEFT JOIN stock ON stock.productId = id
  WHERE rowNo > ? ORDER BY rowNo LIMIT ${ROWS_AT_ONCE}`;

const UNREAD = -1;

const blankPage = () => ({
  prices: new Float64Array(PAGE_SIZE).fill(UNREAD),
  stock: new Int32Array(PAGE_SIZE),
});

/** A Map by page number, since row numbers may have wide gaps. A price of 0 is none. */
const readPages = async db => {
  const pages = new Map();
  let rows = [];
  do {
    [rows] = await db.raw(STANDARD_ROWS, [rows.at(-1)?.rowNo ?? 0]);
    for (const { rowNo, unitPrice, qtyAvailable } of rows) {
      const page = pages.get(pageNoOf(rowNo)) ?? blankPage();
      page.prices[rowNo % PAGE_SIZE] = Number(unitPrice);
      page.stock[rowNo % PAGE_SIZE] = qtyAvailable;
      pages.set(pageNoOf(rowNo), page);
    }
  } while (rows.length === ROWS_AT_ONCE);
  return pages;
};

/** Those that run today in any time zone, by `rowNo`. */
const readOffers = async db =>
  groupBy(
    await db('promotions')
      .join('promotion_items', 'promotionId', 'promotions.id')
      .join('products', 'products.id', 'productId')
      .select('rowNo', 'promoPrice', 'startsAt', { promoEnds: 'endsAt' })
      .where('endsAt', '>=', subDays(Date.now(), 2))
      .where('startsAt', '<=', addDays(Date.now(), 2)),
    'rowNo',
  );

const loadTierPrices = async (db, { priceTier }, groups) => {
  if (priceTier === 'standard' || groups.length === 0) {
    return new Map();
  }
  const [rows] = await db.raw(
    'SELECT productId, unitPrice FROM prices WHERE tier = :priceTier AND productId IN (:ids)',
    {
      priceTier,
      ids: groups.flatMap(({ products }) => products.map(({ id }) => id)),
    },
  );
  return new Map(rows.map(row => [row.productId, row.unitPrice]));
};

export const createPriceGuide = db => {
  let reading = { pages: new Map(), offers: {} };

  const refresh = coalesce(async () => {
    reading = { pages: await readPages(db), offers: await readOffers(db) };
  });

  const covers = ({ rowNo }) =>
    reading.pages.get(pageNoOf(rowNo))?.prices[rowNo % PAGE_SIZE] > UNREAD;

  /** Answers a function that gives the store's likely price for a covered product of these groups, or null. */
  const estimatorFor = async (store, groups) => {
    const { pages, offers } = reading;
    const tierPrices = await loadTierPrices(db, store, groups);
    return ({ id, rowNo, discontinued }) => {
      const { prices, stock } = pages.get(pageNoOf(rowNo));
      const unitPrice = tierPrices.get(id) ?? prices[rowNo % PAGE_SIZE];
      if (!unitPrice) {
        return null;
      }
      const begun = (offers[rowNo] ?? []).filter(
        ({ startsAt }) => startsAt <= store.today,
      );
      const { promoPrice, promoEnds } = bestOffer(
        store.today,
        unitPrice,
        begun,
      );
      const status = stockStatus({
        discontinued,
        qtyAvailable: stock[rowNo % PAGE_SIZE],
      });
      return { unitPrice, promoPrice, promoEnds, status };
    };
  };

  return { refresh, covers, estimatorFor };
};
