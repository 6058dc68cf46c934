// Replaces the drug names that search knows, in one transaction. They refer to no product,
// so the catalog may be imported before or after.
import { readFile, stat } from 'node:fs/promises';
import { wordsOf } from '@amberline/rules/search/words';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { insertAll, inTransaction } from '../database.js';
import { checkSize, readOrangeBook } from './orangeBook.js';

// A generic's trade name is just its ingredients.
const isBrand = ({ name, ingredients }) =>
  !wordsOf(ingredients.join(' ')).includes(wordsOf(name)[0]);

const brandsIn = products =>
  Object.values(
    groupBy(products.filter(isBrand), ({ name, ingredients }) =>
      [name, ...ingredients].join('~'),
    ),
  ).map(alike => ({
    name: alike[0].name,
    ingredients: alike[0].ingredients.join('; '),
    forms: uniq(alike.map(({ form }) => form)).join('; '),
  }));

const ingredientsIn = products =>
  uniq(products.flatMap(product => product.ingredients)).map(name => ({
    name,
    ingredients: '',
    forms: '',
  }));

export const importDrugNames = async (db, path) => {
  checkSize((await stat(path)).size);
  const products = readOrangeBook(await readFile(path));
  const [brands, ingredients] = [brandsIn(products), ingredientsIn(products)];
  const rows = sortBy([...brands, ...ingredients], ['name', 'ingredients']).map(
    (record, rowNo) => ({
      rowNo,
      word: wordsOf(record.name)[0] ?? '',
      ...record,
    }),
  );

  await inTransaction(db, async trx => {
    await trx('drug_names').delete();
    await insertAll(trx, 'drug_names', rows);
  });
  return { brands: brands.length, ingredients: ingredients.length };
};
