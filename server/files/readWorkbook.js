import { read, utils } from '@e965/xlsx';
import { unzipSync } from 'fflate';
import { Refusal } from '../http/errors.js';
import { badFile, fileTooLarge } from './errors.js';

const CELL_ADDRESS =
  /<(?:\w+:)?(?:c|row|dimension) [^>]{0,200}?\b(?:r|ref)="(?:\w+:)?([A-Z]*)(\d+)"/g;

const notReadable = () =>
  badFile('This is not a readable xlsx workbook. Save it as xlsx or CSV.');

const columnNumber = letters =>
  [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );

// The reader fills the whole rectangle up to the farthest cell, which one stray value can make huge.
const checkSize = (bytes, { maxUnpackedMb, maxCells }) => {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      if (unpacked > maxUnpackedMb * 2 ** 20) {
        throw fileTooLarge(`${maxUnpackedMb} MB once unpacked`);
      }
      return name.endsWith('.xml');
    },
  });

  if (!Object.keys(sheets).some(name => name.startsWith('xl/worksheets/'))) {
    throw notReadable();
  }

  let [rows, columns] = [0, 1];
  for (const xml of Object.values(sheets)) {
    for (const [, letters, row] of Buffer.from(xml)
      .toString()
      .matchAll(CELL_ADDRESS)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
  }
  if (rows * columns > maxCells) {
    throw badFile(
      'The sheet has cells far outside its list. Delete them, or save it as CSV.',
    );
  }
};

const rowsOf = sheet =>
  utils
    .sheet_to_json(sheet, { header: 1, range: 0, defval: '' })
    .map((cells, index) => ({
      cells: cells.map(cell => String(cell ?? '')),
      isHidden: Boolean(sheet['!rows']?.[index]?.hidden),
    }));

const readVisibleSheets = (bytes, limits) => {
  try {
    checkSize(bytes, limits);
    // Hidden rows are among the styles. A date must not be read as its serial number.
    const { Sheets, Workbook } = read(bytes, {
      dense: true,
      cellStyles: true,
      cellDates: true,
      cellText: false,
    });
    return Workbook.Sheets.filter(
      ({ name, Hidden }) => !Hidden && Sheets[name]['!ref'],
    ).map(({ name }) => ({ name, sheet: Sheets[name] }));
  } catch (error) {
    throw error instanceof Refusal ? error : notReadable();
  }
};

/** The rows of a workbook's one visible sheet, as `{ cells, isHidden }`. */
export const readWorkbook = (bytes, limits) => {
  const sheets = readVisibleSheets(bytes, limits);
  if (sheets.length > 1) {
    const names = sheets.map(({ name }) => name).join(', ');
    throw badFile(
      `The workbook has several sheets (${names}). Save the one you want by itself.`,
    );
  }
  return sheets.flatMap(({ sheet }) => rowsOf(sheet));
};
