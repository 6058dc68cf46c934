import { awaitsAcknowledgement } from '@amberline/rules/recalls';
import { z } from 'zod';
import { keyword, listOf, textOrNull, withParams } from './query';

const answerSchema = z.object({
  qtyFound: z.number(),
  userId: z.string(),
  acknowledgedBy: z.string(),
  acknowledgedAt: z.string(),
  isOutdated: z.boolean(),
});

const scopeSchema = z.object({
  productIds: z.array(z.string()),
  lotNumbers: z.array(z.string()),
  checkAllLots: z.boolean(),
});

const onInvoice = z.object({ invoiceId: z.string(), number: z.string() });

const recallSchema = scopeSchema.extend({
  id: z.string(),
  title: z.string(),
  publishedAt: z.string(),
  recallNumber: textOrNull,
  classification: textOrNull,
  lastExpiry: textOrNull,
  isTerminated: z.boolean(),

  affected: z.boolean(),
  announcedAt: textOrNull,
  boughtProductIds: z.array(z.string()),
  expiredBeforePurchase: z.boolean(),
  receivedLots: z.array(
    onInvoice.extend({
      productId: z.string(),
      lot: z.string(),
      qty: z.number(),
      receivedAt: z.string(),
    }),
  ),
  acknowledgement: answerSchema.nullable(),
  acknowledgements: z.array(answerSchema),
  gained: scopeSchema
    .extend({ at: z.string(), version: z.string() })
    .nullable(),
});

const articleSchema = recallSchema.extend({
  kind: keyword,
  body: z.string(),
  purchases: z.array(
    onInvoice.extend({ date: z.string(), qtyShipped: z.number() }),
  ),
});

/** Every answer to a recall, newest first. A copy that 1.0 saved has only the one. */
export const answersTo = ({ acknowledgements, acknowledgement }) =>
  acknowledgements ?? [acknowledgement].filter(Boolean);

const articlesSchema = listOf(articleSchema);
const recallsSchema = listOf(recallSchema);

// A recall says what the store bought and received, so it changes with deliveries too.
const RECALL_AREAS = ['recalls', 'deliveries'];

export const articlesQuery = (kind, q) => ({
  path: withParams('/articles', { kind, q }),
  schema: articlesSchema,
  changesWith: kind === 'recall' ? RECALL_AREAS : ['articles'],
  isUnsaved: Boolean(q),
  kind: 'article',
});

export const LATEST_ARTICLES = ['recall', 'news', 'newsletter'].map(kind =>
  articlesQuery(kind),
);

export const articleQuery = id => ({
  path: `/articles/${id}`,
  schema: articleSchema,
  changesWith: ['articles', ...RECALL_AREAS],
  kind: 'article',
  id,
  isOpenWork: awaitsAcknowledgement,
  listedIn: LATEST_ARTICLES,
});

export const openRecallsQuery = () => ({
  path: '/open-recalls',
  schema: recallsSchema,
  kind: 'article',
});

/** Those with these `ids`, or else all of them. */
export const fetchOpenRecalls = async (http, ids) =>
  (
    await http.get(
      withParams('/open-recalls', { ids: ids?.join() }),
      recallsSchema,
    )
  ).items;

/** The answer is to the recall as it was shown, which may have been widened since. */
export const putAcknowledgement = (
  http,
  { id, lotNumbers, productIds, checkAllLots },
  qtyFound,
) =>
  http.put(
    `/articles/${id}/acknowledgement`,
    { qtyFound, shown: { lotNumbers, productIds, checkAllLots } },
    articleSchema,
  );
