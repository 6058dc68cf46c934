import { z } from 'zod';
import { listOf, query, textOrNull, unsavedQuery, withParams } from './query';

const recallSchema = z.object({
  id: z.string(),
  title: z.string(),
  recallNumber: textOrNull,
  productIds: z.array(z.string()),
  lotNumbers: z.array(z.string()),
  checkAllLots: z.boolean(),
  isTerminated: z.boolean(),
  affected: z.boolean(),
  acknowledgement: z
    .object({
      qtyFound: z.number(),
      acknowledgedBy: z.string(),
      acknowledgedAt: z.string(),
    })
    .nullable(),
});

const onInvoice = z.object({ invoiceId: z.string(), number: z.string() });

const articleSchema = recallSchema.extend({
  kind: z.enum(['news', 'recall', 'newsletter']),
  body: z.string(),
  publishedAt: z.string(),
  classification: textOrNull,
  purchases: z.array(
    onInvoice.extend({ date: z.string(), qtyShipped: z.number() }),
  ),
  receivedLots: z.array(
    onInvoice.extend({
      lot: z.string(),
      qty: z.number(),
      receivedAt: z.string(),
    }),
  ),
});

export const articlesQuery = (kind, q) =>
  (q ? unsavedQuery : query)(
    withParams('/articles', { kind, q }),
    listOf(articleSchema),
  );

export const articleQuery = id => query(`/articles/${id}`, articleSchema);

export const openRecallsQuery = () =>
  query('/open-recalls', listOf(recallSchema));

export const productRecallsQuery = productId =>
  unsavedQuery(
    withParams('/open-recalls', { productId }),
    listOf(recallSchema),
  );

export const putAcknowledgement = (http, id, qtyFound) =>
  http.put(`/articles/${id}/acknowledgement`, { qtyFound }, articleSchema);
