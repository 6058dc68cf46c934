// What is known of a typed word apart from this catalog, from the imported drug names and the tables.
import { brandsSpeltOut } from './brands.js';
import { FALSE_STARTS, LOOK_ALIKES } from './tables/lookAlikes.js';
import { ingredientWordsOf, isQualifier, isSalt, listed } from './words.js';

/** A shorter word that begins a real name, as "neo" does, may begin many others. */
export const SHORTEST_WHOLE_NAME = 7;

const FALSE_START_WORDS = listed(FALSE_STARTS);
const LOOK_ALIKE_WORDS = listed(LOOK_ALIKES);

/** As "triple sulfa" does. */
const spellsOneBrand = (drugNames, words) =>
  brandsSpeltOut(drugNames.brandsStartingWith(words[0]), words).some(
    brand => brand.words.length === words.length,
  );

/** As the enacarbil of "gabapentin enacarbil" does. */
const completesIngredient = (drugNames, words, word) =>
  word !== words[0] &&
  !isQualifier(word) &&
  !isSalt(word) &&
  drugNames
    .startingWith(words[0])
    .filter(record => !record.ingredients)
    .some(({ name }) => ingredientWordsOf(name).includes(word));

/**
 *   tradeNames   the imported brands that begin with the word
 *   isWholeName  it is a real name, alone or with the query's other names, and so no other's start
 *   isRealName   it is at least the first word of one, and so no misspelling
 */
export const lookUpName = (drugNames, query, word) => {
  const words = query.names.map(name => name.word);
  const records = isSalt(word) ? [] : drugNames.startingWith(word);
  const isWholeName =
    FALSE_START_WORDS.includes(word) ||
    records.some(
      ({ name }) => name === word || word.length >= SHORTEST_WHOLE_NAME,
    ) ||
    (words.length > 1 &&
      (spellsOneBrand(drugNames, words) ||
        completesIngredient(drugNames, words, word)));
  return {
    tradeNames: records.filter(record => record.ingredients),
    isWholeName,
    isRealName:
      isWholeName || records.length > 0 || LOOK_ALIKE_WORDS.includes(word),
  };
};
