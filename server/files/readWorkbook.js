import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { Refusal } from '../http/errors.js';
import { badFile, fileTooLarge } from './errors.js';

const CELL_ADDRESS =
  /<(?:\w+:)?(?:c|row|dimension) [^>]{0,200}?\b(?:r|ref)="(?:\w+:)?([A-Z]*)(\d+)"/g;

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

/** The cells of a workbook's one sheet, as text. */
export const readWorkbook = async (bytes, limits) => {
  let sheets;
  try {
    checkSize(bytes, limits);
    sheets = (await readSheets(bytes)).filter(({ data }) => data.length > 0);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : badFile(
          'This is not a readable xlsx workbook. Save it as xlsx or CSV.',
        );
  }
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
