import { z } from 'zod';
import { productSchema } from './products';
import { EVERY_PAGE, listOf } from './query';

const summarySchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  productIds: z.array(z.string()),
});

const promotionsSchema = listOf(summarySchema);

const promotionSchema = summarySchema.extend({
  products: z.array(productSchema),
});

export const promotionsQuery = () => ({
  path: '/promotions',
  schema: promotionsSchema,
  changesWith: ['promotions'],
  pageCount: EVERY_PAGE,
});

/** Offline, the list names a promotion's products and the catalog copy has them. */
export const promotionQuery = id => ({
  path: `/promotions/${id}`,
  schema: promotionSchema,
  changesWith: ['promotions'],
  isUnsaved: true,
  id,
  listedIn: [promotionsQuery()],
});
