// Finds the header, the code columns and the quantity column of an order file.
import sortBy from 'lodash/sortBy.js';
import { codeOf, headingOf, isRuinedCode, numberOf } from '../files/cells.js';
import { badFile } from '../files/readTable.js';
import { Refusal } from '../http/errors.js';

const MAX_COLUMNS = 200;

const CODE_KINDS = {
  any: /^(?=.*ndc)(?=.*(upc|item|gtin))/,
  ndc: /ndc|nationaldrugcode/,
  upc: /upc|gtin|^ean|barcode/,
  item: /^(wholesaler|vendor|supplier)?(item|sku|catalog)(number|code|id)?$/,
};
const ANY_CODE = /^(product|drug)?(code|id|number)$/;
const QUANTITY =
  /^(order|ord|reorder|suggested)?(qty|quantity|qnty)(ordered|toorder|requested|needed)?$|^(to|re)?order(ed)?$|^packages$/;
const NOT_A_QUANTITY =
  /hand|qoh|stock|size|price|cost|total|amount|line|row|min|max|par|point|strength|dispensed|number/;

const looksLikeCode = cell =>
  /^(\d{5,14}|\d{4,5}[- ]\d{3,4}[- ]\d{1,2})$/.test(codeOf(cell)) ||
  isRuinedCode(cell);

const looksLikeQuantity = cell =>
  numberOf(cell) !== null && !looksLikeCode(cell);

const kindOf = heading =>
  Object.keys(CODE_KINDS).find(kind => CODE_KINDS[kind].test(heading)) ??
  (ANY_CODE.test(heading) ? 'any' : null);

const isHeader = ({ cells }) =>
  cells.filter(Boolean).length > 1 &&
  !cells.some(cell => looksLikeCode(cell) || looksLikeQuantity(cell)) &&
  cells.some(cell => kindOf(headingOf(cell)) || QUANTITY.test(headingOf(cell)));

/** Splits a table into its `titles`, its `header` if it has one, and its `rows`. */
export const splitTable = table => {
  const hasFigures = ({ cells }) =>
    cells.some(cell => looksLikeCode(cell) || looksLikeQuantity(cell));
  const firstProductAt = table.findIndex(
    ({ cells }) => cells.some(looksLikeCode) && cells.some(looksLikeQuantity),
  );
  const headerAt = table
    .slice(0, firstProductAt === -1 ? undefined : firstProductAt)
    .findLastIndex(isHeader);
  const start = headerAt === -1 ? table.findIndex(hasFigures) : headerAt + 1;
  if (start === -1 || start === table.length) {
    throw badFile('The file has no rows with an NDC, UPC or item number.');
  }
  // Headings in other words than ours still help the buyer choose a column.
  const header =
    table[start - 1]?.cells.filter(Boolean).length > 1
      ? table[start - 1]
      : null;
  return {
    titles: table.slice(0, header ? start - 1 : start),
    header,
    rows: table.slice(start),
  };
};

const describeColumns = (header, rows) => {
  const width = Math.max(
    ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1),
  );
  if (width > MAX_COLUMNS) {
    throw badFile(`The file has more than ${MAX_COLUMNS} columns.`);
  }
  return Array.from({ length: width }, (_, index) => {
    const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
    const mostly = fits => values.filter(fits).length > values.length / 2;
    const heading = header?.cells[index] ?? '';
    return {
      index,
      heading,
      key: headingOf(heading),
      samples: values.slice(0, 3),
      hasCodes: mostly(looksLikeCode),
      hasQuantities: mostly(looksLikeQuantity),
      hasWords: mostly(value => /\s|^\D+$/.test(value)),
    };
  }).filter(column => column.samples.length > 0);
};

const only = columns => (columns.length === 1 ? columns : []);

const findCodeColumns = columns => {
  const named = columns.filter(
    column => kindOf(column.key) && (column.hasCodes || !column.hasWords),
  );
  // A pharmacy system's "item number" may be its own and not the wholesaler's, so an NDC comes first.
  const trust = ({ key }) => ['ndc', 'upc', 'item', 'any'].indexOf(kindOf(key));
  if (new Set(named.map(trust)).size < named.length) {
    return [];
  }
  return named.length > 0
    ? sortBy(named, trust)
    : only(columns.filter(column => column.hasCodes));
};

const findQuantityColumn = columns => {
  const named = columns.filter(column => QUANTITY.test(column.key));
  const [sole] = only(
    named.length > 0 ? named : columns.filter(column => column.hasQuantities),
  );
  return sole && !NOT_A_QUANTITY.test(sole.key) ? sole : undefined;
};

/** `chosen` has the buyer's `codeColumn` and `qtyColumn`, once they have been asked. */
export const findColumns = (header, rows, chosen) => {
  const columns = describeColumns(header, rows);
  if (columns.length < 2) {
    throw badFile('The file needs two columns: a code and a quantity.');
  }
  const at = index => columns.filter(column => column.index === index);
  const codes =
    chosen.codeColumn === undefined
      ? findCodeColumns(columns)
      : at(chosen.codeColumn);
  const others = columns.filter(column => !codes.includes(column));
  const quantity =
    chosen.qtyColumn === undefined
      ? findQuantityColumn(others)
      : others.find(column => column.index === chosen.qtyColumn);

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
    codes: codes.map(({ index, key }) => ({
      index,
      kind: kindOf(key) ?? 'any',
    })),
    quantity: quantity.index,
    description: others.find(column => column.hasWords && !column.hasCodes)
      ?.index,
  };
};
