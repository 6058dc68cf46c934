// Takes NDCs out of the free text of FDA's recall reports.
import { ndcDigitsOf, toGtin } from '@amberline/rules/gtin';

export const NDC =
  /(?<![\d-])(?:\d{4} ?- ?\d{4} ?- ?\d{2}|\d{5} ?- ?\d{3} ?- ?\d{2}|\d{5} ?- ?\d{4} ?- ?\d{1,2})(?!\d|-\d)/g;
const DRUG_UPC = /\b(?:00)?3(?:[ -]?\d){11}\b/g;

// One label may head a list: "NDC: a) 00054353244, b) 00121077001".
const UNHYPHENATED_NDCS =
  /\bNDCs?\b\D{0,12}\d{10,11}\b(?:(?:(?!UPC|lot|batch).){1,40}?\b\d{10,11}\b)*/gi;
// What is called an NDC and is not written as one: "0781 3451-70", "135-0181-03", "0093-2277-7".
// A repackager's "from NDC 69315-904" names its supplier's drug, which is not recalled.
const MISWRITTEN_NDC =
  /(?<!from )\bNDCs?\b[\s#:.]{0,5}(?:[a-z]\) ?)?(\d{3,9})[ -]{1,3}(\d{2,6})(?:[ -]{1,3}(\d{1,3}))?\b/gi;

const plainly = text =>
  text.replace(/[‐-―]/g, '-').replace(/NDC-?(?=\s*\d)/gi, 'NDC ');

const padded = (segment, length) =>
  String(Number(segment)).padStart(length, '0');

/** Each one's `digits` as written, its nine of labeler and `product`, and what it has of a `pack`. */
const findMiswritten = plain =>
  [...plain.replace(NDC, '<>').matchAll(MISWRITTEN_NDC)].map(
    ([, labeler, product, pack = '']) => ({
      digits: labeler + product + pack,
      product: padded(labeler, 5) + padded(product, 4),
      pack,
    }),
  );

/** Codes that `matchCode` can look up. */
export const findNdcs = text => {
  const plain = plainly(text);
  const hyphenated = (plain.match(NDC) ?? []).map(ndc => ndc.replace(/ /g, ''));
  const unhyphenated = (plain.match(UNHYPHENATED_NDCS) ?? []).flatMap(list =>
    list.match(/(?<!\d)\d{10,11}\b/g),
  );
  const miswritten = findMiswritten(plain)
    .map(({ digits, product, pack }) =>
      pack.length === 2 ? product + pack : digits,
    )
    .filter(digits => /^\d{10,11}$/.test(digits));
  const inUpcs = (plain.match(DRUG_UPC) ?? [])
    .map(upc => toGtin(upc.replace(/\D/g, '')))
    .filter(Boolean)
    .map(ndcDigitsOf);
  return [
    ...new Set([...hyphenated, ...unhyphenated, ...miswritten, ...inUpcs]),
  ];
};

/** The first nine of eleven digits, for each NDC whose package is missing, cut off or garbled. Any package may be meant. */
export const findNdcStarts = text =>
  findMiswritten(plainly(text))
    .filter(({ product, pack }) => product.length === 9 && pack.length !== 2)
    .map(({ product }) => product);
