// Turns a CSV, TSV or xlsx file into rows of text.
import { gunzipSync } from 'node:zlib';
import { withCommas } from '@amberline/rules/words';
import { filetypeextension } from 'magic-bytes.js';
import { badFile, fileTooLarge } from './errors.js';
import { readDelimited } from './readDelimited.js';
import { readWorkbook } from './readWorkbook.js';

export const isOfType = (bytes, extension) =>
  filetypeextension(bytes.subarray(0, 100)).includes(extension);

const tooManyRows = ({ maxRows }) =>
  fileTooLarge(`${withCommas(maxRows)} rows`);

export const checkRowCount = (rows, limits) => {
  if (rows.length > limits.maxRows) {
    throw tooManyRows(limits);
  }
};

export const gunzip = (bytes, { maxUnpackedMb }) => {
  try {
    return gunzipSync(bytes, { maxOutputLength: maxUnpackedMb * 2 ** 20 });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? fileTooLarge(`${maxUnpackedMb} MB once unpacked`)
      : badFile('The gzip file is damaged or cut short.');
  }
};

const forEachRow = (bytes, limits, onRow) => {
  if (isOfType(bytes, 'zip')) {
    readWorkbook(bytes, limits).forEach((each, at) =>
      onRow({ row: at + 1, ...each }),
    );
    return;
  }
  const plain = isOfType(bytes, 'gz') ? gunzip(bytes, limits) : bytes;
  // Decoding is the slow part, so a file that is plainly too long is refused before it.
  const linesWithDigits = plain.toString('latin1').match(/\d.*/g) ?? [];
  if (linesWithDigits.length > 2 * limits.maxRows) {
    throw tooManyRows(limits);
  }
  readDelimited(plain, onRow);
};

/** The rows that hold anything, as `{ row, cells, isHidden }`, numbered as a spreadsheet numbers them. */
export const readTable = (bytes, limits) => {
  const rows = [];
  // A sheet may end in a million empty rows, so those are never kept.
  forEachRow(bytes, limits, ({ row, cells: untrimmed, isHidden = false }) => {
    const cells = untrimmed.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      rows.push({ row, cells, isHidden });
    }
    if (rows.length > 2 * limits.maxRows) {
      throw tooManyRows(limits);
    }
  });
  if (rows.length === 0) {
    throw badFile('The file is empty.');
  }
  return rows;
};
