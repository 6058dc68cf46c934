// Turns a CSV, TSV or xlsx file into rows of text. Libraries do the bytes, separators and workbooks.
import { gunzipSync } from 'node:zlib';
import { withCommas } from '@amberline/rules/words';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import { filetypeextension } from 'magic-bytes.js';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../http/errors.js';

export const badFile = message => new Refusal(400, 'bad_file', message);

const tooBig = megabytes =>
  new Refusal(
    413,
    'too_large',
    `The file unpacks to more than ${megabytes} MB. Split it into smaller files.`,
  );

export const checkRowCount = (count, { maxRows }) => {
  if (count > maxRows) {
    throw new Refusal(
      413,
      'too_large',
      `The file has more than ${withCommas(maxRows)} rows. Split it into smaller files.`,
    );
  }
};

const gunzip = (bytes, { maxUnpackedMb }) => {
  try {
    return gunzipSync(bytes, { maxOutputLength: maxUnpackedMb * 2 ** 20 });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? tooBig(maxUnpackedMb)
      : badFile('The gzip file is damaged or cut short.');
  }
};

const unpackedSize = zip => {
  let size = 0;
  unzipSync(zip, {
    filter: entry => {
      size += entry.originalSize;
      return false;
    },
  });
  return size;
};

const readSheets = async (bytes, { maxUnpackedMb }) => {
  try {
    if (unpackedSize(bytes) <= maxUnpackedMb * 2 ** 20) {
      return await readWorkbook(bytes);
    }
  } catch {
    throw badFile(
      'This is not a readable xlsx workbook. Save it as xlsx or CSV.',
    );
  }
  throw tooBig(maxUnpackedMb);
};

const workbookRows = async (bytes, limits) => {
  const sheets = (await readSheets(bytes, limits)).filter(
    ({ data }) => data.length > 0,
  );
  if (sheets.length > 1) {
    const names = sheets.map(({ sheet }) => sheet).join(', ');
    throw badFile(
      `The workbook has several sheets (${names}). Save the one you want by itself.`,
    );
  }
  return (
    sheets[0]?.data.map(cells => cells.map(cell => String(cell ?? ''))) ?? []
  );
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

const textRows = (bytes, limits) => {
  // Decoding is the slow part, so a file with twice the rows allowed is refused before it.
  checkRowCount(
    (bytes.toString('latin1').match(/\d.*/g)?.length ?? 0) / 2,
    limits,
  );
  const encoding = chardet.detect(bytes);
  const text = iconv.encodingExists(encoding)
    ? iconv.decode(bytes, encoding)
    : '\0';
  if (text.includes('\0')) {
    throw badFile(
      'This is not a CSV, TSV or xlsx file. Save it as one of those.',
    );
  }
  const lines = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(lines, { delimiter: separatorOf(lines) });
  const quoting = errors.find(error => error.type === 'Quotes');
  if (quoting) {
    throw badFile(
      `Row ${quoting.row + 1} has a quotation mark that is not closed properly.`,
    );
  }
  return data;
};

const cellsOf = (bytes, limits) => {
  const kinds = filetypeextension(bytes.subarray(0, 100));
  if (kinds.includes('gz')) {
    return textRows(gunzip(bytes, limits), limits);
  }
  return kinds.includes('zip')
    ? workbookRows(bytes, limits)
    : textRows(bytes, limits);
};

/** The rows that hold anything, as `{ row, cells }`, numbered as a spreadsheet numbers them. */
export const readTable = async (bytes, limits) => {
  const rows = (await cellsOf(bytes, limits))
    .map((cells, index) => ({
      row: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length === 0) {
    throw badFile('The file is empty.');
  }
  return rows;
};
