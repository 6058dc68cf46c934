// What a store bought that recalls name. STRAIGHT_JOIN starts each query from the store's own
// invoices, so its cost doesn't grow with the number of stores.
import { namesLot } from '@amberline/rules/recalls';
import { format, max, min, parseISO, subMonths } from 'date-fns';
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

/** The store's invoice lines of the last 12 months for these products. */
export const loadPurchases = (db, store, productIds) =>
  boughtLines(db, store)
    .select('invoiceId', 'number', 'date', 'qtyShipped', 'productId')
    .whereIn('productId', productIds)
    .orderBy('date', 'desc');

/** The lots of these products that the store's clerks scanned in, recounts included. */
export const loadReceivedLots = async (db, store, productIds) => {
  const lots = await storePacks(db, store)
    .select('productId', 'lot', 'receivedAt', 'invoiceId', 'number', 'toteId')
    .sum({ qty: 'qty' })
    .whereIn('productId', productIds)
    .whereNot({ lot: '' })
    .groupBy('productId', 'lot', 'receivedAt', 'invoiceId', 'number', 'toteId')
    .groupBy('receiptId', 'isRecount')
    .orderBy('isRecount');
  return lots.map(lot => ({ ...lot, qty: Number(lot.qty) }));
};

const recalledAmong = (receivedLots, recall) =>
  uniqBy(
    receivedLots.filter(
      ({ productId, lot }) =>
        recall.productIds.includes(productId) && namesLot(recall, lot),
    ),
    ({ toteId, productId, lot }) => [toteId, productId, lot].join(),
  );

/** What the store's invoices and receipts say about a recall. */
export const weighPurchases = (recall, bought, received) => {
  const purchases = bought.filter(
    line =>
      recall.kind === 'recall' && recall.productIds.includes(line.productId),
  );
  const boughtLinks = recall.links.filter(link =>
    purchases.some(line => line.productId === link.productId),
  );
  const affected = purchases.length > 0;
  const receivedLots = recalledAmong(received, recall);
  return {
    affected,
    purchases,
    receivedLots,
    boughtProductIds: boughtLinks.map(link => link.productId),
    expiredBeforePurchase:
      affected &&
      receivedLots.length === 0 &&
      recall.lastExpiry !== null &&
      !recall.checkAllLots &&
      purchases.every(line => line.date > recall.lastExpiry),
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
