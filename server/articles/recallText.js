// Takes NDCs and lots out of the free text of FDA's recall reports. Missing a lot is far
// worse than keeping something that is none, so where the text is unclear, all lots are suspect.
import { ndcDigitsOf, toGtin } from '@amberline/rules/gtin';

const NDC =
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

const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const MONTH = '(?:0?[1-9]|1[0-2])';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:20[0-4]\\d|[0-4]\\d)';

const standingAlone = patterns =>
  new RegExp(
    `(?<![a-z0-9]|\\d[-/])(?:${patterns.join('|')})(?![a-z0-9@]|[-/]\\d)`,
    'gi',
  );

const DATE = standingAlone([
  `${DAY}[/.-]${DAY}[/.-]${YEAR}`,
  `20[0-4]\\d[/.-]${MONTH}(?:[/.-]${DAY})?`,
  `${MONTH} ?/ ?${YEAR}`,
  `${MONTH}[.-]20[1-4]\\d`,
  `20[0-4]\\d[ /-]?${MONTH_NAME}(?:[ /-]?${DAY})?`,
  `(?:${DAY}[ /-]?)?${MONTH_NAME}[ .,/'-]{0,3}(?:${DAY}(?:st|nd|rd|th)?[ ,/-]{1,3})?${YEAR}`,
]);

const AMOUNT = standingAlone([
  '[\\d.,]{1,7}[ -]?(?:mg|mcg|ml|count|ct|oz|fl|packs?|bottles?|tablets?|capsules?|vials?|units?|days?|months?|years?)(?:/[\\w.]+)?',
  '[\\d.]{1,5} (?:g|gm|grams?|kg|lbs?|l)',
  '[\\d.]{1,5} ?%',
]);

const LOT_LABEL = /^(lots?|batch(es)?|control)$/i;
const DATE_LABEL = /^(exp\w*|bud|use|best|discard|mfg|manufactured)$/i;
const OTHER_CODE_LABEL =
  /^(ndcs?|upcs?|gtin|ean|skus?|items?|product|catalog|cat|model|part|ref|list|reorder|service)$/i;
const LABEL_FILLER = /^(dates?|by|of|on|codes?|no|numbers?|s)$/i;

// What follows "Exp" in a form too bare for DATE: 0525, 20250131, 05-25.
const BARE_DATE = new RegExp(
  `^(?:${MONTH}[.-]?(?:${DAY})?${YEAR}|20[1-4]\\d(?:\\d\\d){0,2})$`,
);

const EVERY_LOT =
  /\b(all|any|every)\b[^.;:]{0,40}\b(lots?|batch|codes?|products?)|^\W*all\b/i;
const OPEN_ENDED =
  /\b(through|thru|ranges?|ranging|between|(start|begin|end)\w* (with|in)|prior to|(and|or) (lower|higher|earlier|later|before|prior|below|above))\b|\w*\d\w* (to|-) \w*\d{3}/i;

// "4400-4419" may be one lot or twenty.
const mayBeRange = lot => {
  const [, from, to] = /^(\w{4,})-(\w{4,})$/.exec(lot) ?? [];
  return (
    Boolean(from) &&
    from.length === to.length &&
    from.slice(0, 2) === to.slice(0, 2)
  );
};

const tokensOf = text =>
  text
    .replace(
      /\b(lots?|batch|exp|bud|ndc|upc)[.-]?(?=\d|[a-z]{1,3}\d{3})/gi,
      '$1 ',
    )
    .replace(/(?<=\d)(?=exp|lot\b)/gi, ' ')
    .replace(NDC, ' <ndc> ')
    .replace(DATE, ' <date> ')
    .replace(AMOUNT, ' ')
    .match(/<\w+>|[a-z0-9]+(?:(?:[-./@_]|(?<=\d):(?=\d\d\b))[a-z0-9]+)*/gi) ??
  [];

/** `{ lotNumbers, checkAllLots }` for a report's `code_info`. */
export const findLots = text => {
  const lots = new Set();
  let isUnclear =
    EVERY_LOT.test(text) || OPEN_ENDED.test(text.replace(DATE, ''));
  let isInOtherCodes = false;
  let label = null;

  for (const token of tokensOf(text).filter(word => !LABEL_FILLER.test(word))) {
    if (LOT_LABEL.test(token) || token === '<ndc>') {
      isInOtherCodes = false;
    } else if (OTHER_CODE_LABEL.test(token)) {
      isInOtherCodes = true;
    }
    // A lot that looks like a date or an NDC can't be told from one.
    isUnclear ||= token.startsWith('<') && LOT_LABEL.test(label);

    const isDate = DATE_LABEL.test(label) && BARE_DATE.test(token);
    const isLongEnough = token.length >= 3 || LOT_LABEL.test(label);
    if (/\d/.test(token) && isLongEnough && !isDate && !isInOtherCodes) {
      lots.add(token);
    }
    label = token;
  }

  const lotNumbers = [...lots];
  return {
    lotNumbers,
    checkAllLots: isUnclear || lots.size === 0 || lotNumbers.some(mayBeRange),
  };
};
