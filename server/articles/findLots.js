// Takes lots out of the free text of FDA's recall reports. Missing a lot is far worse than
// keeping something that is none, so where the text is unclear, all lots are suspect.
import { NDC } from './findNdcs.js';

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
  `[0-4]\\d-${MONTH_NAME}`,
  '[012]?\\d:[0-5]\\d ?[ap]m',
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
  /^(ndc|upc|gtin|ean|sku|item|product|catalog|cat|model|part|ref|list|reorder|service)s?$/i;
const LABEL_FILLER = /^(dates?|by|of|on|codes?|no|numbers?|s|and)$/i;

// What follows "Exp" in a form too bare or too garbled for DATE: 0525, 20250131, 12/018.
const BARE_DATE = new RegExp(
  `^(?:${MONTH}[.-]?${DAY}?${YEAR}|20[1-4]\\d(?:\\d\\d){0,2}|\\d{1,2}/[\\d/]+)$`,
);

const EVERY_LOT =
  /\b(all|any|every)\b[^.;:]{0,40}\b(lots?|batch|codes?|products?)|^\W*all\b/i;
const OPEN_ENDED =
  /\b(through|thru|ranges?|ranging|between|(start|begin|end)\w* (with|in)|prior to|(and|or) (lower|higher|earlier|later|before|prior|below|above))\b|\d\w{0,9} (to|-) \w{0,9}\d{3}/i;
const LOT_WITH_SPACES =
  /\b(lots?|batch)\W{1,6}(?!no\b|s\b)([a-z]{1,3}|\d{1,3}) \d{3}|\d{3} \d{1,3} \d/i;

// "4400-4419" may be one lot or twenty.
const mayBeRange = lot => {
  const [, from, to] = /^(\w{4,})-(\w{4,})$/.exec(lot) ?? [];
  return (
    Boolean(from) &&
    from.length === to.length &&
    from.slice(0, 2) === to.slice(0, 2)
  );
};

const markDatesAndNdcs = text =>
  text
    .replace(
      /\b(lots?|batch|exp|date|bud|ndc|upc)[.-]?(?=\d|[a-z]{1,3}\d{3}|[a-z]{3}-\d)/gi,
      '$1 ',
    )
    .replace(/(?<=\d)\.?(?=exp|lot\b)/gi, ' ')
    .replace(NDC, ' <ndc> ')
    .replace(DATE, ' <date> ')
    .replace(AMOUNT, ' ');

const tokensOf = marked =>
  marked.match(
    /<\w+>|[a-z0-9]+(?:(?:[-./@_]|(?<=\d):(?=\d\d\b))[a-z0-9]+)*/gi,
  ) ?? [];

// A word, a year or a short number is a lot only where the text calls it one.
const ODD_SHAPES = [/^[A-Z]{3,}$/, /^\d{1,2}$/, /^20[1-4]\d$/];

const follows = (label, tokens, at) => at > 0 && label.test(tokens[at - 1]);

const isLabel = token =>
  [LOT_LABEL, DATE_LABEL, OTHER_CODE_LABEL].some(label => label.test(token));

const lotsAmong = tokens => {
  const calledLots = tokens.filter(
    (token, at) => follows(LOT_LABEL, tokens, at) && !isLabel(token),
  );
  const rejectedShapes = ODD_SHAPES.filter(
    shape => !calledLots.some(lot => shape.test(lot)),
  );
  return tokens.filter((token, at) => {
    // Under the heading "Lot, expiry:" the first thing is a lot.
    const isDate =
      follows(DATE_LABEL, tokens, at) &&
      !follows(LOT_LABEL, tokens, at - 1) &&
      BARE_DATE.test(token);
    if (isLabel(token) || isDate || follows(OTHER_CODE_LABEL, tokens, at)) {
      return false;
    }
    return (
      /\d|^[A-Z]{3,}$/.test(token) &&
      !rejectedShapes.some(shape => shape.test(token))
    );
  });
};

// "3A001/3A001A" is two lots, and "126317/D" is one.
const splitAtSlashes = lot =>
  lot.split('/').every(part => part.length >= 5) ? lot.split('/') : [lot];

/** `{ lotNumbers, checkAllLots }` for a report's `code_info`. */
export const findLots = text => {
  const marked = markDatesAndNdcs(text);
  const tokens = tokensOf(marked).filter(token => !LABEL_FILLER.test(token));
  const lotNumbers = [...new Set(lotsAmong(tokens).flatMap(splitAtSlashes))];

  const hasLabel = label => tokens.some(token => label.test(token));
  const doubts = [
    lotNumbers.length === 0,
    [EVERY_LOT, OPEN_ENDED, LOT_WITH_SPACES].some(wording =>
      wording.test(marked),
    ),
    lotNumbers.some(mayBeRange),
    // A lot that looks like a date or an NDC can't be told from one.
    tokens.some(
      (token, at) => token.startsWith('<') && follows(LOT_LABEL, tokens, at),
    ),
    hasLabel(OTHER_CODE_LABEL) && !hasLabel(LOT_LABEL),
  ];
  return { lotNumbers, checkAllLots: doubts.includes(true) };
};
