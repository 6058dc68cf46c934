import { z } from 'zod';
import { productSchema } from './products';
import { listOf, money, query, textOrNull } from './query';

export const toteStatusSchema = z.enum(['expected', 'in_progress', 'received']);

export const claimSchema = z.object({
  amount: money,
  status: z.enum(['open', 'credited', 'declined']),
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

const toteSchema = receiptSchema.extend({
  barcode: z.string(),
  status: toteStatusSchema,
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  claim: claimSchema.nullable(),
  recounts: z.array(receiptSchema),
});

const shipmentSchema = z.object({
  id: z.string(),
  number: z.string(),
  date: z.string(),
  totes: z.array(toteSchema),
});

/** So many pages of shipments are always loaded, since a scanned label may be on any of them. */
export const SHIPMENT_PAGES = 10;

export const shipmentsQuery = () => query('/shipments', listOf(shipmentSchema));

export const toteQuery = id => query(`/totes/${id}`, toteSchema);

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
