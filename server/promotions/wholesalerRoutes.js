import { MAX_LINES } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { withProductIds } from '../catalog/products.js';
import { insertAll } from '../database.js';
import {
  dateInput,
  eachOnce,
  idInput,
  itemNumberInput,
  moneyInput,
  parse,
  requiredText,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';

const promotionBody = z
  .object({
    title: requiredText(200),
    startsAt: dateInput,
    endsAt: dateInput,
    items: eachOnce(
      z
        .array(
          z.object({ itemNumber: itemNumberInput, promoPrice: moneyInput }),
        )
        .max(MAX_LINES),
      'itemNumber',
    ),
  })
  .refine(
    ({ startsAt, endsAt }) => startsAt <= endsAt,
    'A promotion must not end before it starts.',
  );

const savePromotion = async (trx, id, { items, ...fields }) => {
  const rows = (await withProductIds(trx, items)).map(
    ({ productId, promoPrice }) => ({
      promotionId: id,
      productId,
      promoPrice,
    }),
  );
  await trx('promotions')
    .insert({ id, ...fields })
    .onConflict()
    .merge();
  await trx('promotion_items').where({ promotionId: id }).delete();
  await insertAll(trx, 'promotion_items', rows);
};

export const promotionWholesalerRoutes = ({ db }) => {
  const router = Router();

  router.put('/promotions/:id', async (req, res) => {
    const id = parse(idInput, req.params.id);
    const promotion = parse(promotionBody, req.body);
    await writeOnce(db, req, trx => savePromotion(trx, id, promotion));
    res.json({
      ...(await db('promotions').where({ id }).first()),
      productIds: await db('promotion_items')
        .where({ promotionId: id })
        .pluck('productId'),
    });
  });

  return router;
};
