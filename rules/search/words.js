// Splits text into words, and looks them up in the tables.
import deburr from 'lodash/deburr.js';
import union from 'lodash/union.js';
import { FORMS, RELEASE_MARKS, RELEASES, ROUTES } from './tables/forms.js';
import {
  ABBREVIATIONS,
  FILLERS,
  MINERALS,
  QUALIFIERS,
  SALTS,
  SALTS_ALWAYS_NAMED,
  VITAMINS,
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

const QUALIFIER_WORDS = new Set(listed(QUALIFIERS));
const ALWAYS_NAMED = listed(SALTS_ALWAYS_NAMED);
const SALT_WORDS = Object.keys({ ...MINERALS, ...SALTS });
const VITAMIN = /\b(?:vit(?:amin)?\.? ?)?([bdk])-?(\d+)\b(?![.,]\d)/g;

const RELEASE_OF = byWord(RELEASES);

const TRAITS = Object.entries({
  forms: byWord(FORMS),
  routes: byWord(ROUTES),
  releases: RELEASE_OF,
  releaseMarks: asThemselves(listed(RELEASE_MARKS)),
  salts: asThemselves(SALT_WORDS),
});
const TRAIT_WORDS = new Set(TRAITS.flatMap(([, table]) => [...table.keys()]));

/** "Not for injection" names a route only to bar it. */
export const NOT_FOR = /\bnot for (\w+)/i;

export const fullWord = word => FULL_WORDS.get(word) ?? word;

export const plainText = text =>
  deburr(text).toLowerCase().replace(/[µμ]g/g, 'mcg');

export const withVitaminsNamed = text =>
  text.replace(VITAMIN, (all, letter, no) => VITAMINS[letter + no] ?? all);

const split = text => (text.match(/[a-z]+/g) ?? []).map(fullWord);

/** "Vitamin D3" also has the word cholecalciferol. */
export const wordsOf = text => {
  const plain = deburr(text).toLowerCase();
  const words = split(plain);
  return words.includes('vitamin')
    ? union(words, split(withVitaminsNamed(plain)))
    : words;
};

export const releaseOf = word => RELEASE_OF.get(word);

export const isMineral = word => MINERAL_WORDS.has(word);

export const isSalt = word => isMineral(word) || Object.hasOwn(SALTS, word);

/** "mal" may be malate or maleate. */
export const saltsStarting = start =>
  SALT_WORDS.filter(salt => salt.startsWith(start));

export const isAlwaysNamed = salt => ALWAYS_NAMED.includes(salt);

export const isQualifier = word => QUALIFIER_WORDS.has(word);

export const isPill = form => form === 'tablet' || form === 'capsule';

export const isTraitWord = word => TRAIT_WORDS.has(word);

/** Whether a word says which drug it is, rather than how that drug is made up. */
export const isNameWord = word => !isTraitWord(word) && !FILLER_WORDS.has(word);

/** The words that name one ingredient: "losartan" without its potassium, but "potassium chloride" whole. */
export const ingredientWordsOf = text => {
  const words = wordsOf(text);
  const isOfMineral = isMineral(words.find(word => !isQualifier(word)));
  return words.filter(
    word => isNameWord(word) || (isOfMineral && isSalt(word)),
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
  for (const word of words.filter(isTraitWord)) {
    TRAITS.forEach(([trait, table]) => {
      if (table.has(word)) {
        traits[trait].push(table.get(word));
      }
    });
  }
  return traits;
};
