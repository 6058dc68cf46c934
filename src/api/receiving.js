import pick from 'lodash/pick';
import { z } from 'zod';
import { claimSchema } from './claims';
import { productSchema } from './products';
import {
  EVERY_PAGE,
  keyword,
  listOf,
  money,
  textOrNull,
  withParams,
} from './query';

const lineSchema = z.object({
  productId: z.string(),
  product: productSchema,
  expectedQty: z.number(),
  billed: money.optional(),
  unclaimed: z.object({ qty: z.number(), amount: money }).optional(),
  claimedSerials: z.array(z.string()).optional(),
  receivedQty: z.number().optional(),
  damagedQty: z.number().optional(),
  units: z
    .array(
      z.object({
        lot: textOrNull,
        expiry: textOrNull,
        serial: textOrNull,
        qty: z.number(),
        claimReason: keyword.optional(),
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
  invoiceDate: z.string(),
});

const toteSchema = receiptSchema.extend({
  ...headingSchema.shape,
  claim: claimSchema.nullable(),
  recounts: z.array(receiptSchema),
  counters: z.array(
    z.object({ deviceId: z.string(), name: z.string(), startedAt: z.string() }),
  ),
  addedLines: z.array(z.object({ product: productSchema, qty: z.number() })),
  sharedWith: z.array(headingSchema),
});

const shippedTotesSchema = listOf(
  z.object({
    totes: z.array(
      headingSchema.extend({
        lineCount: z.number(),
        itemCount: z.number(),
        hasRefrigerated: z.boolean(),
        hasControlled: z.boolean(),
      }),
    ),
  }),
).transform(({ items, nextCursor }) => ({
  items: items.flatMap(shipment => shipment.totes),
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

const headingsSchema = listOf(headingSchema);

/** Every tote of the store's with this label, received or not. */
export const fetchTotesWithLabel = async (http, label) =>
  (await http.get(withParams('/totes', { label }), headingsSchema)).items;

export const startTote = (http, { id, deviceId }) =>
  http.post(`/totes/${id}/start`, { deviceId }, toteSchema);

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
      shown: lines.map(line => pick(line, 'productId', 'expectedQty')),
      lines: lines.map(line =>
        pick(line, 'productId', 'receivedQty', 'damagedQty', 'units'),
      ),
    },
    toteSchema,
  );

/** The server keeps a recount and refuses it as a receipt, which is no news to a clerk who knew. */
export const sendRecount = (http, recount) =>
  sendReceipt(http, recount).catch(error => {
    if (error.code !== 'tote_received') {
      throw error;
    }
    return toteSchema.parse(error.details.tote);
  });
