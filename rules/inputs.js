// What a user may type. The app's forms and the server's routes both check with these.
import { z } from 'zod';
import {
  MAX_COPIES,
  MAX_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PO_LENGTH,
  MAX_QTY,
  MAX_RETAIL_PRICE,
} from './limits.js';
import { dollars, toCents, toMoney } from './money.js';
import { withCommas } from './words.js';

const wholeNumber = (min, max) => {
  const error = `Enter a whole number from ${min} to ${withCommas(max)}.`;
  return z.int({ error }).min(min, { error }).max(max, { error });
};

const priceUpTo = max => {
  const error = `Enter a price from $0.01 to ${dollars(max)}.`;
  return z
    .string({ error })
    .regex(/^\d+(\.\d{1,2})?$/, { error })
    .transform(toCents)
    .refine(cents => cents > 0 && cents <= toCents(max), { error })
    .transform(toMoney);
};

export const textUpTo = max =>
  z
    .string()
    .trim()
    .max(max, `Use ${withCommas(max)} characters or fewer.`);

export const qtyInput = wholeNumber(1, MAX_QTY);
export const qtyToAddInput = wholeNumber(-MAX_QTY, MAX_QTY);
export const countInput = wholeNumber(0, MAX_COUNT);
export const shippedInput = wholeNumber(-MAX_COUNT, MAX_COUNT);
export const copiesInput = wholeNumber(1, MAX_COPIES);
export const copiesToAddInput = wholeNumber(-MAX_COPIES, MAX_COPIES);
export const retailPriceInput = priceUpTo(MAX_RETAIL_PRICE);
export const nameInput = textUpTo(MAX_NAME_LENGTH).min(1, 'Enter a name.');
export const poNumberInput = textUpTo(MAX_PO_LENGTH);
export const noteInput = textUpTo(MAX_NOTE_LENGTH);

/** Why `input` refuses the value, or null if it doesn't. */
export const problemWith = (input, value) =>
  input.safeParse(value).error?.issues[0].message ?? null;
