import { z } from 'zod';
import { keyword, listOf, money, textOrNull, withParams } from './query';

const priceSchema = z.object({
  unitPrice: money,
  promoPrice: money.nullable(),
  promoEnds: textOrNull,
  qtyAvailable: z.number(),
  status: keyword,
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
  refrigerated: z.boolean(),
  discontinued: z.boolean(),
  equivalenceGroup: textOrNull,
  price: priceSchema.nullable(),
});

export const productsSchema = listOf(productSchema);

const resultSchema = productSchema.extend({
  match: z.object({
    brand: z.object({ name: z.string(), genericName: z.string() }).nullable(),
    differences: z.array(keyword),
    unstated: z.array(keyword),
    isCombination: z.boolean(),
    timesBought: z.number(),
    packageCount: z.number(),
  }),
});

const spellings = z.array(z.object({ typed: z.string(), meant: z.string() }));

const resultsSchema = listOf(resultSchema).extend({
  closest: z.array(resultSchema),
  corrections: spellings,
  suggestions: spellings,
  ignored: z.array(z.string()),
});

/** `scope` is the best packages `perName`, or all of one `name`. */
export const searchQuery = (q, scope) => ({
  path: withParams('/products', { q, ...scope }),
  schema: resultsSchema,
  isUnsaved: true,
});

export const productQuery = id => ({
  path: `/products/${id}`,
  schema: productSchema,
  isUnsaved: true,
});

export const substitutesQuery = id => ({
  path: `/products/${id}/substitutes?limit=200`,
  schema: productsSchema,
  isUnsaved: true,
});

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
