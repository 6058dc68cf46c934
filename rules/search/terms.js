// Decides what each name in a query stands for in this catalog.
import { MIN_SEARCH_LENGTH } from '../limits.js';
import { brandsBegun, brandsSpeltOut, stockedBrands } from './brands.js';
import { DRUG_FIELDS } from './nameIndex.js';
import { expansionOf, expansionsOf, spellingsOf } from './spelling.js';
import {
  ADDED_INGREDIENT_MARKS,
  EVERYDAY_WORDS,
  GRADES,
  OTHER_NAMES,
} from './tables/ingredients.js';
import { LOOK_ALIKES } from './tables/lookAlikes.js';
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
 * @property {boolean} isRealName - It is known to name a drug, stocked or not.
 * @property {boolean} namesDrug - To pass over it would be to answer with another drug.
 * @property {object[]} phrases - The names, generic names, brands and makers that have it.
 * @property {Set<string>} texts - Those phrases' texts.
 */

// Anything shorter is the start of too many drugs to be taken for one.
const SHORTEST_DRUG_WORD = 4;
const SHORTEST_WHOLE_NAME = 7;
// Beside another word, two letters are a mark such as DS, not the start of a word.
const SHORTEST_START = 3;

const MARKS = listed(ADDED_INGREDIENT_MARKS);
const EVERYDAY = listed(EVERYDAY_WORDS);
const GRADE_WORDS = listed(GRADES);
const LOOK_ALIKE_WORDS = listed(LOOK_ALIKES);
const OTHER_NAMES_OF = new Map(Object.entries(OTHER_NAMES));

const wordsFor = (index, typed, mayBeStart) => {
  const word = fullWord(typed);
  const isAbbreviation = word !== typed && !isSalt(word);
  const whole = [word, ...listed(OTHER_NAMES_OF.get(word))].filter(index.has);
  return mayBeStart && !isAbbreviation
    ? whole.concat(
        index
          .wordsStarting(typed)
          .filter(other => !GRADE_WORDS.includes(other)),
      )
    : whole;
};

const startsCombination = ({ names: [first, second] }, typed) =>
  first.typed === typed && Boolean(second?.isJoined);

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
    isRealName: records.length > 0 || LOOK_ALIKE_WORDS.includes(word),
    namesDrug:
      isJoined ||
      startsCombination(query, typed) ||
      MARKS.includes(word) ||
      (word.length >= SHORTEST_DRUG_WORD &&
        !EVERYDAY.includes(word) &&
        (isIngredient || isWholeName || Boolean(brands))),
  };
};

const readUnknown = (sources, query, name, term) => {
  const { index, drugNames } = sources;
  const { typed, isJoined } = name;

  // Only a whole line from a price file, with more than a strength, is read as contracted. So
  // many real names read that way (ACTH, Tham) that it takes the drug names to tell them apart.
  const mayBeContracted =
    drugNames.areLoaded() &&
    name === query.names[0] &&
    query.strengths.length > 0 &&
    query.traits.forms.length + query.sizes.length > 0;
  const { correction, suggestions } = spellingsOf(index, typed);
  const meant = correction ?? (mayBeContracted && expansionOf(index, typed));
  if (meant) {
    return {
      ...readTerm(sources, query, { isJoined, typed: meant }),
      typed,
      isCorrected: true,
    };
  }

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

// "iron" is not the start of Ironshore, nor is the D of Claritin-D a maker's initial.
const makersWith = (index, term, mayBeStart) =>
  term.addsIngredient
    ? []
    : index.phrasesWith(
        ['manufacturer'],
        mayBeStart && !term.namesDrug ? [...term.words] : [term.word],
      );

const withPhrases = (index, term, isAlone) => {
  const drugs = index.phrasesWith(DRUG_FIELDS, [...term.words]);
  // On its own, a word that begins a drug's name is not also the start of "Laboratories".
  const phrases = drugs.concat(
    makersWith(index, term, !isAlone || drugs.length === 0),
  );
  return { ...term, phrases, texts: new Set(phrases.map(({ text }) => text)) };
};

/** `sources` are the name `index` and the `drugNames`. A word that either knows is never corrected. */
export const readTerms = (sources, query) =>
  query.names
    .map(name => {
      const term = readTerm(sources, query, name);
      return term.words.size > 0 || term.isRealName
        ? term
        : readUnknown(sources, query, name, term);
    })
    .map(term => withPhrases(sources.index, term, query.names.length === 1));
