// A manifest lists the catalog's pages with their checksums, for one `pricing`: `{ priceTier, today }`.
import { coalesce } from '@amberline/rules/coalesce';
import { max, subDays } from 'date-fns';
import memoize from 'lodash/memoize.js';
import { LRUCache } from 'lru-cache';
import { sharedFor } from '../sharing.js';
import { listPages } from './pages.js';

// Products come after their offers and prices, so a half-made copy has no wrong price.
const WITH_STOCK = ['offers', 'prices', 'products'];
const WITHOUT_STOCK = ['offers', 'costs', 'names', 'products'];

const listKinds = async (db, kinds, pricing) => {
  const items = [];
  for (const kind of kinds) {
    for (const { pageNo, checksum } of await listPages(db, kind, pricing)) {
      items.push({ id: `${kind}-${pageNo}`, checksum });
    }
  }
  return items;
};

// One for all price tiers, at a fraction of the cost of a manifest.
const readCatalogChecksum = async db => {
  const asOf = new Date(Date.now());
  const [[sums]] = await db.raw(
    `SELECT
    (SELECT SUM(CRC32(CONCAT(rowNo, ' ', checksum))) FROM products) AS products,
    (SELECT SUM(CRC32(CONCAT(rowNo, ' ', checksum))) FROM drug_names) AS names,
    (SELECT SUM(CRC32(CONCAT(productId, tier, unitPrice))) FROM prices) AS prices,
    (SELECT SUM(CRC32(CONCAT(productId, promoPrice, startsAt, endsAt)))
      FROM promotions JOIN promotion_items ON promotionId = id
      WHERE endsAt >= ?) AS offers`,
    [subDays(asOf, 2)],
  );
  return { asOf, checksum: JSON.stringify(sums) };
};

/** Callers that ask for the same manifest at once share a single reading. */
export const manifestWithStockLoader = ({ db }) => {
  const loaderFor = memoize(
    pricing =>
      coalesce(async () => ({
        asOf: new Date(),
        items: await listKinds(db, WITH_STOCK, pricing),
      })),
    JSON.stringify,
  );
  return pricing => loaderFor(pricing)();
};

/** Without the stock a manifest seldom changes, so it stands for as long as the catalog's checksum does. */
export const manifestWithoutStockLoader = ({ db, sharedMs }) => {
  const sharedChecksum = sharedFor(sharedMs.prices, () =>
    readCatalogChecksum(db),
  );

  const readAtOneMoment = pricing =>
    db.transaction(
      async trx => ({
        ...(await readCatalogChecksum(trx)),
        items: await listKinds(trx, WITHOUT_STOCK, pricing),
      }),
      { isolationLevel: 'repeatable read' },
    );
  const manifests = new LRUCache({
    max: 1000,
    fetchMethod: key => readAtOneMoment(JSON.parse(key)),
  });

  return async pricing => {
    const key = JSON.stringify(pricing);
    const latest = await sharedChecksum();
    const known = await manifests.fetch(key);
    const stands =
      known.checksum === latest.checksum || known.asOf > latest.asOf;
    const { asOf, items } = stands
      ? known
      : await manifests.fetch(key, { forceRefresh: true });
    return { asOf: stands ? max([asOf, latest.asOf]) : asOf, items };
  };
};
