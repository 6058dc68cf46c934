import { periodFileName, invoiceFileName } from '@amberline/rules/invoices';
import { z } from 'zod';
import { claimSchema } from './claims';
import { productSchema } from './products';
import { keyword, listOf, money, textOrNull, withParams } from './query';

const summarySchema = z.object({
  id: z.string(),
  number: z.string(),
  date: z.string(),
  total: money,
  itemCount: z.number(),
});

export const toteLinkSchema = z.object({
  id: z.string(),
  barcode: z.string(),
  status: keyword,
});

const invoiceSchema = summarySchema.extend({
  dueDate: textOrNull,
  orderId: textOrNull,
  lines: z.array(
    z.object({
      lineNo: z.number(),
      productId: z.string(),
      product: productSchema,
      substituteForName: textOrNull,
      qtyShipped: z.number(),
      unitPrice: money,
      extendedPrice: money,
    }),
  ),
  charges: z.array(z.object({ description: z.string(), amount: money })),
  totes: z.array(toteLinkSchema),
  claims: z.array(claimSchema),
});

const invoicesSchema = listOf(summarySchema).extend({
  count: z.number(),
  total: money,
});

export const invoicesQuery = ({ from, to, number } = {}) => ({
  path: withParams('/invoices', { from, to, number }),
  schema: invoicesSchema,
  changesWith: ['deliveries'],
});

export const invoiceQuery = id => ({
  path: `/invoices/${id}`,
  schema: invoiceSchema,
  changesWith: ['deliveries'],
  kind: 'invoice',
  id,
});

export const invoicePdf = invoice => ({
  path: `/invoices/${invoice.id}/pdf`,
  type: 'application/pdf',
  file: `${invoice.id}/${invoiceFileName(invoice)}`,
});

export const invoicesCsv = ({ from, to, number }) => ({
  path: withParams('/invoices.csv', { from, to, number }),
  type: 'text/csv',
  file: periodFileName({ from, to }),
});
