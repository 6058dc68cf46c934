// Drug names look alike, so little is put right unasked. These are for words that name nothing.
import sortBy from 'lodash/sortBy.js';
import { isMineral, isNameWord } from './words.js';

const SHORTEST_CORRECTION = 8;
const SHORTEST_TO_SUGGEST = 4;
const SHORTEST_FOR_TWO_SLIPS = 6;
const SHORTEST_CONTRACTION = 3;
const MAX_SUGGESTIONS = 3;

const isDrugWord = (index, word) =>
  (isNameWord(word) || isMineral(word)) &&
  (index.isUsedIn('name', word) || index.isUsedIn('genericName', word));

// Makers misspell their generic names, so the wholesaler's own spelling goes first.
const bestSpelt = (index, words) => {
  const inNames = words.filter(word => index.isUsedIn('name', word));
  return inNames.length > 0 ? inNames : words;
};

const swapsOf = word =>
  [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

const oneSlipFrom = (index, typed) =>
  bestSpelt(
    index,
    [...index.wordsWithin(1, typed), ...swapsOf(typed)].filter(word =>
      isDrugWord(index, word),
    ),
  );

/** Catalogs cut words short, so "famotidin" and "famotidine" are one answer. Two drugs are none. */
const onlyOne = words => {
  const [longest] = sortBy(words, word => -word.length);
  return words.every(word => longest.startsWith(word)) ? longest : undefined;
};

// Brands are coined by changing the first or last letter of another word: Estrogel, estrogen.
const differsAtAnEnd = (typed, word) =>
  word[0] !== typed[0] || word.slice(0, -1) === typed.slice(0, -1);

/** The word meant, if `typed` is one slip from one long word only. */
export const correctionOf = (index, typed) => {
  const meant = onlyOne(
    oneSlipFrom(index, typed).filter(word => !differsAtAnEnd(typed, word)),
  );
  return meant?.length >= SHORTEST_CORRECTION ? meant : undefined;
};

/** The ingredients that `typed` begins once vowels are dropped, as in a price file's "TELMISRTN". */
export const expansionsOf = (index, typed) => {
  if (typed.length < SHORTEST_CONTRACTION) {
    return [];
  }
  const contracted = new RegExp(`^${[...typed].join('[aeiouy]*')}`);
  return index
    .wordsStarting(typed[0])
    .filter(
      word => contracted.test(word) && index.isUsedIn('genericName', word),
    );
};

export const expansionOf = (index, typed) =>
  onlyOne(expansionsOf(index, typed));

/** For "Did you mean", likeliest first. */
export const suggestionsFor = (index, typed) => {
  if (typed.length < SHORTEST_TO_SUGGEST) {
    return [];
  }
  const further =
    typed.length >= SHORTEST_FOR_TWO_SLIPS
      ? bestSpelt(
          index,
          index.wordsWithin(2, typed).filter(word => isDrugWord(index, word)),
        )
      : [];
  return [...new Set([...oneSlipFrom(index, typed), ...further])].slice(
    0,
    MAX_SUGGESTIONS,
  );
};
