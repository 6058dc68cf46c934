// A manifest lists the catalog's pages with their checksums, for one `pricing`: `{ priceTier, today }`.
// Every store may have a tier of its own, so all that tiers have in common is read once for all.
import { coalesce } from '@amberline/rules/coalesce';
import { min } from 'date-fns/min';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { sharedFor } from '../sharing.js';
import { listPages, listTierPages } from './pages.js';

/** From this many prices on, seeing that a tier has not changed costs less than listing its pages again. */
export const LARGE_TIER = 10_000;

// However many tiers are asked for, the rest of the pool stays free.
const TIERS_AT_ONCE = 2;

const now = () => new Date(Date.now());

// Products come after their offers and prices, so a half-made copy has no wrong price.
const toItems = pagesByKind =>
  ['offers', 'prices', 'costs', 'names', 'products'].flatMap(kind =>
    (pagesByKind[kind] ?? []).map(({ pageNo, checksum }) => ({
      id: `${kind}-${pageNo}`,
      checksum,
    })),
  );

/** Callers that ask for the same thing at once share a single reading. */
const sharedAtOnce = read => {
  const readerFor = memoize(key => coalesce(() => read(key)), JSON.stringify);
  return key => readerFor(key)();
};

export const manifestWithStockLoader = ({ db }) => {
  const inTurn = pLimit(TIERS_AT_ONCE);
  const readStandard = sharedAtOnce(async today => ({
    asOf: now(),
    offers: await listPages(db, 'offers', { today }),
    prices: await listPages(db, 'prices', { priceTier: 'standard' }),
    products: await listPages(db, 'products'),
  }));

  return sharedAtOnce(async ({ priceTier, today }) => {
    const { asOf, ...pages } = await readStandard(today);
    if (priceTier !== 'standard') {
      pages.prices = await inTurn(() =>
        listTierPages(db, 'prices', priceTier, pages.prices),
      );
    }
    return { asOf, items: toItems(pages) };
  });
};

// These two read only indexes.
const readTierVersion = (db, tier) =>
  db('prices')
    .where({ tier })
    .first({
      count: db.raw('COUNT(*)'),
      checksum: db.raw('SUM(CRC32(CONCAT(productId, unitPrice)))'),
    });

// A product that is written again may move to another page.
const readStandardVersion = async db => ({
  ...(await readTierVersion(db, 'standard')),
  ...(await db('products').sum({ places: 'rowNo' }).first()),
});

/** Answers a function that lists a tier's costs from every product, unless they are still at `version`. */
const keptCostsLoader = db => {
  const kept = new LRUCache({ max: 2000 });

  const readAtOneMoment = priceTier =>
    db.transaction(
      async trx => ({
        version: [
          await readStandardVersion(trx),
          (await readTierVersion(trx, priceTier)).checksum,
        ],
        costs: await listPages(trx, 'costs', { priceTier }),
      }),
      { isolationLevel: 'repeatable read' },
    );

  return async (priceTier, version) => {
    if (isEqual(kept.get(priceTier)?.version, version)) {
      return kept.get(priceTier).costs;
    }
    const reading = await readAtOneMoment(priceTier);
    kept.set(priceTier, reading);
    return reading.costs;
  };
};

/** Without the stock a manifest seldom changes, so its readings are shared for a while. */
export const manifestWithoutStockLoader = ({ db, sharedMs }) => {
  const inTurn = pLimit(TIERS_AT_ONCE);
  const keptCosts = keptCostsLoader(db);

  const readOffers = sharedFor(sharedMs.prices, async today => ({
    asOf: now(),
    offers: await listPages(db, 'offers', { today }),
  }));

  const listTierCosts = async (priceTier, standard) => {
    const { count, checksum } = await readTierVersion(db, priceTier);
    return count < LARGE_TIER
      ? listTierPages(db, 'costs', priceTier, standard.costs)
      : keptCosts(priceTier, [standard.version, checksum]);
  };

  const readCatalog = sharedFor(sharedMs.prices, async () => {
    const asOf = now();
    const version = await readStandardVersion(db);
    const costs = await keptCosts('standard', [version, version.checksum]);
    return {
      asOf,
      names: await listPages(db, 'names'),
      products: await listPages(db, 'products'),
      // A tier's costs rest on these standard ones, and so are shared no longer than they are.
      costsOf: sharedFor(sharedMs.prices, async priceTier =>
        priceTier === 'standard'
          ? costs
          : inTurn(() => listTierCosts(priceTier, { version, costs })),
      ),
    };
  });

  return async ({ priceTier, today }) => {
    const { asOf: offersAsOf, offers } = await readOffers(today);
    const { asOf, names, products, costsOf } = await readCatalog();
    return {
      asOf: min([asOf, offersAsOf]),
      items: toItems({
        offers,
        costs: await costsOf(priceTier),
        names,
        products,
      }),
    };
  };
};
