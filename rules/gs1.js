// Reads the fields of a GS1 DataMatrix, GS1-128 or Digital Link.
import { parseBarcode } from 'gs1-barcode-parser-mod';
import { toGtin } from './gtin.js';

const SEPARATOR = '\x1d';

// "01" and a GTIN. Anything shorter is a plain code, which the parser would misread.
const SHORTEST = 16;

const FIXED_LENGTH_FIELDS = /^(?:00\d{18}|01\d{14}|1[1357]\d{6})*/;
const LONE_LAST_FIELD = /^(?:(?:10|21)[\w./-]{1,20}|3[07]\d{1,8})$/;
const DATE_OR_COUNT_FIELD = /1[1357]\d\d(?:0[1-9]|1[0-2])[0-3]\d|3[07]\d{1,8}$/;

const fromDigitalLink = url => {
  const fields = url
    .slice(url.search(/\/01\/\d{8,14}\b/))
    .matchAll(/[/?&](01|10|17|21)[/=]([^/?&#]+)/g);
  return [...fields]
    .map(
      ([, id, value]) =>
        id +
        (id === '01' ? value.padStart(14, '0') : decodeURIComponent(value)),
    )
    .join(SEPARATOR);
};

// With no separator in sight, the scanner may have dropped it, and what looks like
// one lot or serial may be several fields run together. Such a tail is left unread.
const withoutDoubtfulTail = code => {
  const [head] = FIXED_LENGTH_FIELDS.exec(code);
  const tail = code.slice(head.length);
  const inside = tail.slice(3);
  const otherField = tail.startsWith('10') ? /21./ : /10./;
  const isCertain =
    LONE_LAST_FIELD.test(tail) &&
    !otherField.test(inside) &&
    !DATE_OR_COUNT_FIELD.test(inside);
  return isCertain ? code : head;
};

const isLink = code => /^https?:/i.test(code);

const marksItsFields = code =>
  isLink(code) || code.startsWith('(') || code.includes(SEPARATOR);

const toElementString = code => {
  if (isLink(code)) {
    return fromDigitalLink(code);
  }
  if (marksItsFields(code)) {
    return code.split(SEPARATOR).filter(Boolean).join(SEPARATOR);
  }
  return withoutDoubtfulTail(code);
};

const parseFields = code => {
  try {
    return parseBarcode(toElementString(code)).parsedCodeItems;
  } catch {
    return [];
  }
};

// A GTIN outlives lost separators, since it has a fixed length and a check digit.
const survivingGtin = code => {
  const found = [...code.matchAll(/01(?=(\d0\d{12}))/g)]
    .map(match => match[1])
    .filter(toGtin);
  return found.length === 1 ? found[0] : null;
};

// The parser rolls a 40th day or a 13th month over into a later date.
const checkedDate = field =>
  field && field.isoDate.slice(2, 7).replace('-', '') === field.raw.slice(0, 4)
    ? field.isoDate
    : null;

/** Each field is null unless the code surely holds it. `isPartlyRead` says that some were left unread. */
export const readGs1 = code => {
  const fields = code.length >= SHORTEST ? parseFields(code) : [];
  const field = id => fields.find(({ ai }) => ai === id);
  const text = id => field(id)?.raw || null;
  return {
    gtin: text('01') ? toGtin(text('01')) : survivingGtin(code),
    isPartlyRead:
      code.length >= SHORTEST &&
      !marksItsFields(code) &&
      withoutDoubtfulTail(code) !== code,
    shippingUnit: text('00'),
    lot: text('10'),
    serial: text('21'),
    expiry: checkedDate(field('17')),
    count: Number(text('30') ?? text('37')) || null,
  };
};
