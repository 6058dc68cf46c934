// Matches every row of an order file to a product, or says why it can't. No row is dropped,
// and no product is guessed from its name.
import { ifAnyOffered } from '@amberline/rules/barcodes';
import { MAX_LINES } from '@amberline/rules/limits';
import { whyNotOrderable } from '@amberline/rules/orders';
import compact from 'lodash/compact.js';
import { loadProducts } from '../catalog/products.js';
import { codeOf, isRuinedCode, RUINED_CODE } from '../files/cells.js';
import { checkRowCount, readTable } from '../files/readTable.js';
import { findColumns } from './columns.js';
import { matchCell } from './matchCell.js';
import { quantityProblem, readQuantity } from './quantities.js';
import { splitTable } from './splitTable.js';

const LIMITS = { maxUnpackedMb: 10, maxRows: MAX_LINES, maxCells: 4_000_000 };

const HIDDEN = 'This row is hidden in the workbook, so it is left out.';

// A separator inside a name pushes the rest of its row along, and so puts words where numbers belong.
const isTangledRow = (cells, { headings, width, numbersBeforeQuantity }) =>
  cells.length > width ||
  cells.slice(headings).some(Boolean) ||
  numbersBeforeQuantity.some(index => /[a-z]{3}/i.test(cells[index] ?? '')) ||
  cells.some(cell => /\n.{0,2}\d{4}/.test(cell));

const readRow = (catalog, { row, cells, isHidden }, columns) => {
  const { index, kind } =
    columns.codes.find(column => cells[column.index]) ?? columns.codes[0];
  const code = codeOf(cells[index] ?? '');
  return {
    row,
    code,
    isHidden,
    isTangled: isTangledRow(cells, columns),
    qtyText: compact([cells[columns.quantity], cells[columns.unit]]).join(' '),
    description: cells[columns.description] ?? '',
    matches: matchCell(catalog, code, kind),
  };
};

const doubtAbout = ({ code, matches, isTangled }, isMostlyBarcodes) => {
  if (isTangled) {
    return 'A stray separator or quotation mark has shifted this row or joined it to the next. Mend the file, or fix the row here.';
  }
  if (code === '') {
    return 'This row has no NDC, UPC or item number.';
  }
  if (isRuinedCode(code)) {
    return RUINED_CODE;
  }
  if (matches.length !== 1) {
    return matches.length === 0
      ? 'No product has this code.'
      : 'This code can be read as more than one product. A spreadsheet may have dropped its leading zeros.';
  }
  if (matches[0].pack !== 'unit') {
    return 'This is the code of a case or an inner pack. Confirm the product and the quantity.';
  }
  return matches[0].isItemNumber && isMostlyBarcodes
    ? 'This is an item number, but may be an NDC that lost its leading zeros. Confirm the product.'
    : null;
};

const productProblem = product =>
  product.discontinued
    ? `${product.name} is discontinued.`
    : whyNotOrderable(product)?.message;

export const readOrderFile = async (
  { db, catalog },
  store,
  bytes,
  chosenColumns,
) => {
  const { titles, header, rows: table } = splitTable(readTable(bytes, LIMITS));
  checkRowCount(table, LIMITS);
  const columns = findColumns(header, table, chosenColumns);

  await catalog.refresh();
  const rows = table.map(row => readRow(catalog, row, columns));
  const allMatches = rows.flatMap(row => row.matches);
  const products = await loadProducts(db, store, [
    ...new Set(allMatches.map(match => match.id)),
  ]);
  const isMostlyBarcodes =
    columns.codes[0].kind === 'any' &&
    allMatches.filter(match => match.isItemNumber).length <
      allMatches.length / 5;

  const toResult = ({ matches: nominated, qtyText, isTangled, ...row }) => {
    const candidates = ifAnyOffered(
      nominated.map(match => products.get(match.id)).filter(Boolean),
    );
    const matches = candidates.length > 0 ? nominated : [];
    const doubt = doubtAbout(
      { code: row.code, matches, isTangled },
      isMostlyBarcodes,
    );
    const product = doubt ? null : candidates[0];
    const qtyProblem = quantityProblem(qtyText, product);
    const isQtySure =
      !qtyProblem &&
      !isTangled &&
      !row.isHidden &&
      matches.every(({ pack }) => pack === 'unit');
    return {
      ...row,
      qty: isQtySure ? readQuantity(qtyText).number : null,
      product,
      candidates: doubt ? candidates : [],
      problem: row.isHidden
        ? HIDDEN
        : (doubt ?? productProblem(product) ?? qtyProblem),
    };
  };

  return {
    rows: rows.map(toResult),
    columns: columns.filled,
    codeColumn: columns.codes[0].index,
    qtyColumn: columns.quantity,
    titles: titles.map(({ cells }) => cells.filter(Boolean).join(' ')),
  };
};
