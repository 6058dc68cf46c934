import { z } from 'zod';
import { productSchema } from './products';
import { listOf, query } from './query';

const summarySchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  productIds: z.array(z.string()),
});

export const promotionsQuery = () =>
  query('/promotions', listOf(summarySchema));

export const promotionQuery = id =>
  query(
    `/promotions/${id}`,
    summarySchema.extend({ products: z.array(productSchema) }),
  );
