// The version of each area of what a store sees. A version is a checksum of rows, so it follows
// the portal's writes too. Every device asks twice a minute, so these read little but indexes.
import { NOTIFICATION_DAYS } from '@amberline/rules/notifications';
import { subDays } from 'date-fns/subDays';
import { sharedFor } from '../sharing.js';
import { DRAFT, EVERY_RECALL, INVOICE_LINE, versionOf } from './checksums.js';

// Whoever changes an older invoice's lines, and not its total, must also set its updatedAt.
const DAYS_OF_INVOICE_LINES = 7;

const OF_THE_STORE = {
  drafts: `SELECT SUM(${DRAFT}) FROM orders WHERE storeId = :storeId AND status = 'draft'`,
  orders: `SELECT SUM(CRC32(CONCAT(id, status, updatedAt))) FROM orders USE INDEX (byChange)
    WHERE storeId = :storeId AND updatedAt >= :ordersSince AND status <> 'draft'`,
  dismissals: `SELECT SUM(CRC32(CONCAT(orderId, productId, dismissedQty)))
    FROM dismissed_shorts WHERE storeId = :storeId`,
  batches:
    'SELECT SUM(CRC32(CONCAT(id, updatedAt))) FROM label_batches WHERE storeId = :storeId',
  retailPrices:
    'SELECT SUM(CRC32(CONCAT(productId, price))) FROM retail_prices WHERE storeId = :storeId',
  invoices:
    'SELECT SUM(CRC32(CONCAT(id, updatedAt))) FROM invoices WHERE storeId = :storeId',
  invoiceLines: `SELECT SUM(${INVOICE_LINE})
    FROM invoices STRAIGHT_JOIN invoice_lines ON invoiceId = invoices.id
    WHERE storeId = :storeId AND date >= :linesSince`,
  acknowledgements: `SELECT SUM(CRC32(CONCAT(articleId, acknowledgedAt)))
    FROM recall_acknowledgements WHERE storeId = :storeId`,
};

const OF_EVERY_STORE = {
  recalls: EVERY_RECALL,
  articles: `SELECT SUM(checksum) FROM articles
    WHERE kind IN ('news', 'newsletter') AND publishedAt <= :now`,
  promotions: `SELECT SUM(CRC32(CONCAT_WS(' ', id, title, startsAt, endsAt,
      (SELECT SUM(CRC32(productId)) FROM promotion_items WHERE promotionId = promotions.id))))
    FROM promotions WHERE endsAt >= :today AND startsAt <= :today`,
};

const readSums = async (db, sums, values) => {
  const columns = Object.entries(sums).map(
    ([name, sql]) => `(${sql}) AS ${name}`,
  );
  const [[row]] = await db.raw(`SELECT ${columns.join()}`, values);
  return row;
};

export const areaVersionsLoader = ({ db, sharedMs }) => {
  const readCommon = sharedFor(sharedMs.versions, today =>
    readSums(db, OF_EVERY_STORE, { today, now: new Date(Date.now()) }),
  );

  return async ({ user, store: { today, ...store } }) => {
    const common = await readCommon(today);
    const own = await readSums(db, OF_THE_STORE, {
      storeId: store.id,
      ordersSince: subDays(today, NOTIFICATION_DAYS),
      linesSince: subDays(today, DAYS_OF_INVOICE_LINES),
    });
    return {
      account: versionOf(user.displayName, user.roles, store),
      drafts: versionOf(own.drafts),
      orders: versionOf(own.orders),
      // A short also leaves the list by growing old.
      shorts: versionOf(own.dismissals, today),
      batches: versionOf(own.batches),
      retailPrices: versionOf(own.retailPrices),
      deliveries: versionOf(own.invoices, own.invoiceLines),
      recalls: versionOf(common.recalls, own.acknowledgements),
      articles: versionOf(common.articles),
      promotions: versionOf(common.promotions),
    };
  };
};
