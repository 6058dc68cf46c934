import { z } from 'zod';
import { productSchema, productsSchema } from './products';
import { listOf, money, textOrNull } from './query';

const historySchema = z.object({
  lastBought: z
    .object({ date: z.string(), qtyShipped: z.number(), unitPrice: money })
    .nullable(),
  onOrderQty: z.number(),
});

const purchasesSchema = listOf(
  z.object({
    productId: z.string(),
    times: z.number(),
    usualQty: z.number(),
    largestQty: z.number(),
    onOrderQty: z.number(),
  }),
);

const uploadSchema = z.object({
  titles: z.array(z.string()),
  columns: z.array(
    z.object({
      index: z.number(),
      heading: z.string(),
      samples: z.array(z.string()),
    }),
  ),
  codeColumn: z.number(),
  qtyColumn: z.number(),
  rows: z.array(
    z.object({
      row: z.number(),
      code: z.string(),
      description: z.string(),
      qty: z.number().nullable(),
      product: productSchema.nullable(),
      candidates: z.array(productSchema),
      problem: textOrNull,
      isHidden: z.boolean(),
    }),
  ),
});

const swapsSchema = listOf(
  z.object({ productId: z.string(), product: productSchema }),
);

export const mostOrderedQuery = () => ({
  path: '/most-ordered',
  schema: productsSchema,
  changesWith: ['orders'],
});

/** Each product that the store has bought in the last year. */
export const purchasesQuery = () => ({
  path: '/purchases',
  schema: purchasesSchema,
  changesWith: ['orders', 'deliveries'],
});

export const productHistoryQuery = id => ({
  path: `/products/${id}/history`,
  schema: historySchema,
  changesWith: ['orders', 'deliveries'],
  isUnsaved: true,
});

export const swapsQuery = orderId => ({
  path: `/orders/${orderId}/swaps`,
  schema: swapsSchema,
});

/** `columns` has the `codeColumn` and `qtyColumn`, if the buyer had to choose them. */
export const uploadOrderFile = (http, file, columns = {}) => {
  const form = new FormData();
  Object.entries(columns).forEach(([name, index]) =>
    form.append(name, String(index)),
  );
  form.append('file', file);
  // Without this, axios labels the form as URL-encoded, which Android refuses to send.
  return http
    .withHeaders({ 'Content-Type': 'multipart/form-data' })
    .post('/orders/upload', form, uploadSchema);
};
