// Turns a scanned or typed code into products. It never guesses: a code matches
// exactly or not at all, and where several products fit, all are returned.
import range from 'lodash/range.js';
import { readGs1, startsWithGtin } from './gs1.js';
import { SEPARATOR } from './gs1Fields.js';
import { gtinSpellings, ndcDigitsOf, toGtin, unitGtinOf } from './gtin.js';
import {
  ndcSpellings,
  paddedSpellings,
  printedSpellings,
  toNdc11,
} from './ndc.js';

/** Drops the white space and the symbology prefix, such as `]d2`, that scanners add. */
export const cleanCode = code => code.trim().replace(/^\][A-Za-z]\d/, '');

/** The GTIN in a code of any kind, or null. */
export const gtinOf = code =>
  readGs1(cleanCode(code)).gtin ?? toGtin(cleanCode(code));

/** Marks a GS1 code as coming from a reader that keeps separators, so that having none means needing none. */
export const asReadWhole = code =>
  startsWithGtin(cleanCode(code)) ? SEPARATOR + cleanCode(code) : code;

/** The UPC that eleven digits would be, had a scanner dropped its first digit. Undefined for any other code. */
export const withFirstDigitRestored = code =>
  /^\d{11}$/.test(cleanCode(code))
    ? range(10)
        .map(digit => digit + cleanCode(code))
        .find(toGtin)
    : undefined;

/** The code that staff know a product by, with its name: "NDC 0574-2008-02". */
export const printedCode = ({ ndc, upc }) =>
  ndc ? `NDC ${ndc}` : upc && `UPC ${upc}`;

const ownNdcDigits = product => {
  const gtin = toGtin(product.upc ?? product.gtin ?? '');
  return gtin && ndcDigitsOf(gtin);
};

// Each step is a way to match, tried in turn: the spec's order, then inner packs. Most scans need only the first.
function* matchingSteps(text, gtin) {
  const gtins = gtin ? gtinSpellings(gtin) : [];
  yield { field: 'upc', codes: gtins };

  const ndc11 = toNdc11(text);
  const tenDigits = /^\d{10}$/.test(text) ? text : gtin && ndcDigitsOf(gtin);
  const printed = tenDigits ? printedSpellings(tenDigits) : [];
  const ndcs = ndc11 ? ndcSpellings(ndc11) : printed;
  const paddings = printed.flatMap(ndc => paddedSpellings(toNdc11(ndc)));

  // A catalog that holds only 11 digits has lost the printed form, so each padding may
  // be the one, unless the product's own barcode shows other digits.
  const mayHaveTheseDigits = product =>
    (ownNdcDigits(product) ?? tenDigits) === tenDigits;

  yield { field: 'ndc', codes: ndcs };
  yield { field: 'gtin', codes: gtins };
  yield { field: 'ndc', codes: paddings, accepts: mayHaveTheseDigits };
  yield { field: 'itemNumber', codes: [text] };
  yield { field: 'innerNdcs', codes: [...ndcs, ...paddings], pack: 'inner' };
}

function* withCaseSteps(text, gtin) {
  yield* matchingSteps(text, gtin);
  const unitGtin = gtin && unitGtinOf(gtin);
  for (const step of unitGtin ? matchingSteps('', unitGtin) : []) {
    yield { ...step, pack: 'case' };
  }
}

const holds = (value, code) =>
  Array.isArray(value) ? value.includes(code) : value === code;

const productsFor = (
  { field, codes, accepts = () => true },
  productsWithCode,
) => [
  ...new Set(
    codes.flatMap(code =>
      productsWithCode(field, code).filter(
        product => holds(product[field], code) && accepts(product),
      ),
    ),
  ),
];

/**
 * `productsWithCode(field, code)` gives at least the products that have that very text in that field.
 * The answer's `pack` is 'unit', 'case' or 'inner', and `field` is the one that matched.
 */
export const matchCode = (code, productsWithCode) => {
  const text = cleanCode(code);
  const gs1 = readGs1(text);
  const { lot, serial, expiry, count, readings, isPartlyRead } = gs1;
  const gtin = gs1.gtin ?? toGtin(text);
  const scan = { lot, serial, expiry };

  for (const step of withCaseSteps(text, gtin)) {
    const products = productsFor(step, productsWithCode);
    if (products.length > 0) {
      products.sort((a, b) => (a.itemNumber < b.itemNumber ? -1 : 1));
      return {
        products,
        field: step.field,
        pack: step.pack ?? 'unit',
        scan,
        count,
        readings,
        isPartlyRead,
      };
    }
  }
  return { products: [] };
};

/** Matches against a few products, with no index. */
export const matchAmong = (code, products) => matchCode(code, () => products);

/**
 * A match is no match if the store is offered none of it. But one that it isn't offered stays
 * among several, or the other would pass for the only product with that code.
 */
export const ifAnyOffered = products =>
  products.some(product => product.price) ? products : [];
