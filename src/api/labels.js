import { z } from 'zod';
import { deleteAt } from './http';
import { productSchema } from './products';
import { EVERY_PAGE, keyword, listOf, money } from './query';

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  status: keyword,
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

const batchesSchema = listOf(summarySchema);

const isOpen = batch => batch.status === 'open';
const isPrinted = batch => batch.status === 'printed';

const batchesQuery = (status, holds) => ({
  path: `/label-batches?status=${status}`,
  schema: batchesSchema,
  changesWith: ['batches'],
  kind: 'batch',
  holds,
});

export const openBatchesQuery = () => ({
  ...batchesQuery('open', isOpen),
  pageCount: EVERY_PAGE,
});

export const printedBatchesQuery = () => batchesQuery('printed', isPrinted);

export const batchQuery = id => ({
  path: `/label-batches/${id}`,
  schema: batchSchema,
  changesWith: ['batches'],
  kind: 'batch',
  id,
  isOpenWork: isOpen,
});

export const createBatch = (http, { id, name }) =>
  http.post('/label-batches', { id, name }, batchSchema);

export const patchBatch = (http, { id, edit }) =>
  http.patch(`/label-batches/${id}`, edit, batchSchema);

export const putBatchItems = (http, { id, items, removed }) =>
  http.put(
    `/label-batches/${id}/items`,
    {
      items: items.map(({ productId, copies, add }) => ({
        productId,
        copies,
        add,
      })),
      removed,
    },
    batchSchema,
  );

export const removeBatch = (http, { id, shown }) =>
  deleteAt(http, `/label-batches/${id}`, shown);

const retailPricesSchema = listOf(
  z.object({ productId: z.string(), price: money }),
);

export const retailPricesQuery = () => ({
  path: '/retail-prices',
  schema: retailPricesSchema,
  changesWith: ['retailPrices'],
});

export const patchRetailPrice = (http, { productId, price }) =>
  http.patch(
    '/retail-prices',
    { items: [{ productId, price }] },
    retailPricesSchema,
  );
