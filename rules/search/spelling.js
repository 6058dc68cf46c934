// Drug names look alike, so little is put right unasked. These are for words that name nothing.
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { isMineral, isNameWord } from './words.js';

const SHORTEST_CORRECTION = 8;
const SHORTEST_FOR_ONE_SLIP = 4;
const SHORTEST_FOR_TWO_SLIPS = 6;
const SHORTEST_CONTRACTION = 3;
const MAX_SUGGESTIONS = 3;

// Makers misspell their generic names, so the wholesaler's own spelling goes first.
const drugWordsAmong = (index, words) => {
  const usedIn = field =>
    words.filter(
      word =>
        (isNameWord(word) || isMineral(word)) && index.isUsedIn(field, word),
    );
  const inNames = usedIn('name');
  return inNames.length > 0 ? inNames : usedIn('genericName');
};

const swapsOf = word =>
  [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

const oneSlipFrom = (index, typed) =>
  typed.length >= SHORTEST_FOR_ONE_SLIP
    ? drugWordsAmong(index, union(index.wordsWithin(1, typed), swapsOf(typed)))
    : [];

const twoSlipsFrom = (index, typed) =>
  typed.length >= SHORTEST_FOR_TWO_SLIPS
    ? drugWordsAmong(index, index.wordsWithin(2, typed))
    : [];

/** Catalogs cut words short, so "famotidin" and "famotidine" are one answer. Two drugs are none. */
const onlyOne = words => {
  const [longest] = sortBy(words, word => -word.length);
  return words.every(word => longest.startsWith(word)) ? longest : undefined;
};

// Brands are coined by changing the first or last letter of another word: Estrogel, estrogen.
const differsAtAnEnd = (typed, word) =>
  word[0] !== typed[0] || word.slice(0, -1) === typed.slice(0, -1);

const correctionAmong = (words, typed) => {
  const meant = onlyOne(words.filter(word => !differsAtAnEnd(typed, word)));
  return meant?.length >= SHORTEST_CORRECTION ? meant : undefined;
};

/** The `correction`, if `typed` is one slip from one long word only, and the nearest `suggestions`. */
export const spellingsOf = (index, typed) => {
  const near = oneSlipFrom(index, typed);
  const nearest = near.length > 0 ? near : twoSlipsFrom(index, typed);
  return {
    correction: correctionAmong(near, typed),
    suggestions: nearest.slice(0, MAX_SUGGESTIONS),
  };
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
