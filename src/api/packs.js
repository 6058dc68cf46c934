import { z } from 'zod';
import { productSchema } from './products';
import {
  EVERY_PAGE,
  keyword,
  listOf,
  money,
  textOrNull,
  withParams,
} from './query';

const packsSchema = listOf(
  z.object({
    id: z.string(),
    product: productSchema,
    lot: textOrNull,
    serial: textOrNull,
    expiry: textOrNull,
    qty: z.number(),
    claimReason: keyword.nullable(),
    unitPrice: money.nullable(),
    invoiceId: z.string(),
    invoiceNumber: z.string(),
    invoiceDate: z.string(),
    toteId: z.string(),
    toteBarcode: z.string(),
    receivedAt: z.string(),
    receivedBy: z.string(),
  }),
);

/** The packs that the store received with this lot or serial. */
export const packsQuery = (q, productId) => ({
  path: withParams('/packs', { q, productId }),
  schema: packsSchema,
  changesWith: ['deliveries'],
  pageCount: EVERY_PAGE,
  isUnsaved: true,
});

const serialsSchema = listOf(
  z.object({
    id: z.string(),
    barcode: z.string(),
    lines: z.array(
      z.object({
        productId: z.string(),
        units: z.array(z.object({ serial: z.string() })),
      }),
    ),
  }),
);

/** The totes received this week, with no more than their serials. */
export const recentSerialsQuery = () => ({
  path: '/packs/recent-serials',
  schema: serialsSchema,
  changesWith: ['deliveries'],
  kind: 'tote',
});
