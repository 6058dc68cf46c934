// Fits text to a label. The printer's own wrapping overprints the last line, so it is not used.

import { withWholeStrengths } from '../utils/text';

// Widths in Zebra's font 0, as shares of its height. They err on the wide side.
const CHARACTER_WIDTHS = [
  [/[\s.,:;'!|()[\]/Iijlft]/, 0.32],
  [/[-%@+=<>MWmw~^]/, 0.92],
  [/[0-9a-z]/, 0.5],
  [/[\s\S]/, 0.6],
];

const widthOf = (text, height) =>
  [...text].reduce(
    (total, character) =>
      total +
      CHARACTER_WIDTHS.find(([kind]) => kind.test(character))[1] * height,
    0,
  );

const longestStart = (text, height, width) => {
  const characters = [...text];
  while (widthOf(characters.join(''), height) > width) {
    characters.pop();
  }
  return characters.join('');
};

export const fitLine = (text, { height, width }) =>
  widthOf(text, height) <= width
    ? text
    : `${longestStart(text, height, width - widthOf('...', height))}...`;

/** The largest type that holds all of the text on one line of the box. */
export const heightToFit = (text, { height, width }) =>
  Math.min(height, Math.floor(width / widthOf(text, 1)));

// Even in wide letters, this many fit on a line of the smallest type.
const LONGEST_PIECE = /[^ ]{1,22} ?/g;

// A line may end after a space, or after the hyphen or slash between two ingredients.
const piecesOf = name =>
  withWholeStrengths(name.trim().replace(/\s+/g, ' '))
    .replace(/ |[A-Z]{3}[-/](?=[A-Z]{3})/gi, '$&\n')
    .split('\n')
    .flatMap(piece => piece.match(LONGEST_PIECE) ?? []);

const wrap = (pieces, height, width) => {
  const lines = [''];
  for (const piece of pieces) {
    const line = lines.pop();
    const hasRoom =
      line === '' || widthOf((line + piece).trim(), height) <= width;
    lines.push(...(hasRoom ? [line + piece] : [line, piece]));
  }
  return lines.map(line => line.trim().replace(/\s/g, ' '));
};

/**
 * `{ lines, height }` in the largest type that holds the name in the box. If none does, words
 * go from the middle, since a name ends in its strength and form.
 */
export const fitName = (name, box) => {
  const inLines = (count, pieces) => {
    const height = Math.floor(box.height / count);
    const lines = wrap(pieces, height, box.width);
    const fits =
      lines.length <= count &&
      lines.every(line => widthOf(line, height) <= box.width);
    return fits ? { lines, height } : null;
  };

  const pieces = piecesOf(name);
  let fitted =
    inLines(2, pieces) ??
    inLines(3, pieces) ??
    inLines(4, pieces) ??
    inLines(5, pieces);
  for (let kept = Math.floor((pieces.length - 1) / 2); !fitted; kept--) {
    fitted = inLines(5, [
      ...pieces.slice(0, kept),
      '... ',
      ...pieces.slice(pieces.length - kept),
    ]);
  }
  return fitted;
};
