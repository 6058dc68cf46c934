// What a brand is made of, so that it finds its generics.
import intersection from 'lodash/intersection.js';
import { drugWordsOf, genericNameOf, ingredientsOf } from './family.js';
import { DRUG_FIELDS, familiesOf } from './nameIndex.js';
import { MARKED_STRENGTHS } from './tables/phrases.js';
import { ingredientWordsOf, isNameWord, traitsOf, wordsOf } from './words.js';

/**
 * @typedef {object} Brand
 * @property {string[]} words - Of its name.
 * @property {string} genericName
 * @property {string[][]} ingredients - The words of each.
 * @property {object} traits - The salts, forms and routes that it is sold in.
 * @property {string[]} constantReleases - Those of every form, which its name needn't give.
 */

export const isMadeLike = (brand, family) =>
  ingredientsOf(family).every(words =>
    brand.ingredients.some(own => own.some(word => words.includes(word))),
  ) &&
  brand.ingredients.every(words =>
    words.every(word => drugWordsOf(family).includes(word)),
  );

// The DS of Bactrim DS is a strength, which a generic must have too.
const isBrandWord = word =>
  isNameWord(word) && !MARKED_STRENGTHS.some(({ mark }) => mark === word);

const fromRecord = ({ word, name, ingredients, forms }) => ({
  words: [word, ...wordsOf(name).slice(1).filter(isBrandWord)],
  genericName: ingredients.replace(/; /g, ' and '),
  ingredients: ingredients.split(';').map(ingredientWordsOf),
  traits: traitsOf(wordsOf(`${ingredients} ${forms}`)),
  constantReleases: intersection(
    ...forms.split('; ').map(form => traitsOf(wordsOf(form)).releases),
  ),
});

/** Of the drug names that start alike, those that the typed words spell out most fully. */
export const brandsSpeltOut = (records, typedWords) => {
  const brands = records
    .map(fromRecord)
    .filter(({ words }) => words.every(word => typedWords.includes(word)));
  const longest = Math.max(...brands.map(({ words }) => words.length));
  return brands.filter(({ words }) => words.length === longest);
};

/** Pentasa is only ever extended-release, so its name doesn't say so. Seroquel is not. */
export const releasesImplied = (drugNames, { words }) =>
  intersection(
    ...brandsSpeltOut(drugNames.brandsStartingWith(words[0]), words).map(
      brand => brand.constantReleases,
    ),
  );

/** For a brand's first word alone, provided that every name with it is the same drug. */
export const brandsBegun = records =>
  records.every(({ ingredients }) => ingredients === records[0].ingredients)
    ? records.map(record => ({ ...fromRecord(record), words: [record.word] }))
    : [];

/** A word that the catalog gives to one drug only is its brand, even with no drug names loaded. */
export const stockedBrands = (index, word) => {
  if (
    !index.isUsedIn('brandName', word) ||
    index.isUsedIn('manufacturer', word)
  ) {
    return [];
  }
  const families = familiesOf(index.phrasesWith(DRUG_FIELDS, [word]));
  const first = families.find(family => family.words[0] === word);
  if (!first || !genericNameOf(first)) {
    return [];
  }
  const brand = {
    words: [word],
    genericName: genericNameOf(first).toLowerCase(),
    ingredients: ingredientsOf(first),
    constantReleases: [],
  };
  return families.every(family => isMadeLike(brand, family))
    ? [{ ...brand, traits: traitsOf(families.flatMap(drugWordsOf)) }]
    : [];
};
