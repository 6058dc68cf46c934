// What a user may type. The app's forms and the server's routes both check with these.
import { z } from 'zod';
import {
  MAX_COPIES,
  MAX_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PO_LENGTH,
  MAX_QTY,
} from './limits.js';
import { withCommas } from './words.js';

const wholeNumber = (min, max) => {
  const error = `Enter a whole number from ${min} to ${withCommas(max)}.`;
  return z.int({ error }).min(min, { error }).max(max, { error });
};

export const textUpTo = max =>
  z
    .string()
    .trim()
    .max(max, `Use ${withCommas(max)} characters or fewer.`);

export const qtyInput = wholeNumber(1, MAX_QTY);
export const countInput = wholeNumber(0, MAX_COUNT);
export const copiesInput = wholeNumber(1, MAX_COPIES);
export const nameInput = textUpTo(MAX_NAME_LENGTH).min(1, 'Enter a name.');
export const poNumberInput = textUpTo(MAX_PO_LENGTH);
export const noteInput = textUpTo(MAX_NOTE_LENGTH);

/** Why `input` refuses the value, or null if it doesn't. */
export const problemWith = (input, value) =>
  input.safeParse(value).error?.issues[0].message ?? null;
