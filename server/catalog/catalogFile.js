import { headingOf } from '../files/cells.js';
import { badFile } from '../files/errors.js';
import { checkRowCount, readTable } from '../files/readTable.js';
import { BadCell, COLUMNS } from './catalogColumns.js';

export const CATALOG_LIMITS = {
  maxUnpackedMb: 250,
  maxRows: 1_000_000,
  maxCells: 50_000_000,
};
const PROBLEMS_SHOWN = 50;

const FIELD_BY_HEADING = new Map(
  Object.keys(COLUMNS).map(field => [headingOf(field), field]),
);

export const badRows = problems => {
  const more = problems.length - PROBLEMS_SHOWN;
  return badFile(
    [
      ...problems.slice(0, PROBLEMS_SHOWN),
      ...(more > 0 ? [`…and ${more} more.`] : []),
      'Nothing was imported.',
    ].join('\n'),
  );
};

const columnsOf = header => {
  const columns = header.cells
    .map((heading, index) => ({
      heading,
      index,
      field: FIELD_BY_HEADING.get(headingOf(heading)),
    }))
    .filter(({ heading }) => heading !== '');
  const repeated = columns.find(
    ({ field }, at) =>
      field && columns.findIndex(other => other.field === field) < at,
  );
  if (repeated) {
    throw badFile(`The column ${repeated.heading} appears twice.`);
  }
  return columns;
};

const readRow = ({ row, cells }, columns, problems) => {
  const values = {};
  for (const { heading, index, field } of columns) {
    try {
      values[field] = COLUMNS[field](cells[index] ?? '');
    } catch (error) {
      if (!(error instanceof BadCell)) {
        throw error;
      }
      problems.push(
        `Row ${row}, ${heading} "${(cells[index] ?? '').slice(0, 40)}": ${error.message}`,
      );
    }
  }
  return values;
};

/** `{ fields, ignored, records: [{ row, values }] }`. Throws, naming the bad rows, if there are any. */
export const readCatalogFile = bytes => {
  const table = readTable(bytes, CATALOG_LIMITS);
  const headerAt = table.findIndex(({ cells }) =>
    cells.some(cell => headingOf(cell) === 'itemnumber'),
  );
  if (headerAt === -1) {
    throw badFile('The file needs a header row with an item_number column.');
  }
  const header = table[headerAt];
  const rows = table.slice(headerAt + 1);
  checkRowCount(rows, CATALOG_LIMITS);

  const columns = columnsOf(header);
  const known = columns.filter(column => column.field);
  const problems = [];
  const firstRows = new Map();
  const records = rows.map(({ row, cells }) => {
    if (cells.slice(header.cells.length).some(Boolean)) {
      problems.push(
        `Row ${row} has more cells than the header. Put quotes around text with a separator in it.`,
      );
      return null;
    }
    if (cells.length <= known.at(-1).index) {
      problems.push(
        `Row ${row} has fewer cells than the header. The file may be cut short.`,
      );
      return null;
    }
    const values = readRow({ row, cells }, known, problems);
    const item = values.itemNumber?.toUpperCase();
    if (item && firstRows.has(item)) {
      problems.push(
        `Row ${row}: item ${values.itemNumber} is also on row ${firstRows.get(item)}.`,
      );
    }
    firstRows.set(item, row);
    return { row, values };
  });
  if (problems.length > 0) {
    throw badRows(problems);
  }
  return {
    fields: known.map(column => column.field),
    ignored: columns
      .filter(column => !column.field)
      .map(column => column.heading),
    records,
  };
};
