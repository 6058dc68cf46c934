// Matches every row of an order file to a product, or says why it can't. No row is dropped,
// and no product is guessed from its name.
import { ifAnyOffered } from '@amberline/rules/barcodes';
import { whyNotOrderable } from '@amberline/rules/orders';
import { loadProducts } from '../catalog/products.js';
import { isRuinedCode, RUINED_CODE } from '../files/cells.js';
import { fileTooLarge } from '../files/errors.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { matchCell } from './matchCell.js';
import { quantityProblem, readQuantity } from './quantities.js';

const READER = new URL('./readRows.js', import.meta.url);

const HIDDEN = 'This row is hidden in the workbook, so it is left out.';

const readOnWorker = (workers, ...args) =>
  workers.run(READER, 'readRows', ...args).catch(error => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? fileTooLarge('can be read at once')
      : error;
  });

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
  { db, catalog, workers },
  store,
  bytes,
  chosenColumns,
) => {
  const { titles, columns, rows } = await readOnWorker(
    workers,
    bytes,
    chosenColumns,
  );

  await catalog.refresh();
  const nominees = await mapInTurns(rows, ({ code, kind }) =>
    matchCell(catalog, code, kind),
  );
  const allMatches = nominees.flat();
  const products = await loadProducts(db, store, [
    ...new Set(allMatches.map(match => match.id)),
  ]);
  const isMostlyBarcodes =
    columns.codes[0].kind === 'any' &&
    allMatches.filter(match => match.isItemNumber).length <
      allMatches.length / 5;

  const toResult = (
    { row, code, description, qtyText, isTangled, isHidden },
    at,
  ) => {
    const nominated = nominees[at];
    const candidates = ifAnyOffered(
      nominated.map(match => products.get(match.id)).filter(Boolean),
    );
    const matches = candidates.length > 0 ? nominated : [];
    const doubt = doubtAbout({ code, matches, isTangled }, isMostlyBarcodes);
    const product = doubt ? null : candidates[0];
    const qtyProblem = quantityProblem(qtyText, product);
    const isQtySure =
      !qtyProblem &&
      !isTangled &&
      !isHidden &&
      matches.every(({ pack }) => pack === 'unit');
    return {
      row,
      code,
      description,
      isHidden,
      qty: isQtySure ? readQuantity(qtyText).number : null,
      product,
      candidates: doubt ? candidates : [],
      problem: isHidden
        ? HIDDEN
        : (doubt ?? productProblem(product) ?? qtyProblem),
    };
  };

  return {
    rows: await mapInTurns(rows, toResult),
    columns: columns.filled,
    codeColumn: columns.codes[0].index,
    qtyColumn: columns.quantity,
    titles,
  };
};
