// Fits text to a label. The printer's own wrapping overprints the last line, so it is not used.

import { withWholeStrengths } from '../utils/text';

// Widths in Zebra's font 0, as shares of its height. They err on the wide side.
const CHARACTER_WIDTHS = [
  [/[ .,:;'!|()[\]/Iijlft]/, 0.32],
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

const wrap = (words, height, width) => {
  const lines = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(joined, height) <= width) {
      lines[lines.length - 1] = joined;
    } else {
      lines.push(word);
    }
  }
  return lines;
};

/**
 * `{ lines, height }` in the largest type that holds the name in the box. If none does, words
 * go from the middle, since a name ends in its strength and form.
 */
export const fitName = (name, box) => {
  const words = withWholeStrengths(name.trim())
    .split(/ +/)
    .map(word => word.replace(/\s/g, ' '));
  const inLines = (count, kept) => {
    const height = Math.floor(box.height / count);
    const lines = wrap(kept, height, box.width);
    return {
      lines,
      height,
      fits:
        lines.length <= count &&
        lines.every(line => widthOf(line, height) <= box.width),
    };
  };

  const shortened = words.map((_word, dropped) => {
    const tail = Math.ceil((words.length - dropped) / 2);
    return [
      ...words.slice(0, words.length - dropped - tail),
      '...',
      ...words.slice(-tail),
    ];
  });
  const attempts = [
    [2, words],
    [3, words],
    [4, words],
    ...shortened.slice(1).map(kept => [4, kept]),
  ];
  const [count, kept] = attempts.find(attempt => inLines(...attempt).fits) ?? [
    4,
    words,
  ];
  const { lines, height } = inLines(count, kept);
  return {
    height,
    lines: lines
      .slice(0, count)
      .map(line => fitLine(line, { height, width: box.width })),
  };
};
