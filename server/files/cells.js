// Reads single cells as spreadsheets write them. Where two readings are possible, none is chosen.

/** "Item #", "item_number" and "ITEM NUMBER" are the same heading. */
export const headingOf = cell =>
  cell
    .toLowerCase()
    .replace(/#|\b(no|num|nbr)\b/g, 'number')
    .replace(/[^a-z0-9]/g, '');

/** Drops what a spreadsheet adds to a code: ="0123", '0123, 123.0 and 8,135,182. */
export const codeOf = cell =>
  cell
    .replace(/^="?|"$|^'/g, '')
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}([,. ]\d{3}){2,}$/, grouped =>
      grouped.replace(/\D/g, ''),
    );

export const isRuinedCode = cell => /^\d([.,]\d+)?E\+?\d+$/i.test(cell);

export const RUINED_CODE =
  'A spreadsheet shortened this code and its digits are lost. Format the column as text and export again.';

/** A number with up to two decimals, or null. "1.200" could be 1.2 or 1,200, and so is null. */
export const numberOf = text => {
  // Databases pad to four decimals.
  const cell = text.replace(/([.,]\d\d)0{2,}$/, '$1');
  if (
    /^(\d+|[1-9]\d{0,2}([, \u00a0\u202f]\d{3})+)(\.\d{1,2})?$|^\.\d{1,2}$/.test(
      cell,
    )
  ) {
    return Number(cell.replace(/[^\d.]/g, ''));
  }
  if (/^(\d+|[1-9]\d{0,2}([. \u00a0\u202f]\d{3})+),\d{1,2}$/.test(cell)) {
    return Number(cell.replace(/[^\d,]/g, '').replace(',', '.'));
  }
  return null;
};
