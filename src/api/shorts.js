import { z } from 'zod';
import { productSchema } from './products';
import { textOrNull, money, listOf } from './query';

const shortsSchema = listOf(
  z.object({
    id: z.string(),
    productId: z.string(),
    product: productSchema,
    equivalent: productSchema.nullable(),
    qty: z.number(),
    orderedQty: z.number(),
    unitPrice: money,
    reason: textOrNull,
    orderId: z.string(),
    orderName: z.string(),
    orderedAt: z.string(),
  }),
);

export const shortsQuery = () => ({
  path: '/shorts',
  schema: shortsSchema,
  changesWith: ['orders', 'deliveries', 'shorts'],
});

export const sendDismissal = (http, { shorts, isDismissed }) =>
  http.patch(
    '/shorts',
    {
      items: shorts.map(({ orderId, productId, qty }) => ({
        orderId,
        productId,
        dismissedQty: isDismissed ? qty : 0,
      })),
    },
    shortsSchema,
  );
