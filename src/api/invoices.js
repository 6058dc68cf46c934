import { z } from 'zod';
import { ApiError, foreignReply, unreachable } from './errors';
import { productSchema } from './products';
import { keyword, listOf, money, textOrNull, withParams } from './query';
import { claimSchema } from './receiving';

const summarySchema = z.object({
  id: z.string(),
  number: z.string(),
  date: z.string(),
  total: money,
  itemCount: z.number(),
});

const invoiceSchema = summarySchema.extend({
  orderId: textOrNull,
  lines: z.array(
    z.object({
      lineNo: z.number(),
      product: productSchema,
      qtyShipped: z.number(),
      unitPrice: money,
      extendedPrice: money,
    }),
  ),
  totes: z.array(
    z.object({ id: z.string(), barcode: z.string(), status: keyword }),
  ),
  claims: z.array(claimSchema.extend({ id: z.string() })),
});

const invoicesSchema = listOf(summarySchema);

export const invoicesQuery = ({ from, to, number } = {}) => ({
  path: withParams('/invoices', { from, to, number }),
  schema: invoicesSchema,
  changesWith: ['deliveries'],
});

export const invoiceQuery = id => ({
  path: `/invoices/${id}`,
  schema: invoiceSchema,
  changesWith: ['deliveries'],
});

/** Saves the invoice's PDF as `file`, through the device's `pdf` service. Nothing but a PDF replaces that file. */
export const downloadInvoicePdf = (http, { apiUrl, pdf, timings }, id, file) =>
  http.authorize(async headers => {
    const request = {
      url: `${apiUrl}/invoices/${id}/pdf`,
      headers,
      timeout: timings.requestMs,
    };
    const { status, contentType, saveAs } = await pdf
      .fetch(request)
      .catch(() => {
        throw unreachable();
      });
    if (status === 200 && contentType?.startsWith('application/pdf')) {
      return saveAs(file);
    }
    throw contentType?.startsWith('application/json')
      ? new ApiError({
          status,
          code: 'no_pdf',
          message: 'The PDF could not be fetched. Try again.',
        })
      : foreignReply(status);
  });
