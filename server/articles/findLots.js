// Takes lots out of the free text of FDA's recall reports. Missing a lot is far worse than
// keeping something that is none, so where the text is unclear, all lots are suspect.
import differenceBy from 'lodash/differenceBy.js';
import max from 'lodash/max.js';
import {
  BARE_DATE,
  DATE,
  latestMeaningOf,
  standingAlone,
} from './findDates.js';
import { NDC } from './findNdcs.js';

const AMOUNT_OR_TIME = standingAlone([
  '[\\d.,]{1,7}[ -]?(?:mg|mcg|ml|count|ct|oz|fl|packs?|bottles?|tablets?|capsules?|vials?|units?|days?|months?|years?)(?:/[\\w.]+)?',
  '[\\d.]{1,5} (?:g|gm|grams?|kg|lbs?|l|iu)',
  '[\\d.]{1,5} ?%',
  '[012]?\\d:[0-5]\\d ?[ap]m',
]);

const LOT_LABEL = /^(lots?|batch(es)?|control)$/i;
const EXPIRY_LABEL = /^(exp\w*|bud|use|best|discard)$/i;
const MADE_LABEL = /^(mfg|manufactured?)$/i;
const DATE_LABEL = new RegExp(
  `${EXPIRY_LABEL.source}|${MADE_LABEL.source}`,
  'i',
);
const OTHER_CODE_LABEL =
  /^(ndc|upc|gtin|ean|sku|item|product|catalog|cat|model|part|ref|list|reorder|service|serial|s\/n|sn|rx|prescription)s?$/i;
const LABEL_FILLER = /^(dates?|by|of|on|codes?|no|numbers?|s|and)$/i;
const SERIALS =
  /\b(serials?|s\/n)\b(?:(?!lot|batch)[a-z ]){0,30}[\s#:.]+((?=\w*\d|\w{12})\w{6,}\b[\s,;]*)+/gi;

const EVERY_LOT =
  /\b(all|any|every)\b[^.;:]{0,40}\b(lots?|batch|codes?|products?)|^\W*all\b/i;
const OPEN_ENDED =
  /\b(through|thru|ranges?|ranging|between|(start|begin|end)\w* (with|in)|(followed|preceded) by|prefix\w*|suffix\w*|sub-?lots?|etc|not limited|prior to|(and|or) (lower|higher|earlier|later|before|after|prior|below|above))\b|\d\w{0,9} (to|-) \w{0,9}\d{3}|\d [a-z]-[a-z]\b/i;
const LOT_WITH_SPACES =
  /\b(lots?|batch)\W{1,6}(?!(no|s|lot)\b)([a-z]{1,3}|\d{1,3}) [a-z]?\d{2}|\d{3} \d{1,3} \d|\d{3} \d{1,2}[,;]/i;

// A stray digit or two may be part of the lot that follows: "2 AE1549".
const STRAY_DIGITS = /(?<![\w/.@:-])\d{1,2} (?!20[1-4]\d\b)[A-Z]*\d{3}/;

// A few capitals beside a number may be part of the lot: "AM 240921", "40789 A".
const CAPITALS =
  '(?!(?:LOT|EXP|BUD|NDC|UPC|SKU|MFG|USE|AND|NO|RX|SN)\\b)[A-Z]{1,3}';
const SPLIT_LOT = new RegExp(
  `(?<![\\w#'/-])(?:${CAPITALS} \\d{3}[\\w-]*|(?=[\\w-]*\\d{3})[\\w-]+ ${CAPITALS}(?![\\w)#:/-]))`,
  'g',
);

// "4400-4419" may be one lot or twenty.
const mayBeRange = lot => {
  const [, from, to] = /^(\w{4,})-(\w{4,})$/.exec(lot) ?? [];
  return (
    Boolean(from) &&
    from.length === to.length &&
    from.slice(0, 2) === to.slice(0, 2)
  );
};

// A date that has run into the next lot, "4/9/202211232104A1", or two lots as one, "1626253/1746".
const mayBeRunTogether = lot =>
  /^\d\d?\/(\d\d?\/)?20\d\d\w{3}|^\w{5,}\/\d{2,4}$/.test(lot);

const markDatesAndNdcs = text =>
  text
    .replace(NDC, ' <ndc> ')
    .replace(DATE, ' <date> ')
    .replace(AMOUNT_OR_TIME, ' ');

const withLabelsApart = text =>
  text
    .replace(/[‐-―]/g, '-')
    .replace(
      /\b(lots?|batch|exp|date|bud|ndc|upc)[.-]?(?=\d|date|[a-z]{1,3}\d{3}|[a-z]{3}-\d)/gi,
      '$1 ',
    )
    .replace(
      /(?:(?<=\d)\.?|(?<=\w)-)(exp[a-z]*|lot|bud|use)(?![a-z])/gi,
      ' $1 ',
    )
    .replace(/\bno\.(?=\w)/gi, 'no ')
    .replace(SERIALS, ' $1 <serials> ');

const tokensOf = marked =>
  (
    marked.match(
      /<\w+>|[a-z0-9]+(?:(?:[-./@_]|(?<=\d):(?=\d\d\b))[a-z0-9]+)*/gi,
    ) ?? []
  ).filter(token => !LABEL_FILLER.test(token));

const shapeOf = lot => lot.replace(/\d/g, '0');

// A word, a year or a short number is a lot only where the text calls it one.
const ODD_SHAPES = [/^[A-Z]{3,}$/, /^\d{1,2}$/, /^20[1-4]\d$/];

const follows = (label, tokens, at) => at > 0 && label.test(tokens[at - 1]);

const isLabel = token =>
  [LOT_LABEL, DATE_LABEL, OTHER_CODE_LABEL].some(label => label.test(token));

const lotsAmong = tokens => {
  const calledLots = tokens.filter(
    (token, at) =>
      !isLabel(token) &&
      (follows(LOT_LABEL, tokens, at) ||
        (follows(/<date>/, tokens, at) && EXPIRY_LABEL.test(tokens[at + 1]))),
  );
  const rejectedShapes = ODD_SHAPES.filter(
    shape => !calledLots.some(lot => shape.test(lot)),
  );
  return tokens.filter((token, at) => {
    // Under the heading "Lot, expiry:" or "Lot, item:" the first thing is a lot.
    const isSomethingElse =
      !follows(LOT_LABEL, tokens, at - 1) &&
      (follows(OTHER_CODE_LABEL, tokens, at) ||
        (follows(DATE_LABEL, tokens, at) && BARE_DATE.test(token)));
    return (
      !isLabel(token) &&
      !isSomethingElse &&
      /\d|^[A-Z]{3,}$/.test(token) &&
      !rejectedShapes.some(shape => shape.test(token))
    );
  });
};

// "3A001/3A001A" is two lots, and "126317/D" is one.
const splitAtSlashes = lot =>
  lot.split('/').every(part => part.length >= 5) ? lot.split('/') : [lot];

// Among capitals, a small l was misread for a 1 or an I: "230774Hl".
const spellingsOf = lot =>
  /[a-km-z]/.test(lot)
    ? [lot]
    : [lot, lot.replace(/l/g, '1'), lot.replace(/l/g, 'I')];

/** Whether each lot is followed by an expiry, and each expiry can be read. */
const areAllDated = (tokens, lots) =>
  tokens.some(token => EXPIRY_LABEL.test(token)) &&
  tokens.lastIndexOf('<date>') > tokens.lastIndexOf(lots.at(-1)) &&
  tokens.every(
    (token, at) =>
      !follows(EXPIRY_LABEL, tokens, at) ||
      follows(LOT_LABEL, tokens, at - 1) ||
      token === '<date>',
  ) &&
  !lots.some(lot => /^\d\d?\//.test(lot));

/**
 * `{ lotNumbers, checkAllLots, lastExpiry }` for a report's `code_info`. By `lastExpiry` every lot
 * has expired. It is null unless that is certain.
 */
export const findLots = codeInfo => {
  const text = withLabelsApart(codeInfo);
  const marked = markDatesAndNdcs(text);
  const tokens = tokensOf(marked);
  const lots = lotsAmong(tokens);
  const joinedLots = (marked.match(SPLIT_LOT) ?? []).map(lot =>
    lot.replace(' ', ''),
  );

  const hasLabel = label => tokens.some(token => label.test(token));
  const doubts = [
    lots.length === 0,
    // Among lots such as AM240173, "AM 240921" is a slip. Alone, it may have other parts too.
    differenceBy(joinedLots, lots, shapeOf).length > 0,
    [EVERY_LOT, OPEN_ENDED, LOT_WITH_SPACES, STRAY_DIGITS].some(wording =>
      wording.test(marked),
    ),
    lots.some(lot => mayBeRange(lot) || mayBeRunTogether(lot)),
    // A lot that looks like a date or an NDC can't be told from one.
    tokens.some(
      (token, at) => token.startsWith('<') && follows(LOT_LABEL, tokens, at),
    ),
    hasLabel(OTHER_CODE_LABEL) && !hasLabel(LOT_LABEL),
  ];
  const checkAllLots = doubts.includes(true);
  return {
    lotNumbers: [
      ...new Set([
        ...lots.flatMap(splitAtSlashes).flatMap(spellingsOf),
        ...joinedLots,
      ]),
    ],
    checkAllLots,
    lastExpiry:
      !checkAllLots && areAllDated(tokens, lots)
        ? (max(text.match(DATE)?.map(latestMeaningOf)) ?? null)
        : null,
  };
};
