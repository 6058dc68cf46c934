import { ORDER_STATUSES } from '@amberline/rules/orders';
import { z } from 'zod';
import { productSchema, stockStatusSchema } from './products';
import { listOf, money, query, textOrNull } from './query';

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  poNumber: textOrNull,
  note: textOrNull,
  status: z.enum(ORDER_STATUSES),
  createdAt: z.string(),
  submittedAt: textOrNull,
  updatedAt: z.string(),
  lineCount: z.number(),
  total: money,
});

const lineFacts = z.object({
  qty: z.number(),
  unitPrice: money,
  status: stockStatusSchema,
});

const orderSchema = summarySchema.extend({
  lines: z.array(
    lineFacts.extend({
      productId: z.string(),
      product: productSchema,
      extendedPrice: money,
    }),
  ),
});

/** What comes with the `order_changed` refusal. */
export const reviewSchema = z.object({
  order: orderSchema,
  changes: z.array(
    z.object({
      productId: z.string(),
      product: productSchema,
      reasons: z.array(z.string()),
      was: lineFacts.nullable(),
      now: lineFacts.extend({ qtyAvailable: z.number() }).nullable(),
    }),
  ),
});

const ordersQuery = statuses =>
  query(
    `/orders?lines=false&status=${statuses.join(',')}`,
    listOf(summarySchema),
  );

export const draftsQuery = () => ordersQuery(['draft']);

export const orderHistoryQuery = () =>
  ordersQuery(ORDER_STATUSES.filter(status => status !== 'draft'));

export const orderQuery = id => query(`/orders/${id}`, orderSchema);

export const createOrder = (http, { id, name }) =>
  http.post('/orders', { id, name }, orderSchema);

export const editOrder = (http, id, edit) =>
  http.patch(`/orders/${id}`, edit, orderSchema);

export const deleteOrder = (http, id) => http.delete(`/orders/${id}`);

/** `order` is the order as the buyer sees it. The server accepts nothing else. */
export const submitOrder = (http, order, confirm) => {
  const shown = order.lines.map(
    ({ productId, qty, unitPrice, status, product }) => ({
      productId,
      qty,
      unitPrice,
      status,
      qtyAvailable: product.price?.qtyAvailable,
    }),
  );
  return http.post(
    `/orders/${order.id}/submit`,
    { confirm, shown },
    orderSchema,
  );
};
