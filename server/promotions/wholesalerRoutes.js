import { MAX_LINES } from '@amberline/rules/limits';
import { z } from 'zod';
import { withProductIds } from '../catalog/products.js';
import { insertAll } from '../database.js';
import { found } from '../http/errors.js';
import {
  dateInput,
  eachOnce,
  idOf,
  itemNumberInput,
  moneyInput,
  newIdInput,
  noFields,
  parse,
  requiredText,
} from '../http/input.js';
import { datedPage } from '../http/paging.js';
import { sendList } from '../http/sendList.js';
import { writeOnce } from '../http/writeOnce.js';
import { pagePromotions, withItems } from './queries.js';

const promotionBody = z
  .strictObject({
    title: requiredText(200),
    startsAt: dateInput,
    endsAt: dateInput,
    items: eachOnce(
      z
        .array(
          z.strictObject({
            itemNumber: itemNumberInput,
            promoPrice: moneyInput,
          }),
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

export const promotionWholesalerRoutes = (router, { db }) => {
  const loadPromotion = async id => {
    const [promotion] = await withItems(
      db,
      await db('promotions').where({ id }),
    );
    return found(promotion, 'promotion');
  };

  router.get('/promotions', async (req, res) => {
    const page = parse(datedPage, req.query);
    await sendList(
      res,
      await pagePromotions(db, db('promotions'), page, {
        order: 'desc',
        withLines: withItems,
      }),
    );
  });

  router.get('/promotions/:id', async (req, res) => {
    res.json(await loadPromotion(idOf(req, 'promotion')));
  });

  router.put('/promotions/:id', async (req, res) => {
    const id = parse(newIdInput, req.params.id);
    const promotion = parse(promotionBody, req.body);
    await writeOnce(db, req, trx => savePromotion(trx, id, promotion));
    res.json(await loadPromotion(id));
  });

  router.delete('/promotions/:id', async (req, res) => {
    parse(noFields, req.body);
    const id = idOf(req, 'promotion');
    await writeOnce(db, req, async trx =>
      found(await trx('promotions').where({ id }).delete(), 'promotion'),
    );
    res.status(204).end();
  });
};
