// The columns of a catalog file. Each reads a cell into its stored value, or throws the reason it can't.
import { toGtin } from '@amberline/rules/gtin';
import { toNdc11 } from '@amberline/rules/ndc';
import { isReadableSchedule, readSchedule } from '@amberline/rules/schedules';
import { codeOf, isRuinedCode, numberOf, RUINED_CODE } from '../files/cells.js';

export class BadCell extends Error {}

const check = (isFine, reason) => {
  if (!isFine) {
    throw new BadCell(reason);
  }
};

const blankAs = (blank, read) => cell => (cell === '' ? blank : read(cell));

const required = read => cell => {
  check(cell !== '', 'This must not be empty.');
  return read(cell);
};

const text = max => cell => {
  check(cell.length <= max, `Use ${max} characters or fewer.`);
  return cell;
};

const code = read => cell => {
  check(!isRuinedCode(cell), RUINED_CODE);
  return read(codeOf(cell));
};

const ndc = cell => {
  check(
    toNdc11(cell),
    'Write an NDC with its hyphens or as 11 digits. A spreadsheet may have dropped its leading zeros.',
  );
  return cell;
};

// Leading zeros don't change a barcode's number, so those that a spreadsheet ate can be put back.
const barcode = length => cell => {
  const gtin = toGtin(cell) ?? toGtin(cell.padStart(14, '0'));
  check(gtin, 'This is not a UPC or GTIN with a correct check digit.');
  return gtin.replace(/^0+/, '').padStart(length, '0');
};

const wholeNumber = min => cell => {
  const number = numberOf(cell);
  check(
    Number.isInteger(number) && number >= min && number < 2 ** 31,
    `Write a whole number, ${min} or more.`,
  );
  return number;
};

const measure = cell => {
  check(
    !/^[1-9]\d{0,2}\.\d\d0$/.test(cell),
    'This could be thousands or a fraction. Write it without the point or the last zero.',
  );
  const number = numberOf(cell) ?? Number(cell.replace(/^0,/, '0.'));
  check(number > 0 && Number.isFinite(number), 'Write a number above 0.');
  return number;
};

const money = cell => {
  const number = numberOf(cell.replace(/^\$\s*/, ''));
  check(
    number !== null && number < 1e8,
    'Write dollars with up to two decimals, such as 4.50.',
  );
  return number.toFixed(2);
};

const flag = cell => {
  check(/^(y|yes|true|1|n|no|false|0|)$/i.test(cell), 'Write Y or N.');
  return /^[yt1]/i.test(cell) ? 1 : 0;
};

const schedule = cell => {
  check(isReadableSchedule(cell), 'Write CII, CIII, CIV or CV.');
  return readSchedule(cell);
};

const webAddress = cell => {
  check(
    /^https?:\/\//.test(cell) && URL.canParse(cell),
    'Write an address that starts with https://.',
  );
  return text(1000)(cell);
};

/** By field. A heading is the field's name in any case or spacing: `item_number`, `Item Number`. */
export const COLUMNS = {
  itemNumber: required(code(text(20))),
  ndc: blankAs(null, code(ndc)),
  innerNdcs: blankAs(null, cell =>
    text(1000)(
      cell
        .split(/[\s,;|]+/)
        .map(code(ndc))
        .join(' '),
    ),
  ),
  upc: blankAs(null, code(barcode(12))),
  gtin: blankAs(null, code(barcode(14))),
  name: required(text(255)),
  genericName: blankAs(null, text(255)),
  brandName: blankAs(null, text(255)),
  manufacturer: blankAs(null, text(255)),
  size: text(60),
  units: blankAs(null, measure),
  unit: blankAs(null, cell => text(10)(cell.toUpperCase())),
  packQty: blankAs(1, wholeNumber(1)),
  description: blankAs(null, text(1000)),
  imageUrl: blankAs(null, webAddress),
  rx: flag,
  deaSchedule: schedule,
  serialized: flag,
  refrigerated: flag,
  discontinued: flag,
  equivalenceGroup: blankAs(null, text(40)),
  qtyAvailable: required(wholeNumber(0)),
  unitPrice: blankAs(null, money),
};
