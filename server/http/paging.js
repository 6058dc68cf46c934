import { MAX_PAGE_SIZE } from '@amberline/rules/limits';
import { z } from 'zod';
import { idInput } from './input.js';

const BAD_CURSOR = 'Use the nextCursor of the page before.';

const limit = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30);

/** For a list that is ranked in memory: the cursor counts the items already given. */
export const offsetPage = z.object({
  limit,
  cursor: z.coerce
    .number(BAD_CURSOR)
    .int(BAD_CURSOR)
    .min(0)
    .max(1_000_000)
    .default(0),
});

/** `items` holds one more than the page, if there is more to come. */
export const toOffsetPage = (items, page) => ({
  items: items.slice(0, page.limit),
  nextCursor:
    items.length > page.limit ? String(page.cursor + page.limit) : null,
});

/** For a list in date order: the cursor names the last row, so new rows shift nothing. */
export const datedPage = z.object({
  limit,
  cursor: z
    .string()
    .transform(cursor => cursor.split('_'))
    .pipe(z.tuple([z.iso.datetime(BAD_CURSOR), idInput], BAD_CURSOR))
    .optional(),
});

/** One page of `query`, which selects `id` and `column` from `table`. */
export const pageByDate = async (
  query,
  page,
  { table, column, order = 'desc' },
) => {
  const [date, id] = [`${table}.${column}`, `${table}.id`];
  if (page.cursor) {
    const [lastDate, lastId] = [new Date(page.cursor[0]), page.cursor[1]];
    const past = order === 'desc' ? '<' : '>';
    query
      .where(date, `${past}=`, lastDate)
      .where(either =>
        either.where(date, past, lastDate).orWhere(id, past, lastId),
      );
  }
  const rows = await query
    .orderBy(date, order)
    .orderBy(id, order)
    .limit(page.limit + 1);
  const items = rows.slice(0, page.limit);
  const last = rows.length > page.limit && items.at(-1);
  return {
    items,
    nextCursor: last
      ? `${new Date(last[column]).toISOString()}_${last.id}`
      : null,
  };
};
