import { z } from 'zod';
import { productSchema } from './products';
import { listOf, query } from './query';

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['open', 'printed']),
  showPrice: z.boolean(),
  labelCount: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

const batchSchema = summarySchema.extend({
  items: z.array(
    z.object({
      productId: z.string(),
      product: productSchema,
      copies: z.number(),
    }),
  ),
});

export const batchesQuery = () =>
  query('/label-batches', listOf(summarySchema));

export const batchQuery = id => query(`/label-batches/${id}`, batchSchema);

export const createBatch = (http, { id, name }) =>
  http.post('/label-batches', { id, name }, batchSchema);

export const patchBatch = (http, { id, edit }) =>
  http.patch(`/label-batches/${id}`, edit, batchSchema);

export const putBatchItems = (http, { id, items, removed }) =>
  http.put(
    `/label-batches/${id}/items`,
    {
      items: items.map(({ productId, copies }) => ({ productId, copies })),
      removed,
    },
    batchSchema,
  );

export const removeBatch = (http, id) => http.delete(`/label-batches/${id}`);
