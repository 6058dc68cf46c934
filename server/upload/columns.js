// Finds the code columns and the quantity column of an order file.
import compact from 'lodash/compact.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { badFile, fileTooLarge } from '../files/errors.js';
import { Refusal } from '../http/errors.js';
import {
  CODE_KINDS,
  codeKindOf,
  isQuantityHeading,
  isUnitHeading,
  mayBeQuantityHeading,
} from './headings.js';
import { readQuantity } from './quantities.js';
import { isCode, isQuantity } from './splitTable.js';

const MAX_COLUMNS = 200;

const describeColumn = (index, heading, rows) => {
  const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
  const others = values.filter(value => !isCode(value));
  const isMost = count => count > values.length / 2;
  const mostly = fits => isMost(others.filter(fits).length);
  return {
    index,
    heading,
    kind: codeKindOf(heading),
    samples: values.slice(0, 3),
    hasCodes: isMost(values.length - others.length),
    hasQuantities: mostly(value => readQuantity(value).number !== null),
    hasNumbers: values.some(isQuantity),
    hasWords: mostly(value => /\s|^\D+$/.test(value)),
  };
};

const describeColumns = (header, rows) => {
  const width = Math.max(
    ...compact([header, ...rows]).map(
      ({ cells }) => cells.findLastIndex(Boolean) + 1,
    ),
  );
  if (width > MAX_COLUMNS) {
    throw fileTooLarge(`${MAX_COLUMNS} columns`);
  }
  return Array.from({ length: width }, (_, index) =>
    describeColumn(index, header?.cells[index] ?? '', rows),
  );
};

const ifOnlyOne = columns => (columns.length === 1 ? columns : []);

const findCodeColumns = columns => {
  const named = columns.filter(
    column => column.kind && column.samples.length > 0 && !column.hasWords,
  );
  if (named.length === 0) {
    return ifOnlyOne(columns.filter(column => column.hasCodes));
  }
  const hasTwoOfAKind = uniqBy(named, 'kind').length < named.length;
  return hasTwoOfAKind
    ? []
    : sortBy(named, ({ kind }) => CODE_KINDS.indexOf(kind));
};

// Numbers under any other heading may be stock on hand or a pack size.
const findQuantityColumn = (columns, header) => {
  if (!header) {
    return ifOnlyOne(columns.filter(column => column.hasQuantities));
  }
  const rivals = columns.filter(
    ({ heading, hasQuantities, samples }) =>
      isQuantityHeading(heading) ||
      (mayBeQuantityHeading(heading) &&
        (hasQuantities || samples.length === 0)),
  );
  return ifOnlyOne(rivals).filter(
    ({ heading, samples }) => isQuantityHeading(heading) && samples.length > 0,
  );
};

// Some programs end every row with a separator.
const usualWidth = (header, rows) =>
  Math.max(
    header.cells.length,
    rows.length > 1 ? min(rows.map(({ cells }) => cells.length)) : 0,
  );

/** `codeColumn` and `qtyColumn` are the buyer's choice, once they have been asked. */
export const findColumns = (header, rows, { codeColumn, qtyColumn }) => {
  const columns = describeColumns(header, rows);
  const filled = columns
    .filter(column => column.samples.length > 0)
    .map(column => pick(column, 'index', 'heading', 'samples'));
  if (filled.length < 2) {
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
      { columns: filled },
    );
  }
  return {
    codes: codes.map(({ index, kind }) => ({ index, kind: kind ?? 'any' })),
    quantity: quantity.index,
    unit: others.find(
      column => isUnitHeading(column.heading) && !column.hasQuantities,
    )?.index,
    description: others.find(
      column =>
        column.hasWords &&
        !column.hasQuantities &&
        !isUnitHeading(column.heading),
    )?.index,
    numbersBeforeQuantity: others
      .filter(
        column =>
          column.index < quantity.index &&
          column.hasNumbers &&
          !column.hasWords,
      )
      .map(({ index }) => index),
    headings: header?.cells.length ?? Infinity,
    width: header ? usualWidth(header, rows) : Infinity,
    filled,
  };
};
