// An order, an invoice, a receipt or a claim may have thousands of lines. So that many of them
// hold nobody up for longer than one would, their lines are counted before any is read.
import { MAX_LINES } from '@amberline/rules/limits';

/** Splits rows, in order, into groups whose sizes come to no more than `max`. A larger row is alone. */
export const groupsUpTo = (max, rows, sizeOf) => {
  const groups = [];
  let room = 0;
  for (const row of rows) {
    if (groups.length === 0 || sizeOf(row) > room) {
      groups.push([]);
      room = max;
    }
    groups.at(-1).push(row);
    room -= sizeOf(row);
  }
  return groups;
};

/** Splits rows of `table` into one or more groups of up to MAX_LINES lines. `lineCount` is SQL for how many a row has. */
export const groupByLines = async (db, rows, { table, lineCount }) => {
  if (rows.length < 2) {
    return [rows];
  }
  const counted = await db
    .queryBuilder()
    .from(table)
    .select('id', { count: db.raw(`CAST(${lineCount} AS SIGNED)`) })
    .whereIn(
      'id',
      rows.map(row => row.id),
    );
  const counts = new Map(counted.map(({ id, count }) => [id, count]));
  return groupsUpTo(MAX_LINES, rows, row => counts.get(row.id) ?? 0);
};
