import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { z } from 'zod';
import {
  keyword,
  EVERY_PAGE,
  textOrNull,
  money,
  withParams,
  listOf,
} from './query';

export const claimSchema = z.object({
  id: z.string(),
  status: keyword,
  amount: money,
  creditedAmount: money.nullable(),
  createdAt: z.string(),
  claimedBy: textOrNull,
  note: textOrNull,
  wholesalerNote: textOrNull,
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  toteId: textOrNull,
  toteBarcode: textOrNull,
  lines: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      ndc: textOrNull,
      size: z.string(),
      packQty: z.number(),
      reason: keyword,
      qty: z.number(),
      lot: textOrNull,
      serial: textOrNull,
      amount: money,
    }),
  ),
});

const splitClaimSchema = claimSchema.extend({ others: z.array(claimSchema) });

const claimsSchema = listOf(claimSchema);

const sourcesSchema = listOf(
  z.object({
    invoiceId: z.string(),
    invoiceNumber: z.string(),
    qty: z.number(),
    amount: money,
  }),
);

const claimsWhere = (params, holds) => () => ({
  path: withParams('/claims', params),
  schema: claimsSchema,
  changesWith: ['deliveries'],
  kind: 'claim',
  holds,
  pageCount: isEmpty(params) ? 1 : EVERY_PAGE,
});

export const claimsQuery = claimsWhere({}, () => true);

export const openClaimsQuery = claimsWhere(
  { status: 'open' },
  claim => claim.status === 'open',
);

export const recallClaimsQuery = claimsWhere({ reason: 'recalled' }, claim =>
  claim.lines.some(line => line.reason === 'recalled'),
);

export const claimQuery = id => ({
  path: `/claims/${id}`,
  schema: claimSchema,
  changesWith: ['deliveries'],
  kind: 'claim',
  id,
  listedIn: [claimsQuery(), openClaimsQuery(), recallClaimsQuery()],
});

/** The invoices that a pack can be returned against, the likeliest first. */
export const returnableQuery = (productId, { lot, serial }) => ({
  path: withParams(`/products/${productId}/returnable`, { lot, serial }),
  schema: sourcesSchema,
  changesWith: ['deliveries'],
  isUnsaved: true,
});

/** Without an `invoiceId`, the server finds the invoices. */
export const sendReturn = (http, { id, invoiceId, note, lines: [line] }) => {
  const packs = pick(line, 'qty', 'reason', 'lot', 'serial');
  const { productId } = line;
  return invoiceId
    ? http.post(
        '/claims',
        { id, invoiceId, note, lines: [{ productId, ...packs }] },
        claimSchema,
      )
    : http.post(
        `/products/${productId}/claims`,
        { id, note, ...packs },
        splitClaimSchema,
      );
};
