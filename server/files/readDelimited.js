import chardet from 'chardet';
import iconv from 'iconv-lite';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { badFile } from './errors.js';

const notText = () =>
  badFile('This is not a CSV, TSV or xlsx file. Save it as one of those.');

export const decode = bytes => {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) {
    throw notText();
  }
  return iconv.decode(bytes, encoding);
};

// Asked line by line, since Papa gives up on a file that opens with a title.
const separatorOf = text => {
  const guesses = text
    .split('\n', 30)
    .map(line => Papa.parse(line, { delimitersToGuess: ['\t', ';', '|', ','] }))
    .filter(guess => guess.errors.length === 0);
  const votes = countBy(guesses, 'meta.delimiter');
  return maxBy(Object.keys(votes), separator => votes[separator]) ?? ',';
};

// Semicolons are used where the comma is the decimal mark, so there "2,500" is not 2500.
const withDecimalPoint = cell =>
  cell.replace(/^(\s*\d{1,3}),(\d{3}\s*)$/, '$1.$2');

/** Hands `onRow` each row of a CSV or TSV file, as `{ row, cells }`. */
export const readDelimited = (bytes, onRow) => {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw notText();
  }
  const delimiter = separatorOf(text);
  let row = 0;
  const step = ({ data, errors }) => {
    row++;
    if (errors.some(error => error.type === 'Quotes')) {
      throw badFile(
        `Row ${row} has a quotation mark that is not closed properly.`,
      );
    }
    onRow({
      row,
      cells: delimiter === ';' ? data.map(withDecimalPoint) : data,
    });
  };
  // Its fast mode first makes a list of every line, and there may be millions.
  Papa.parse(text, { delimiter, step, fastMode: false });
};
