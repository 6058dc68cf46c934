import { STOCK_STATUSES } from '@amberline/rules/prices';
import { z } from 'zod';
import { listOf, money, textOrNull, unsavedQuery, withParams } from './query';

export const stockStatusSchema = z.enum(STOCK_STATUSES);

const priceSchema = z.object({
  unitPrice: money,
  promoPrice: money.nullable(),
  promoEnds: textOrNull,
  qtyAvailable: z.number(),
  status: stockStatusSchema,
  fetchedAt: z.string(),
});

export const productSchema = z.object({
  id: z.string(),
  itemNumber: z.string(),
  ndc: textOrNull,
  innerNdcs: z.array(z.string()),
  upc: textOrNull,
  gtin: textOrNull,
  name: z.string(),
  genericName: textOrNull,
  brandName: textOrNull,
  manufacturer: textOrNull,
  size: z.string(),
  units: z.number().nullable(),
  unit: textOrNull,
  packQty: z.number(),
  description: textOrNull,
  imageUrl: textOrNull,
  rx: z.boolean(),
  deaSchedule: textOrNull,
  serialized: z.boolean(),
  discontinued: z.boolean(),
  equivalenceGroup: textOrNull,
  price: priceSchema.nullable(),
});

const resultsSchema = listOf(productSchema).extend({
  corrections: z.array(z.object({ typed: z.string(), meant: z.string() })),
});

export const searchQuery = q =>
  unsavedQuery(withParams('/products', { q }), resultsSchema);

export const productQuery = id =>
  unsavedQuery(`/products/${id}`, productSchema);

export const substitutesQuery = id =>
  unsavedQuery(`/products/${id}/substitutes?limit=200`, listOf(productSchema));

/** Every product that the code may stand for: none, one or several. */
export const fetchByCode = async (http, code) => {
  try {
    return [
      await http.get(withParams('/products/by-code', { code }), productSchema),
    ];
  } catch (error) {
    if (['no_product', 'ambiguous_code', 'bad_input'].includes(error.code)) {
      return z.array(productSchema).parse(error.details.candidates ?? []);
    }
    throw error;
  }
};
