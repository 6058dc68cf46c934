// Tells an order file's titles and header from its rows.
import takeWhile from 'lodash/takeWhile.js';
import { codeOf, isRuinedCode, numberOf } from '../files/cells.js';
import { badFile } from '../files/errors.js';
import { codeKindOf, mayBeQuantityHeading } from './headings.js';

export const isCode = cell =>
  /^(\d{5,14}|\d{4,5}[- ]\d{3,4}[- ]\d{1,2})$/.test(codeOf(cell)) ||
  isRuinedCode(cell);

export const isQuantity = cell => numberOf(cell) !== null && !isCode(cell);

const isProductRow = ({ cells }) =>
  cells.some(isCode) && cells.some(isQuantity);

const hasFigures = ({ cells }) =>
  cells.some(cell => /^\d{4}/.test(cell) || isQuantity(cell) || isCode(cell));

const isWords = row => row.cells.filter(Boolean).length > 1 && !hasFigures(row);

// "NO NDC" under a header names no column, so a header is known by the most headings that we know.
const headingsKnownIn = ({ cells }) =>
  cells.some(isCode) || !cells.some(codeKindOf)
    ? 0
    : cells.filter(cell => codeKindOf(cell) || mayBeQuantityHeading(cell))
        .length;

// No number in a title is as long as an NDC or a UPC, so the header stands above the first of those.
const topOf = table =>
  takeWhile(
    table,
    ({ cells }) => !cells.some(cell => isCode(cell) && cell.length >= 10),
  );

const findHeader = table => {
  const named = topOf(table).find(row => headingsKnownIn(row) >= 2);
  if (named) {
    return named;
  }
  const firstProduct = table.find(isProductRow) ?? table.find(hasFigures);
  const above = table.slice(0, table.indexOf(firstProduct)).filter(isWords);
  return (
    above.findLast(headingsKnownIn) ??
    topOf(table).find(row => isWords(row) && headingsKnownIn(row)) ??
    above.at(-1)
  );
};

/** What stands above the header, or above the first figures if there is none, is `titles`. */
export const splitTable = table => {
  if (!table.some(hasFigures)) {
    throw badFile('The file has no rows with an NDC, UPC or item number.');
  }
  const header = findHeader(table);
  const titleCount = header
    ? table.indexOf(header)
    : table.findIndex(hasFigures);
  return {
    titles: table.slice(0, titleCount),
    header,
    rows: table.slice(titleCount).filter(row => row !== header),
  };
};
