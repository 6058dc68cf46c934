// Takes NDCs out of the free text of FDA's recall reports.
import { ndcDigitsOf, toGtin } from '@amberline/rules/gtin';

export const NDC =
  /(?<![\d-])(?:\d{4} ?- ?\d{4} ?- ?\d{2}|\d{5} ?- ?\d{3} ?- ?\d{2}|\d{5} ?- ?\d{4} ?- ?\d{1,2})(?!\d|-\d)/g;
const UNHYPHENATED_NDC = /\bNDC\b\D{0,12}(\d{10,11})\b/gi;
const DRUG_UPC = /\b(?:00)?3(?:[ -]?\d){11}\b/g;

/** Codes that `matchCode` can look up. */
export const findNdcs = text => {
  const plain = text.replace(/[‐-―]/g, '-').replace(/NDC-/gi, 'NDC ');
  const hyphenated = (plain.match(NDC) ?? []).map(ndc => ndc.replace(/ /g, ''));
  const unhyphenated = [...plain.matchAll(UNHYPHENATED_NDC)].map(
    match => match[1],
  );
  const inUpcs = (plain.match(DRUG_UPC) ?? [])
    .map(upc => toGtin(upc.replace(/\D/g, '')))
    .filter(Boolean)
    .map(ndcDigitsOf);
  return [...new Set([...hyphenated, ...unhyphenated, ...inUpcs])];
};
