// What a store bought that recalls name. STRAIGHT_JOIN starts each query from the store's own
// invoices, so its cost doesn't grow with the number of stores.
import { MAX_LINES } from '@amberline/rules/limits';
import { lotsNamedBy } from '@amberline/rules/recalls';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { storePacks } from '../packs/queries.js';

const MONTHS_BACK = 12;

const boughtLines = (db, store) =>
  db('invoices')
    .joinRaw(
      'STRAIGHT_JOIN invoice_lines ON invoice_lines.invoiceId = invoices.id',
    )
    .where({ storeId: store.id })
    .where(
      'date',
      '>=',
      format(subMonths(parseISO(store.today), MONTHS_BACK), 'yyyy-MM-dd'),
    )
    .where('qtyShipped', '>', 0);

/**
 * A row for each article that names something bought in the last 12 months: its `articleId`,
 * the `qty` bought, and when one of those invoices was last `changedAt`.
 */
export const loadBoughtByArticle = (db, store) =>
  db
    .select('articleId')
    .sum({ qty: 'qty' })
    .max({ changedAt: 'changedAt' })
    .from(
      boughtLines(db, store)
        .select('productId')
        .sum({ qty: 'qtyShipped' })
        .max({ changedAt: 'updatedAt' })
        .groupBy('productId')
        .as('bought'),
    )
    .join('article_products', 'article_products.productId', 'bought.productId')
    .groupBy('articleId');

const OF_ITS_PRODUCT = `MIN(date) OVER (PARTITION BY productId) AS firstDate,
  ROW_NUMBER() OVER (PARTITION BY productId ORDER BY date DESC) AS recency`;

/**
 * The store's invoice lines of the last 12 months for these products, each with its product's
 * `firstDate`. Past MAX_LINES, each product's oldest are left out, but never its latest.
 */
export const loadPurchases = (db, store, productIds) => {
  const columns = ['invoiceId', 'number', 'date', 'qtyShipped', 'productId'];
  const lines = boughtLines(db, store)
    .select(...columns, db.raw(OF_ITS_PRODUCT))
    .whereIn('productId', productIds);
  return db
    .select(...columns, 'firstDate')
    .from(lines.as('bought'))
    .orderBy('recency')
    .limit(Math.max(MAX_LINES, productIds.length));
};

/** The lots of these products that the store's clerks scanned in, recounts included. */
export const loadReceivedLots = async (db, store, productIds) => {
  const lots = await storePacks(db, store)
    .fromRaw('packs FORCE INDEX (byProduct)')
    .select('productId', 'lot', 'receivedAt', 'invoiceId', 'number', 'toteId')
    .sum({ qty: 'qty' })
    .whereIn('productId', productIds)
    .whereNot({ lot: '' })
    .groupBy('productId', 'lot', 'receivedAt', 'invoiceId', 'number', 'toteId')
    .groupBy('receiptId', 'isRecount')
    .orderBy('isRecount');
  return lots.map(lot => ({ ...lot, qty: Number(lot.qty) }));
};

const recalledAmong = (receivedLots, recall) => {
  const isNamed = lotsNamedBy(recall);
  return uniqBy(
    receivedLots.filter(({ lot }) => isNamed(lot)),
    ({ toteId, productId, lot }) => [toteId, productId, lot].join(),
  );
};

const ofProducts = (byProduct, productIds) =>
  productIds.flatMap(id => byProduct[id] ?? []);

/** What the store's invoices and receipts say about a recall. `bought` and `received` are by product id. */
export const weighPurchases = (recall, bought, received) => {
  const boughtLinks = recall.links.filter(
    link => recall.kind === 'recall' && bought[link.productId],
  );
  const boughtProductIds = boughtLinks.map(link => link.productId);
  const purchases = orderBy(
    ofProducts(bought, boughtProductIds),
    'date',
    'desc',
  );
  const affected = purchases.length > 0;
  const receivedLots = recalledAmong(
    ofProducts(received, recall.productIds),
    recall,
  );
  return {
    affected,
    purchases: purchases.map(({ firstDate, ...line }) => line),
    receivedLots,
    boughtProductIds,
    expiredBeforePurchase:
      affected &&
      receivedLots.length === 0 &&
      recall.lastExpiry !== null &&
      !recall.checkAllLots &&
      purchases.every(line => line.firstDate > recall.lastExpiry),
    // An old recall is news to a store when it first names something that the store bought.
    announcedAt: affected
      ? max([
          recall.createdAt,
          recall.publishedAt,
          min(boughtLinks.map(link => link.addedAt)),
        ])
      : null,
  };
};
