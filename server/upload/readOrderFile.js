// Matches every row of an order file to a product, or says why it can't. No row is dropped,
// and no product is guessed from its name.
import { ifAnyOffered } from '@amberline/rules/barcodes';
import { problemWith, qtyInput } from '@amberline/rules/inputs';
import { MAX_LINES } from '@amberline/rules/limits';
import { whyNotOrderable } from '@amberline/rules/orders';
import { loadProducts } from '../catalog/products.js';
import { codeOf, isRuinedCode, numberOf, RUINED_CODE } from '../files/cells.js';
import { checkRowCount, readTable } from '../files/readTable.js';
import { findColumns, splitTable } from './columns.js';
import { matchCell } from './matchCell.js';

const LIMITS = { maxUnpackedMb: 10, maxRows: MAX_LINES, maxCells: 4_000_000 };

const readRow = (catalog, { row, cells }, columns) => {
  const { index, kind } =
    columns.codes.find(column => cells[column.index]) ?? columns.codes[0];
  const code = codeOf(cells[index] ?? '');
  const qtyText = cells[columns.quantity] ?? '';
  const isTangled =
    cells.slice(columns.count).some(Boolean) ||
    cells.some(cell => /\n.{0,2}\d{4}/.test(cell));
  const qty = isTangled ? null : numberOf(qtyText);
  return {
    row,
    code,
    qtyText,
    isTangled,
    qty: problemWith(qtyInput, qty) ? null : qty,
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

const problemOf = (product, { qty, qtyText }) => {
  if (product.discontinued) {
    return `${product.name} is discontinued.`;
  }
  return (
    whyNotOrderable(product)?.message ??
    (qty ? null : `The quantity is “${qtyText}”. ${problemWith(qtyInput, qty)}`)
  );
};

export const readOrderFile = async (
  { db, catalog },
  store,
  bytes,
  chosenColumns,
) => {
  const {
    titles,
    header,
    rows: table,
  } = splitTable(await readTable(bytes, LIMITS));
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
    return doubt
      ? { ...row, product: null, candidates, problem: doubt }
      : {
          ...row,
          product: candidates[0],
          candidates: [],
          problem: problemOf(candidates[0], { qty: row.qty, qtyText }),
        };
  };

  return {
    rows: rows.map(toResult),
    titles: titles.map(({ cells }) => cells.filter(Boolean).join(' ')),
  };
};
