// Finds the products that a cell of an order file can mean. A spreadsheet drops leading
// zeros, so digits are tried at each length that the column's kind of code can have.
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';

const LONGEST_ITEM_NUMBER = 20;

const paddedTo = (code, lengths) =>
  /^\d+$/.test(code) && !code.startsWith('0')
    ? lengths
        .filter(length => length > code.length)
        .map(length => code.padStart(length, '0'))
    : [];

const scanned = (catalog, codes) =>
  codes.flatMap(code => {
    const { products, field, pack } = catalog.match(code);
    return field === 'itemNumber'
      ? []
      : products.map(({ id }) => ({ id, pack, isItemNumber: false }));
  });

const asNdc = (catalog, code) =>
  scanned(catalog, [code.replace(/ /g, '-'), ...paddedTo(code, [10, 11])]);

const asUpc = (catalog, code) =>
  scanned(catalog, [code, ...paddedTo(code, [12])]);

const asItemNumber = (catalog, code) =>
  [code, ...paddedTo(code, range(LONGEST_ITEM_NUMBER + 1))]
    .flatMap(itemNumber => catalog.withCode('itemNumber', itemNumber))
    .map(({ id }) => ({ id, pack: 'unit', isItemNumber: true }));

const asWritten = (catalog, code) => scanned(catalog, [code]);

const READINGS = {
  ndc: [asNdc],
  upc: [asUpc],
  item: [asItemNumber, asWritten],
  any: [asNdc, asUpc, asItemNumber],
};

/** Each match is `{ id, pack, isItemNumber }`. A product's own code wins over another's inner one. */
export const matchCell = (catalog, code, kind) => {
  const matches = uniqBy(
    READINGS[kind].flatMap(read => read(catalog, code)),
    'id',
  );
  const own = matches.filter(match => match.pack === 'unit');
  return own.length > 0 ? own : matches;
};
