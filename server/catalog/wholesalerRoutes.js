import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { upsertAll } from '../database.js';
import {
  itemNumberInput,
  moneyInput,
  parse,
  parseEach,
  tierInput,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { groupsUpTo } from '../manyLines.js';
import { withProductIds } from './products.js';

const MAX_ITEMS = 10_000;
const PRICES_PER_BATCH = 1000;

const productsBody = z.strictObject({
  items: z.array(z.unknown()).max(MAX_ITEMS),
});

const itemInput = z.strictObject({
  itemNumber: itemNumberInput,
  qtyAvailable: z.int32().min(0).optional(),
  discontinued: z.boolean().optional(),
  prices: z.record(tierInput, moneyInput.nullable()).default({}),
});

// Where a product comes twice, the later price stands.
const priceRowsOf = ([productId, items]) =>
  Object.entries(Object.assign({}, ...items.map(item => item.prices))).map(
    ([tier, unitPrice]) => ({ productId, tier, unitPrice }),
  );

const priceCountOf = ([, items]) =>
  sumBy(items, item => Object.keys(item.prices).length);

/** A price of null removes it. */
const setPrices = async (trx, rows) => {
  const [removed, set] = partition(rows, { unitPrice: null });
  await upsertAll(trx, 'prices', set, ['unitPrice']);
  for (const [tier, ofTier] of Object.entries(groupBy(removed, 'tier'))) {
    await trx('prices')
      .where({ tier })
      .whereIn(
        'productId',
        ofTier.map(row => row.productId),
      )
      .delete();
  }
};

const updateProducts = async (trx, given) => {
  // Two updates that lock rows in the same order can't deadlock.
  const items = sortBy(await withProductIds(trx, given), 'productId');
  const stock = items
    .filter(item => item.qtyAvailable !== undefined)
    .map(({ productId, qtyAvailable }) => ({ productId, qtyAvailable }));
  await upsertAll(trx, 'stock', stock, ['qtyAvailable']);

  // With many tiers, a body holds a quarter of a million prices.
  const byProduct = Object.entries(groupBy(items, 'productId'));
  for (const batch of groupsUpTo(PRICES_PER_BATCH, byProduct, priceCountOf)) {
    await setPrices(trx, batch.flatMap(priceRowsOf));
  }

  for (const discontinued of [true, false]) {
    const ids = items
      .filter(item => item.discontinued === discontinued)
      .map(item => item.productId);
    await trx('products')
      .whereIn('id', ids)
      .whereNot({ discontinued })
      .update({ discontinued });
  }
};

export const catalogWholesalerRoutes = (router, { db }) => {
  router.patch('/products', async (req, res) => {
    const items = await parseEach(
      itemInput,
      parse(productsBody, req.body).items,
      'items',
    );
    await writeOnce(db, req, trx => updateProducts(trx, items));
    res.json({ updated: items.length });
  });
};
