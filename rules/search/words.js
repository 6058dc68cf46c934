// Splits text into words, and looks them up in the tables.
import deburr from 'lodash/deburr.js';
import { FORMS, RELEASE_MARKS, RELEASES, ROUTES } from './tables/forms.js';
import {
  ABBREVIATIONS,
  FILLERS,
  MINERALS,
  SALTS,
} from './tables/ingredients.js';

export const listed = words => words?.match(/\S+/g) ?? [];

/** A table turned round: a Map from each word to the entry that lists it. */
export const byWord = table =>
  new Map(
    Object.entries(table).flatMap(([entry, words]) =>
      listed(words).map(word => [word, entry]),
    ),
  );

const asThemselves = words => new Map(words.map(word => [word, word]));

const FULL_WORDS = byWord({ ...ABBREVIATIONS, ...MINERALS, ...SALTS });
const MINERAL_WORDS = new Set(Object.keys(MINERALS));
const FILLER_WORDS = new Set(listed(FILLERS));

const RELEASE_OF = byWord(RELEASES);

const TRAITS = Object.entries({
  forms: byWord(FORMS),
  routes: byWord(ROUTES),
  releases: RELEASE_OF,
  releaseMarks: asThemselves(listed(RELEASE_MARKS)),
  salts: asThemselves(Object.keys({ ...MINERALS, ...SALTS })),
});
const TRAIT_WORDS = new Set(TRAITS.flatMap(([, table]) => [...table.keys()]));

export const fullWord = word => FULL_WORDS.get(word) ?? word;

export const plainText = text =>
  deburr(text).toLowerCase().replace(/[µμ]g/g, 'mcg');

export const wordsOf = text =>
  (
    deburr(text)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  ).map(fullWord);

export const releaseOf = word => RELEASE_OF.get(word);

export const isMineral = word => MINERAL_WORDS.has(word);

export const isSalt = word => isMineral(word) || Object.hasOwn(SALTS, word);

export const isPill = form => form === 'tablet' || form === 'capsule';

/** Whether a word says which drug it is, rather than how that drug is made up. */
export const isNameWord = word =>
  !TRAIT_WORDS.has(word) && !FILLER_WORDS.has(word);

/** The words that name one ingredient: "losartan" without its potassium, but "potassium chloride" whole. */
export const ingredientWordsOf = text => {
  const words = wordsOf(text);
  return words.filter(
    word => isNameWord(word) || (isMineral(words[0]) && isSalt(word)),
  );
};

/** What the words say of how a drug is made up. */
export const traitsOf = words => {
  const traits = {
    forms: [],
    routes: [],
    releases: [],
    releaseMarks: [],
    salts: [],
  };
  for (const word of words.filter(each => TRAIT_WORDS.has(each))) {
    TRAITS.forEach(([trait, table]) => {
      if (table.has(word)) {
        traits[trait].push(table.get(word));
      }
    });
  }
  return traits;
};
