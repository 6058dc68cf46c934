import { MAX_PAGE_SIZE } from '@amberline/rules/limits';
import { z } from 'zod';
import { groupByLines } from '../manyLines.js';
import { UNKNOWN_DATE } from '../oddRows.js';
import { dateInput } from './input.js';

const BAD_CURSOR = 'Use the nextCursor of the page before.';

const DATE_AND_ID = /^(\d{4}-\d\d-\d\d)T([\d:.]+)Z_([ -~]*)$/;

const limit = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30);

/** For a list that is not in date order: the cursor counts the items already given. */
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

export const pageByOffset = async (query, page) =>
  toOffsetPage(await query.offset(page.cursor).limit(page.limit + 1), page);

/** For a list in date order: the cursor names the last row, so new rows shift nothing. */
export const datedPage = z.object({
  limit,
  cursor: z
    .string()
    .transform(cursor => DATE_AND_ID.exec(cursor)?.slice(1))
    .pipe(
      z.tuple(
        [
          z.string(),
          z.iso.time({ precision: 3, error: BAD_CURSOR }),
          z.string(),
        ],
        BAD_CURSOR,
      ),
    )
    .optional(),
});

const asText = ({ client }, column) =>
  client.raw("CONCAT(LEFT(DATE_FORMAT(??, '%Y-%m-%dT%T.%f'), 23), 'Z')", [
    column,
  ]);

const startAfter = (query, [day, time, lastId], { table, column, order }) => {
  const name = `${table}.${column}`;
  // MySQL won't compare with a date such as 0000-00-00, but its text sorts in the same order.
  const [date, lastDate] = dateInput.safeParse(day).success
    ? [name, new Date(`${day}T${time}Z`)]
    : [asText(query, name), `${day}T${time}Z`];
  const past = order === 'desc' ? '<' : '>';
  query
    .where(date, `${past}=`, lastDate)
    .where(either =>
      either.where(date, past, lastDate).orWhere(`${table}.id`, past, lastId),
    );
};

// An odd date keeps its place in the list, so its cursor has it as it is stored.
const cursorAfter = async (query, { id, ...row }, { table, column }) => {
  const date = new Date(row[column]).toISOString();
  const stored =
    date.startsWith(UNKNOWN_DATE) &&
    (await query.client
      .queryBuilder()
      .from(table)
      .where({ id })
      .first({ date: asText(query, column) }));
  return `${stored ? stored.date : date}_${id}`;
};

/** One page of `query`, which selects `id` and `column` from `table`. With a `lineCount`, it is one group of `groupByLines`. */
export const pageByDate = async (
  query,
  page,
  { table, column, order = 'desc', lineCount },
) => {
  if (page.cursor) {
    startAfter(query, page.cursor, { table, column, order });
  }
  const rows = await query
    .orderBy(`${table}.${column}`, order)
    .orderBy(`${table}.id`, order)
    .limit(page.limit + 1);
  const wanted = rows.slice(0, page.limit);
  const [items] = lineCount
    ? await groupByLines(query.client, wanted, { table, lineCount })
    : [wanted];
  const last = rows.length > items.length && items.at(-1);
  return {
    items,
    nextCursor: last ? await cursorAfter(query, last, { table, column }) : null,
  };
};
