import { Router } from 'express';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { upsertAll } from '../database.js';
import {
  itemNumberInput,
  moneyInput,
  parse,
  tierInput,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { withProductIds } from './products.js';

const MAX_ITEMS = 10_000;
const ITEMS_PER_CHECK = 50;
const PRICES_PER_BATCH = 1000;

const productsBody = z.strictObject({
  items: z.array(z.unknown()).max(MAX_ITEMS),
});

// Keyed by their places in the body, so that a refusal names those.
const someItems = z.strictObject({
  items: z.record(
    z.string(),
    z.strictObject({
      itemNumber: itemNumberInput,
      qtyAvailable: z.int32().min(0).optional(),
      discontinued: z.boolean().optional(),
      prices: z.record(tierInput, moneyInput.nullable()).default({}),
    }),
  ),
});

// With many tiers, a body holds a quarter of a million prices.
const parseItems = async body => {
  const placed = Object.entries(parse(productsBody, body).items);
  const checked = await mapInTurns(chunk(placed, ITEMS_PER_CHECK), some =>
    parse(someItems, { items: Object.fromEntries(some) }),
  );
  return checked.flatMap(({ items }) => Object.values(items));
};

// Where a product comes twice, the later price stands.
const priceRowsOf = ([productId, items]) =>
  Object.entries(Object.assign({}, ...items.map(item => item.prices))).map(
    ([tier, unitPrice]) => ({ productId, tier, unitPrice }),
  );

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

  const prices = await mapInTurns(
    Object.entries(groupBy(items, 'productId')),
    priceRowsOf,
  );
  for (const batch of chunk(prices.flat(), PRICES_PER_BATCH)) {
    await setPrices(trx, batch);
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

export const catalogWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.patch('/products', async (req, res) => {
    const items = await parseItems(req.body);
    await writeOnce(db, req, trx => updateProducts(trx, items));
    res.json({ updated: items.length });
  });

  return router;
};
