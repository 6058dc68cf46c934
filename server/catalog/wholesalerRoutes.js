import { Router } from 'express';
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
import { withProductIds } from './products.js';

const MAX_ITEMS = 10_000;

const productsBody = z.object({
  items: z
    .array(
      z.object({
        itemNumber: itemNumberInput,
        qtyAvailable: z.int32().min(0).optional(),
        discontinued: z.boolean().optional(),
        prices: z.record(tierInput, moneyInput).default({}),
      }),
    )
    .max(MAX_ITEMS),
});

const updateProducts = async (trx, given) => {
  // Two updates that lock rows in the same order can't deadlock.
  const items = sortBy(await withProductIds(trx, given), 'productId');
  const stock = items
    .filter(item => item.qtyAvailable !== undefined)
    .map(({ productId, qtyAvailable }) => ({ productId, qtyAvailable }));
  await upsertAll(trx, 'stock', stock, ['qtyAvailable']);

  const prices = items.flatMap(({ productId, prices: byTier }) =>
    Object.entries(byTier).map(([tier, unitPrice]) => ({
      productId,
      tier,
      unitPrice,
    })),
  );
  await upsertAll(trx, 'prices', prices, ['unitPrice']);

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
    const { items } = parse(productsBody, req.body);
    await writeOnce(db, req, trx => updateProducts(trx, items));
    res.json({ updated: items.length });
  });

  return router;
};
