// We sell whole packages. A file may count in tablets, bottles or cases.
import { problemWith, qtyInput } from '@amberline/rules/inputs';
import { numberOf } from '../files/cells.js';

const PACKAGE = /^(pk|pkg|pack|package)?s?$/i;
const BOTTLE = /^(bt|btl|bottle)s?$/i;
const EACH = /^(ea|each)$/i;

// Ten days of tablets. From there on, "30 EA" of a bottle of 1,000 is as likely to be tablets as bottles.
const SHORT_COURSE = 10;

/** "2 BT" as `{ number, unit }`. The number is null if there is none. */
export const readQuantity = cell => {
  const [unit = ''] = /[a-z]{1,10}$/i.exec(cell) ?? [];
  return {
    number: numberOf(cell.slice(0, cell.length - unit.length).trim()),
    unit,
  };
};

const meansPackages = ({ number, unit }, { packQty, units }) => {
  if (BOTTLE.test(unit)) {
    return packQty === 1;
  }
  // Wholesalers call a package "each", and dispensing systems a tablet.
  return EACH.test(unit)
    ? units <= 1 || number < Math.min(units, SHORT_COURSE)
    : PACKAGE.test(unit);
};

/** Why the quantity can't be ordered as it stands, or null. Without the `product`, only a plain count will do. */
export const quantityProblem = (text, product) => {
  const quantity = readQuantity(text);
  const problem =
    problemWith(qtyInput, quantity.number) ??
    (meansPackages(quantity, product ?? {})
      ? null
      : 'Enter how many packages that is.');
  return problem && `The quantity is “${text}”. ${problem}`;
};
