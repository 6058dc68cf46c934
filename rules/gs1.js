// Reads a GS1 DataMatrix, GS1-128 or Digital Link.
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  COUNTS,
  EXPIRY,
  GTIN,
  isWellFormed,
  LOT,
  possibleSplits,
  SEPARATOR,
  SERIAL,
  SHIPPING_UNIT,
  splitFields,
  toDate,
} from './gs1Fields.js';
import { toGtin } from './gtin.js';

// "01" and a GTIN. Anything shorter is a plain code.
const SHORTEST = 16;

// iOS is reported to drop the separator, so a scanner may type ~ or | for it. No GS1 field holds either.
const ANY_SEPARATOR = new RegExp(`[${SEPARATOR}~|]`, 'g');

const fromDigitalLink = url => {
  const fields = url
    .slice(url.search(/\/01\/\d{8,14}\b/))
    .matchAll(/[/?&](01|10|17|21)[/=]([^/?&#]+)/g);
  return (
    SEPARATOR +
    [...fields]
      .map(
        ([, id, value]) =>
          id + (id === '01' ? value.padStart(14, '0') : unescape(value)),
      )
      .join(SEPARATOR)
  );
};

const toElementString = code => {
  if (/^https?:/i.test(code)) {
    return fromDigitalLink(code);
  }
  return code.startsWith('(')
    ? code.replace(/\((\d{2,4})\)/g, `${SEPARATOR}$1`)
    : code.replace(ANY_SEPARATOR, SEPARATOR);
};

const hasLotAndExpiry = fields => LOT in fields && EXPIRY in fields;

const splitsOf = text => {
  const asMarked = splitFields(text);
  const possible = possibleSplits(text.replaceAll(SEPARATOR, '')).filter(
    split => GTIN in split || SHIPPING_UNIT in split,
  );
  // A whole date and a lot don't turn up inside another field by chance.
  const likely = possible.filter(hasLotAndExpiry);
  if (!text.includes(SEPARATOR) || !isWellFormed(asMarked)) {
    return likely.length > 0 ? likely : possible;
  }
  // A store may have a second scanner, which drops what the first one sends.
  const isBeyondDoubt =
    hasLotAndExpiry(asMarked) || text.includes(SEPARATOR, 1);
  return isBeyondDoubt ? [asMarked] : [asMarked, ...likely];
};

// A GTIN outlives lost separators, since it has a fixed length and a check digit.
const survivingGtin = code => {
  const found = [...code.matchAll(/01(?=(\d0\d{12}))/g)]
    .map(match => match[1])
    .filter(toGtin);
  return found.length === 1 ? found[0] : null;
};

const toReading = fields => ({
  lot: fields[LOT] ?? null,
  serial: fields[SERIAL] ?? null,
  expiry: /^\d{6}$/.test(fields[EXPIRY]) ? toDate(fields[EXPIRY]) : null,
});

const agreedOn = splits =>
  pickBy(splits[0], (value, id) =>
    splits.every(fields => fields[id] === value),
  );

/**
 * Each of `gtin`, `shippingUnit`, `lot`, `serial`, `expiry` and `count` is null unless the code surely
 * holds it. `readings` has each `{ lot, serial, expiry }` that it may hold, which is more than one only
 * if its separators may be lost. `isPartlyRead` says that its lot may be in a part that could not be read.
 */
export const readGs1 = code => {
  const text = code.length >= SHORTEST ? toElementString(code) : SEPARATOR;
  const splits = uniqBy(
    splitsOf(text),
    fields => `${fields[LOT]} ${fields[EXPIRY]}`,
  );
  const sure =
    splits.length > 0
      ? agreedOn(splits)
      : pick(splitFields(text), GTIN, SHIPPING_UNIT, EXPIRY);
  const { lot, serial, expiry } = toReading(sure);
  return {
    lot,
    serial,
    expiry,
    gtin: GTIN in sure ? toGtin(sure[GTIN]) : survivingGtin(code),
    shippingUnit: sure[SHIPPING_UNIT] ?? null,
    count: COUNTS.map(id => Number(sure[id])).find(Boolean) ?? null,
    readings: (splits.length > 0 ? splits : [sure]).map(toReading),
    isPartlyRead: splits.every(
      fields => fields.unread && !hasLotAndExpiry(fields),
    ),
  };
};

export const hasSeparator = code =>
  code.search(ANY_SEPARATOR) >= 0 && survivingGtin(code) !== null;

export const startsWithGtin = code =>
  toGtin(/^\W?01(\d{14})/.exec(code)?.[1] ?? '') !== null;
