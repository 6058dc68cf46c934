// Reads products.txt from FDA's Orange Book data files.
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { badFile } from '../files/errors.js';
import { decode } from '../files/readDelimited.js';
import { gunzip, isOfType } from '../files/readTable.js';

const MAX_MB = 50;
const MAX_NAME_LENGTH = 255;
const COLUMNS = ['ingredient', 'df;route', 'trade_name'];

export const checkSize = bytes => {
  if (bytes > MAX_MB * 2 ** 20) {
    throw badFile(
      `The file is larger than ${MAX_MB} MB, so it is not the Orange Book's products.txt.`,
    );
  }
};

const isProducts = ({ name, originalSize }) =>
  /(^|\/)products\.txt$/i.test(name) && originalSize <= MAX_MB * 2 ** 20;

const unzip = bytes => {
  try {
    return Object.values(unzipSync(bytes, { filter: isProducts }));
  } catch {
    throw badFile('The zip file is damaged or cut short.');
  }
};

const unpack = bytes => {
  if (!isOfType(bytes, 'zip')) {
    return isOfType(bytes, 'gz')
      ? gunzip(bytes, { maxUnpackedMb: MAX_MB })
      : bytes;
  }
  const [products] = unzip(bytes);
  if (!products) {
    throw badFile(`The zip file has no products.txt of ${MAX_MB} MB or less.`);
  }
  return Buffer.from(products);
};

/** Each approved product's `{ ingredients, form, name }`, in lower case. */
export const readOrangeBook = bytes => {
  const text = decode(unpack(bytes)).toLowerCase().replace(/\r\n?/g, '\n');
  // FDA quotes nothing, so a quotation mark is part of a name.
  const [header = [], ...rows] = Papa.parse(text, {
    delimiter: '~',
    fastMode: true,
    skipEmptyLines: 'greedy',
    transform: cell => cell.trim(),
  }).data;
  const places = COLUMNS.map(column => header.indexOf(column));
  if (places.includes(-1) || rows.length === 0) {
    throw badFile(
      "This is not the Orange Book's products.txt, whose rows have an Ingredient, a DF;Route and a Trade_Name, with ~ between them.",
    );
  }

  return rows.map((cells, at) => {
    const [ingredient, form, name] = places.map(place => cells[place]);
    if (cells.length < header.length || !ingredient || !name) {
      throw badFile(
        `Row ${at + 2} is not whole. The file may be cut short. Nothing was imported.`,
      );
    }
    const ingredients = ingredient.split(/ *; */);
    if ([name, ...ingredients].some(each => each.length > MAX_NAME_LENGTH)) {
      throw badFile(
        `Row ${at + 2} has a name of more than ${MAX_NAME_LENGTH} characters. Nothing was imported.`,
      );
    }
    return { ingredients, form, name };
  });
};
