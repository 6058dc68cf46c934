// Cuts a GS1 element string into its fields. An answer is their values by application identifier.
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import range from 'lodash/range.js';
import { toGtin } from './gtin.js';

export const SEPARATOR = '\x1d';

export const SHIPPING_UNIT = '00';
export const GTIN = '01';
export const LOT = '10';
export const EXPIRY = '17';
export const SERIAL = '21';
export const COUNTS = ['30', '37'];

// GS1 fixes the length of these for good, by their first two digits. Any other field runs to a separator.
const FIXED_LENGTH =
  /^(?:00\d{18}|0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})/;

const TEXT = /^[!"%-?A-Z_a-z]{1,20}$/;

// Further product numbers, national reimbursement numbers and a maker's own data.
const OTHER_FIELD = /^(?:24[01]|71[0-7]|9[1-9]).{2}/;

// A lot or serial that is shorter is far less likely than a longer one that happens to hold a field's number.
const SHORTEST_BEFORE_A_FIELD = 2;

/** The date of a YYMMDD field, where day 00 is the month's last, or null if there is no such date. */
export const toDate = digits => {
  const [year, month, day] = digits.match(/../g).map(Number);
  if (!isExists(2000 + year, month - 1, day || 1)) {
    return null;
  }
  const date = new Date(2000 + year, month - 1, day || 1);
  return format(day ? date : endOfMonth(date), 'yyyy-MM-dd');
};

const toField = text => ({ [text.slice(0, 2)]: text.slice(2) });

const fieldsOfPart = text => {
  const [field] = FIXED_LENGTH.exec(text) ?? [text];
  return field
    ? { ...toField(field), ...fieldsOfPart(text.slice(field.length)) }
    : {};
};

/** For a code that has its separators. */
export const splitFields = code =>
  Object.assign({}, ...code.split(SEPARATOR).map(fieldsOfPart));

export const isWellFormed = fields =>
  [LOT, SERIAL].every(id => !(id in fields) || TEXT.test(fields[id]));

/** The lengths that the field at the start of the text could have, its identifier included. */
const possibleLengths = text => {
  const [id, value] = [text.slice(0, 2), text.slice(2)];
  const ends = range(1, Math.min(value.length, 20) + 1);
  const endsWhere = isValue =>
    ends.filter(end => isValue(value.slice(0, end))).map(end => end + 2);

  if (id === LOT || id === SERIAL) {
    return endsWhere(
      part =>
        TEXT.test(part) &&
        (part === value || part.length >= SHORTEST_BEFORE_A_FIELD),
    );
  }
  if (COUNTS.includes(id)) {
    return endsWhere(part => /^\d{1,8}$/.test(part));
  }
  if (['11', '13', '15', EXPIRY].includes(id)) {
    return endsWhere(part => /^\d{6}$/.test(part) && toDate(part));
  }
  if (id === GTIN) {
    return endsWhere(part => part.length === 14 && toGtin(part));
  }
  return id === SHIPPING_UNIT ? endsWhere(part => /^\d{18}$/.test(part)) : [];
};

/** Every way to cut a code that may have lost its separators, the one with the longest fields first. */
export const possibleSplits = (text, before = {}) => {
  if (text === '' || OTHER_FIELD.test(text)) {
    return [text ? { ...before, unread: text } : before];
  }
  if (text.slice(0, 2) in before) {
    return [];
  }
  return possibleLengths(text)
    .reverse()
    .flatMap(length =>
      possibleSplits(text.slice(length), {
        ...before,
        ...toField(text.slice(0, length)),
      }),
    );
};
