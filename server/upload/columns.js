// Finds the header, the code columns and the quantity column of an order file.
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { codeOf, isRuinedCode, numberOf } from '../files/cells.js';
import { badFile, fileTooLarge } from '../files/errors.js';
import { Refusal } from '../http/errors.js';
import { CODE_KINDS, codeKindOf, isQuantityHeading } from './headings.js';

const MAX_COLUMNS = 200;

const isCode = cell =>
  /^(\d{5,14}|\d{4,5}[- ]\d{3,4}[- ]\d{1,2})$/.test(codeOf(cell)) ||
  isRuinedCode(cell);

const isQuantity = cell => numberOf(cell) !== null && !isCode(cell);

const isProductRow = ({ cells }) =>
  cells.some(isCode) && cells.some(isQuantity);

const hasFigures = ({ cells }) =>
  cells.some(cell => /^\d{4}/.test(cell) || isQuantity(cell) || isCode(cell));

const isHeader = row =>
  row.cells.filter(Boolean).length > 1 && !hasFigures(row);

/** The header is the last row of words above the first product. What is above that is `titles`. */
export const splitTable = table => {
  const firstProductAt = table.some(isProductRow)
    ? table.findIndex(isProductRow)
    : table.findIndex(hasFigures);
  if (firstProductAt === -1) {
    throw badFile('The file has no rows with an NDC, UPC or item number.');
  }
  const above = table.slice(0, firstProductAt).filter(isHeader);
  const header =
    above.findLast(({ cells }) => cells.some(codeKindOf)) ?? above.at(-1);
  const titleCount = header
    ? table.indexOf(header)
    : table.findIndex(hasFigures);
  return {
    titles: table.slice(0, titleCount),
    header,
    rows: table.slice(titleCount).filter(row => row !== header),
  };
};

const describeColumn = (index, heading, rows) => {
  const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
  const mostly = fits => values.filter(fits).length > values.length / 2;
  return {
    index,
    heading,
    kind: codeKindOf(heading),
    samples: values.slice(0, 3),
    hasCodes: mostly(isCode),
    hasQuantities: mostly(isQuantity),
    hasWords: mostly(value => !isCode(value) && /\s|^\D+$/.test(value)),
  };
};

const describeColumns = (header, rows) => {
  const width = Math.max(
    ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1),
  );
  if (width > MAX_COLUMNS) {
    throw fileTooLarge(`${MAX_COLUMNS} columns`);
  }
  return Array.from({ length: width }, (_, index) =>
    describeColumn(index, header?.cells[index] ?? '', rows),
  ).filter(column => column.samples.length > 0);
};

const ifOnlyOne = columns => (columns.length === 1 ? columns : []);

const findCodeColumns = columns => {
  const named = columns.filter(column => column.kind && !column.hasWords);
  if (named.length === 0) {
    return ifOnlyOne(columns.filter(column => column.hasCodes));
  }
  const hasTwoOfAKind = uniqBy(named, 'kind').length < named.length;
  return hasTwoOfAKind
    ? []
    : sortBy(named, ({ kind }) => CODE_KINDS.indexOf(kind));
};

// Numbers under any other heading may be stock on hand or a pack size.
const findQuantityColumn = (columns, header) =>
  ifOnlyOne(
    columns.filter(column =>
      header ? isQuantityHeading(column.heading) : column.hasQuantities,
    ),
  );

/** `codeColumn` and `qtyColumn` are the buyer's choice, once they have been asked. */
export const findColumns = (header, rows, { codeColumn, qtyColumn }) => {
  const columns = describeColumns(header, rows);
  if (columns.length < 2) {
    throw badFile('The file needs two columns: a code and a quantity.');
  }
  const codes =
    codeColumn === undefined
      ? findCodeColumns(columns)
      : columns.filter(({ index }) => index === codeColumn);
  const others = columns.filter(column => !codes.includes(column));
  const [quantity] =
    qtyColumn === undefined
      ? findQuantityColumn(others, header)
      : others.filter(({ index }) => index === qtyColumn);

  if (codes.length === 0 || !quantity) {
    throw new Refusal(
      422,
      'columns_unclear',
      'It is unclear which columns hold the product code and the quantity to order.',
      {
        columns: columns.map(({ index, heading, samples }) => ({
          index,
          heading,
          samples,
        })),
      },
    );
  }
  return {
    codes: codes.map(({ index, kind }) => ({ index, kind: kind ?? 'any' })),
    quantity: quantity.index,
    description: others.find(column => column.hasWords)?.index,
    count: header?.cells.length ?? Infinity,
  };
};
