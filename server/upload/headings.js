// What the headings of an order file can mean.
import words from 'lodash/words.js';
import { headingOf } from '../files/cells.js';

const ITEM_NUMBER =
  /^(wholesaler|vendor|supplier)?(item|sku|catalog)(number|code|id)?$/;
const ANY_CODE = /^(product|drug)?(code|id)$/;
const QUANTITY =
  /^(order|ord|reorder|suggested)?(qty|quantity|qnty)(ordered|toorder|requested|needed)?$|^(to|re)?order(ed)?$|^(packages|pkgs|packs)(toorder|ordered)?$/;
const MAY_BE_QUANTITY =
  /order|qty|quant|qnty|need|request|buy|pkgs|packages|packs|bottles|cases|units/;
const ANOTHER_FIGURE =
  /onhand|stock|size|per|price|cost|date|number|last|min|max|point|level|dispensed|sold/;
const UNIT = /^(order|qty|quantity)?(uom|um|units?|unitofmeasure)$/;

/** In order of trust, since a pharmacy system's item number may be its own and not the wholesaler's. */
export const CODE_KINDS = ['ndc', 'upc', 'item', 'any'];

/** One of CODE_KINDS, or null if the heading is not a code's. */
export const codeKindOf = heading => {
  const says = (...terms) =>
    words(heading.toLowerCase()).some(word => terms.includes(word));
  const isNdc = says('ndc') || /^ndc|nationaldrugcode/.test(headingOf(heading));
  const isUpc = says('upc', 'gtin', 'ean', 'barcode');
  if (isNdc) {
    return isUpc || says('item') ? 'any' : 'ndc';
  }
  if (isUpc) {
    return 'upc';
  }
  if (ITEM_NUMBER.test(headingOf(heading))) {
    return 'item';
  }
  return ANY_CODE.test(headingOf(heading)) ? 'any' : null;
};

export const isQuantityHeading = heading => QUANTITY.test(headingOf(heading));

/** Whether the quantity to order could be under this heading, even if it would never be picked by itself. */
export const mayBeQuantityHeading = heading =>
  MAY_BE_QUANTITY.test(headingOf(heading)) &&
  !ANOTHER_FIGURE.test(headingOf(heading));

export const isUnitHeading = heading => UNIT.test(headingOf(heading));
