import { z } from 'zod';
import { productSchema } from './products';
import { EVERY_PAGE, keyword, listOf, money, textOrNull } from './query';

export const claimSchema = z.object({
  amount: money,
  status: keyword,
});

const lineSchema = z.object({
  productId: z.string(),
  product: productSchema,
  expectedQty: z.number(),
  billed: money.optional(),
  receivedQty: z.number().optional(),
  damagedQty: z.number().optional(),
  units: z
    .array(
      z.object({
        lot: textOrNull,
        expiry: textOrNull,
        serial: textOrNull,
        qty: z.number(),
      }),
    )
    .optional(),
});

const receiptSchema = z.object({
  id: z.string(),
  receivedBy: textOrNull,
  receivedAt: textOrNull,
  note: textOrNull,
  unknownItems: z.array(z.object({ code: z.string(), note: z.string() })),
  lines: z.array(lineSchema),
});

const headingSchema = z.object({
  id: z.string(),
  barcode: z.string(),
  status: keyword,
  invoiceId: z.string(),
  invoiceNumber: z.string(),
});

const toteSchema = receiptSchema.extend({
  ...headingSchema.shape,
  claim: claimSchema.nullable(),
  recounts: z.array(receiptSchema),
});

const shippedTotesSchema = listOf(
  z.object({
    date: z.string(),
    totes: z.array(
      headingSchema.extend({ lineCount: z.number(), itemCount: z.number() }),
    ),
  }),
).transform(({ items, nextCursor }) => ({
  items: items.flatMap(({ date, totes }) =>
    totes.map(tote => ({ ...tote, invoiceDate: date })),
  ),
  nextCursor,
}));

/** The totes, without their lines, of every invoice that is not wholly received. */
export const shippedTotesQuery = () => ({
  path: '/shipments?lines=false',
  schema: shippedTotesSchema,
  changesWith: ['deliveries'],
  kind: 'tote',
  pageCount: EVERY_PAGE,
});

export const toteQuery = id => ({
  path: `/totes/${id}`,
  schema: toteSchema,
  changesWith: ['deliveries'],
  kind: 'tote',
  id,
  isOpenWork: ({ status, lines }) =>
    ['expected', 'in_progress'].includes(status) && lines.length > 0,
});

export const startTote = (http, { id }) =>
  http.post(`/totes/${id}/start`, {}, toteSchema);

export const sendReceipt = (
  http,
  { id, note, receivedAt, unknownItems, lines },
) =>
  http.post(
    `/totes/${id}/receipt`,
    {
      note,
      receivedAt,
      unknownItems,
      lines: lines.map(({ productId, receivedQty, damagedQty, units }) => ({
        productId,
        receivedQty,
        damagedQty,
        units,
      })),
    },
    toteSchema,
  );
