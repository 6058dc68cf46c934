import { ORDER_STATUSES } from '@amberline/rules/orders';
import { z } from 'zod';
import { deleteAt } from './http';
import { toteLinkSchema } from './invoices';
import { productSchema } from './products';
import { EVERY_PAGE, keyword, listOf, money, textOrNull } from './query';

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  poNumber: textOrNull,
  note: textOrNull,
  status: keyword,
  createdAt: z.string(),
  submittedAt: textOrNull,
  updatedAt: z.string(),
  lineCount: z.number(),
  total: money,
});

const lineFacts = z.object({
  qty: z.number(),
  unitPrice: money,
  status: keyword,
});

const lineSchema = lineFacts.extend({
  productId: z.string(),
  product: productSchema,
  extendedPrice: money,
});

const draftSchema = summarySchema.extend({
  status: z.literal('draft'),
  lines: z.array(lineSchema.extend({ addedPrice: money })),
});

const sentInstead = z.array(
  z.object({
    product: productSchema,
    shippedQty: z.number(),
    billedPrice: money.nullable(),
  }),
);

const submittedSchema = summarySchema.extend({
  orderNumber: textOrNull,
  deliveryDate: textOrNull,
  reason: textOrNull,
  lines: z.array(
    lineSchema.extend({
      confirmedQty: z.number().nullable(),
      shippedQty: z.number().nullable(),
      shortQty: z.number(),
      missingQty: z.number(),
      reason: textOrNull,
      billedPrice: money.nullable(),
      overcharge: money,
      substitutes: sentInstead,
    }),
  ),
  extras: sentInstead,
  invoices: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      total: money,
      totes: z.array(toteLinkSchema),
    }),
  ),
});

const orderSchema = z.union([draftSchema, submittedSchema]);

/** What comes with the `order_changed` refusal. */
export const reviewSchema = z.object({
  order: orderSchema,
  changedDetails: z.array(z.string()),
  changes: z.array(
    z.object({
      productId: z.string(),
      product: productSchema,
      reasons: z.array(z.string()),
      was: lineFacts.nullable(),
      now: lineFacts.extend({ qtyAvailable: z.number() }).nullable(),
    }),
  ),
});

const ordersSchema = listOf(summarySchema);

const SUBMITTED = ORDER_STATUSES.filter(status => status !== 'draft');

const isDraft = order => order.status === 'draft';
const isSubmitted = order => !isDraft(order);

export const draftsQuery = () => ({
  path: '/orders?lines=false&status=draft',
  schema: ordersSchema,
  changesWith: ['drafts'],
  kind: 'order',
  holds: isDraft,
  pageCount: EVERY_PAGE,
});

export const orderHistoryQuery = () => ({
  path: `/orders?lines=false&status=${SUBMITTED.join()}`,
  schema: ordersSchema,
  changesWith: ['orders'],
  kind: 'order',
  holds: isSubmitted,
});

export const orderQuery = id => ({
  path: `/orders/${id}`,
  schema: orderSchema,
  changesWith: ['orders', 'deliveries'],
  kind: 'order',
  id,
  isOpenWork: isDraft,
});

export const createOrder = (http, { id, name }) =>
  http.post('/orders', { id, name }, orderSchema);

export const editOrder = (http, id, edit) =>
  http.patch(`/orders/${id}`, edit, orderSchema);

/** Each edit is `{ key, line }`. */
export const editOrderLines = (http, id, edits) =>
  http.post(`/orders/${id}/edits`, { edits });

export const deleteOrder = (http, { id, shown, shownDetails }) =>
  deleteAt(http, `/orders/${id}`, shown, shownDetails);

/** `order` is the order as the buyer sees it. The server accepts nothing else. */
export const submitOrder = (http, order, confirm) => {
  const shown = order.lines.map(
    ({ productId, qty, unitPrice, status, product }) => ({
      productId,
      qty,
      unitPrice,
      status,
      qtyAvailable: product.price?.qtyAvailable,
    }),
  );
  return http.post(
    `/orders/${order.id}/submit`,
    {
      confirm,
      shown,
      shownDetails: { poNumber: order.poNumber, note: order.note },
    },
    orderSchema,
  );
};
