import { z } from 'zod';
import { ApiError, unreachable } from './errors';
import { TIMEOUT_MS } from './http';
import { productSchema } from './products';
import { listOf, money, query, textOrNull, withParams } from './query';
import { claimSchema, toteStatusSchema } from './receiving';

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
    z.object({ id: z.string(), barcode: z.string(), status: toteStatusSchema }),
  ),
  claims: z.array(claimSchema.extend({ id: z.string() })),
});

export const invoicesQuery = ({ from, to, number } = {}) =>
  query(withParams('/invoices', { from, to, number }), listOf(summarySchema));

export const invoiceQuery = id => query(`/invoices/${id}`, invoiceSchema);

/** Saves the invoice's PDF as `file`, through the device's `pdf` service. */
export const downloadInvoicePdf = (http, { apiUrl, pdf }, id, file) =>
  http.authorize(async headers => {
    const request = {
      url: `${apiUrl}/invoices/${id}/pdf`,
      headers,
      file,
      timeout: TIMEOUT_MS,
    };
    const status = await pdf.download(request).catch(() => {
      throw unreachable();
    });
    if (status !== 200) {
      throw new ApiError({
        status,
        code: 'no_pdf',
        message: 'The PDF could not be fetched. Try again.',
      });
    }
  });
