// Decides what each name in a query stands for in this catalog.
import { MIN_SEARCH_LENGTH } from '../limits.js';
import { brandsBegun, brandsSpeltOut, stockedBrands } from './brands.js';
import {
  correctionOf,
  expansionOf,
  expansionsOf,
  suggestionsFor,
} from './spelling.js';
import {
  ADDED_INGREDIENT_MARKS,
  EVERYDAY_WORDS,
  GRADES,
} from './tables/ingredients.js';
import { fullWord, isSalt, listed } from './words.js';

/**
 * @typedef {object} Term
 * @property {string} typed
 * @property {string} word - The same in full, or as corrected.
 * @property {boolean} isCorrected
 * @property {string[]} suggestions - What may have been meant by a word that is unknown.
 * @property {Set<string>} words - The catalog's words that it may stand for.
 * @property {Brand[]} brands - Those whose name it begins.
 * @property {boolean} addsIngredient - It is a mark such as DM.
 * @property {boolean} isRealName - It is among the drug names, stocked or not.
 * @property {boolean} namesDrug - To pass over it would be to answer with another drug.
 */

// Anything shorter is the start of too many drugs to be taken for one.
const SHORTEST_DRUG_WORD = 4;
const SHORTEST_WHOLE_NAME = 7;
// Beside another word, two letters are a mark such as DS, not the start of a word.
const SHORTEST_START = 3;

const MARKS = listed(ADDED_INGREDIENT_MARKS);
const EVERYDAY = listed(EVERYDAY_WORDS);
const GRADE_WORDS = listed(GRADES);

const wordsFor = (index, typed, mayBeStart) => {
  const word = fullWord(typed);
  const isAbbreviation = word !== typed && !isSalt(word);
  const whole = index.has(word) ? [word] : [];
  return mayBeStart && !isAbbreviation
    ? whole.concat(
        index
          .wordsStarting(typed)
          .filter(other => !GRADE_WORDS.includes(other)),
      )
    : whole;
};

const readTerm = ({ index, drugNames }, query, { typed, isJoined }) => {
  const word = fullWord(typed);
  const records = isSalt(word) ? [] : drugNames.startingWith(word);
  // A real name is itself and nothing longer: Soma is not somatropin.
  const isWholeName = records.some(
    ({ name }) => name === word || word.length >= SHORTEST_WHOLE_NAME,
  );
  const words = wordsFor(
    index,
    typed,
    !isWholeName &&
      typed.length >=
        (query.names.length === 1 ? MIN_SEARCH_LENGTH : SHORTEST_START),
  );
  const isIngredient = words.some(each => index.isUsedIn('genericName', each));

  const tradeNames = records.filter(({ ingredients }) => ingredients);
  const typedWords = [word, ...query.names.map(name => name.word)];
  const brands = [
    brandsSpeltOut(tradeNames, typedWords),
    words.length === 0 ? brandsBegun(tradeNames) : [],
    isIngredient ? [] : stockedBrands(index, word),
  ].find(found => found.length > 0);

  return {
    typed,
    word,
    isCorrected: false,
    suggestions: [],
    words: new Set(words),
    brands: brands ?? [],
    addsIngredient: MARKS.includes(word),
    isRealName: records.length > 0,
    namesDrug:
      isJoined ||
      MARKS.includes(word) ||
      (word.length >= SHORTEST_DRUG_WORD &&
        !EVERYDAY.includes(word) &&
        (isIngredient || isWholeName || Boolean(brands))),
  };
};

const readUnknown = (sources, query, name, term) => {
  const { index } = sources;
  const { typed, isJoined } = name;

  // Only a whole line from a price file, with more than a strength, is read as contracted.
  const startsWholeLine =
    name === query.names[0] &&
    query.strengths.length > 0 &&
    query.traits.forms.length + query.sizes.length > 0;
  const meant =
    correctionOf(index, typed) ??
    (startsWholeLine && expansionOf(index, typed));
  if (meant) {
    return {
      ...readTerm(sources, query, { isJoined, typed: meant }),
      typed,
      isCorrected: true,
    };
  }

  const suggestions = suggestionsFor(index, typed);
  const looksLikeDrug =
    typed.length >= SHORTEST_WHOLE_NAME &&
    suggestions.some(word => index.isUsedIn('genericName', word));
  return {
    ...term,
    suggestions,
    // The first ingredient settles which drug a contracted second one is.
    words: new Set(isJoined ? expansionsOf(index, typed) : []),
    namesDrug: term.namesDrug || looksLikeDrug,
  };
};

/** `sources` are the name `index` and the `drugNames`. A word that either knows is never corrected. */
export const readTerms = (sources, query) =>
  query.names.map(name => {
    const term = readTerm(sources, query, name);
    return term.words.size > 0 || term.isRealName
      ? term
      : readUnknown(sources, query, name, term);
  });
