// The half of reading an order file that needs no catalog. It runs on a worker thread.
import { MAX_LINES } from '@amberline/rules/limits';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import { codeOf } from '../files/cells.js';
import { checkRowCount, readTable } from '../files/readTable.js';
import { findColumns } from './columns.js';
import { splitTable } from './splitTable.js';

const LIMITS = { maxUnpackedMb: 10, maxRows: MAX_LINES, maxCells: 4_000_000 };

// A separator inside a name pushes the rest of its row along, and so puts words where numbers belong.
const isTangledRow = (cells, { headings, width, numbersBeforeQuantity }) =>
  cells.length > width ||
  cells.slice(headings).some(Boolean) ||
  numbersBeforeQuantity.some(index => /[a-z]{3}/i.test(cells[index] ?? '')) ||
  cells.some(cell => /\n.{0,2}\d{4}/.test(cell));

// The answer repeats these cells, so that the buyer knows the row.
const short = (text = '') => truncate(text, { length: 200 });

const readRow = ({ row, cells, isHidden }, columns) => {
  const { index, kind } =
    columns.codes.find(column => cells[column.index]) ?? columns.codes[0];
  return {
    row,
    code: codeOf(short(cells[index])),
    kind,
    isHidden,
    isTangled: isTangledRow(cells, columns),
    qtyText: short(
      compact([cells[columns.quantity], cells[columns.unit]]).join(' '),
    ),
    description: short(cells[columns.description]),
  };
};

export const readRows = (bytes, chosenColumns) => {
  const { titles, header, rows } = splitTable(
    readTable(Buffer.from(bytes), LIMITS),
  );
  checkRowCount(rows, LIMITS);
  const columns = findColumns(header, rows, chosenColumns);
  return {
    titles: titles.map(({ cells }) => cells.filter(Boolean).join(' ')),
    columns,
    rows: rows.map(row => readRow(row, columns)),
  };
};
