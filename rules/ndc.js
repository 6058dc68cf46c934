// An NDC is printed with ten digits, as 4-4-2, 5-3-2 or 5-4-1. Its 11-digit form pads
// the short segment with a zero. Ten digits without hyphens don't say which one that is.

const PRINTED_LAYOUTS = [
  [4, 4, 2],
  [5, 3, 2],
  [5, 4, 1],
];
const PADDED_LAYOUT = [5, 4, 2];
const HYPHENATED =
  /^(\d{4}-\d{4}-\d{2}|\d{5}-\d{3}-\d{2}|\d{5}-\d{4}-\d{1,2})$/;

const hyphenate = (digits, [labeler, product]) =>
  [
    digits.slice(0, labeler),
    digits.slice(labeler, labeler + product),
    digits.slice(labeler + product),
  ].join('-');

/** The 11 digits of an NDC, or null if the text doesn't settle them. */
export const toNdc11 = text => {
  if (HYPHENATED.test(text)) {
    return text
      .split('-')
      .map((segment, index) => segment.padStart(PADDED_LAYOUT[index], '0'))
      .join('');
  }
  return /^\d{11}$/.test(text) ? text : null;
};

export const paddedSpellings = ndc11 => [
  ndc11,
  hyphenate(ndc11, PADDED_LAYOUT),
];

/** The three ways that ten digits could be printed. */
export const printedSpellings = tenDigits =>
  PRINTED_LAYOUTS.map(layout => hyphenate(tenDigits, layout));

/** Every way that a catalog may hold this one NDC. */
export const ndcSpellings = ndc11 => {
  const printed = [0, 5, 9].flatMap((place, index) =>
    ndc11[place] === '0'
      ? hyphenate(
          ndc11.slice(0, place) + ndc11.slice(place + 1),
          PRINTED_LAYOUTS[index],
        )
      : [],
  );
  return [...paddedSpellings(ndc11), ...printed];
};
