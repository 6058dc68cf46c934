// A family is the packages that share a name. What it is made of is read on first use, so that a
// device starts quickly, and is kept until its packages change.
import memoize from 'lodash/memoize.js';
import { amountsOf } from './amounts.js';
import { DEVICES } from './tables/forms.js';
import { MARKED_STRENGTHS } from './tables/phrases.js';
import {
  byWord,
  ingredientWordsOf,
  isNameWord,
  isTraitWord,
  listed,
  NOT_FOR,
  plainText,
  traitsOf,
  wordsOf,
} from './words.js';

// Four letters after a hyphen are a biologic's suffix, as in "adalimumab-adbm".
const BETWEEN_INGREDIENTS = /[,;/&+]|\b(?:and|with)\b|-(?![a-z]{4}\b)/i;

const FROM_FIRST_NUMBER = /.?\d.*/;
const INSULIN_STRENGTH = /\bu-?([1-5]00)\b/i;
const DOSE_PACK = /\bdose pa/i;
// A liquid is oral if it comes by the teaspoon. Any other may be a skin wash.
const BY_THE_TEASPOON = /\/5 ?ml liq/i;
const FORM_OF_DEVICE = byWord(DEVICES);

export const createFamily = (name, words) => ({
  name,
  words,
  products: [],
  genericName: null,
  ingredients: null,
  drugWords: null,
  strengths: null,
  traits: null,
});

// Its strengths come from its name alone.
const forgetWhatWasRead = family => {
  family.genericName = null;
  family.ingredients = null;
  family.drugWords = null;
  family.traits = null;
};

export const addPackage = (family, product) => {
  family.products.push(product);
  forgetWhatWasRead(family);
};

export const removePackage = (family, product) => {
  family.products = family.products.filter(other => other !== product);
  forgetWhatWasRead(family);
};

/** Thousands of families share their generic name, their description, or "10 MG TABLET". */
const shared = read => Object.assign(memoize(read), { cache: new Map() });

/** Makers word one drug differently, and some get it wrong, so the commonest wording stands. */
const commonest = (products, field) => {
  const first = products[0][field];
  if (products.every(product => product[field] === first)) {
    return first ?? '';
  }
  const counts = new Map([['', 0]]);
  let best = '';
  for (const { [field]: text } of products) {
    if (text) {
      counts.set(text, (counts.get(text) ?? 0) + 1);
      best = counts.get(text) > counts.get(best) ? text : best;
    }
  }
  return best;
};

const wordsOfShared = shared(wordsOf);
const traitsOfListed = shared(text => traitsOf(listed(text)));
const traitsAmong = words =>
  traitsOfListed(words.filter(isTraitWord).join(' '));
const traitsOfShared = shared(text => traitsAmong(wordsOf(text)));
const amountsOfEnding = shared(text => amountsOf(plainText(text)));
const wordsOfIngredient = shared(ingredientWordsOf);
const ingredientsIn = parts =>
  parts.map(wordsOfIngredient).filter(words => words.length > 0);
const ingredientsOfGeneric = shared(text =>
  ingredientsIn(text.split(BETWEEN_INGREDIENTS)),
);

export const genericNameOf = family =>
  (family.genericName ??= commonest(family.products, 'genericName'));

/** The words of each ingredient. Without a generic name, the start of the name has to do. */
export const ingredientsOf = family =>
  (family.ingredients ??= genericNameOf(family)
    ? ingredientsOfGeneric(genericNameOf(family))
    : ingredientsIn(family.name.replace(/ \d.*/, '').split(/[-/]/)));

/** The words that hold for every package. */
export const drugWordsOf = family =>
  (family.drugWords ??= family.words.concat(
    wordsOfShared(genericNameOf(family)),
  ));

export const nameWordsOf = family => family.words.filter(isNameWord);

const readStrengths = family => {
  const marked = MARKED_STRENGTHS.find(
    ({ drug, mark }) =>
      family.words.includes(drug) &&
      plainText(family.name).split(/[ -]/).includes(mark),
  );
  const name = family.name.replace(INSULIN_STRENGTH, '$1 unit/ml');
  return amountsOfEnding(
    marked?.strength ?? FROM_FIRST_NUMBER.exec(name)?.[0] ?? '',
  );
};

export const strengthsOf = family =>
  (family.strengths ??= readStrengths(family));

/** For a server, which has time to: a search may ask these of thousands of families. */
export const readAhead = family => {
  ingredientsOf(family);
  strengthsOf(family);
  // `push` has left room for 16 more, and most families have one or two.
  family.products = family.products.slice();
};

/**
 * A name is often cut short before its form or release, which the generic name or description then
 * supplies. But only some makers put those there, so they never make a family a surer fit.
 */
const readTraits = family => {
  const barred = NOT_FOR.exec(family.name)?.[1].toLowerCase() ?? '';
  const named = traitsAmong(
    family.words
      .filter(word => word !== barred)
      .map(word => FORM_OF_DEVICE.get(word) ?? word)
      .concat(DOSE_PACK.test(family.name) ? 'dosepak' : [])
      .concat(BY_THE_TEASPOON.test(family.name) ? 'oral' : []),
  );
  const generic = traitsOfShared(genericNameOf(family));
  const described = traitsOfShared(commonest(family.products, 'description'));
  const { forms } =
    [named, generic].find(traits => traits.forms.length > 0) ?? described;
  return {
    forms,
    otherForms: generic.forms.concat(described.forms),
    routes: named.routes,
    otherRoutes: generic.routes,
    barredRoutes: traitsOfShared(barred).routes,
    isLiquid: family.products[0].unit === 'ML',
    releases: named.releases.concat(generic.releases, described.releases),
    releaseMarks: named.releaseMarks,
    salts: named.salts.concat(generic.salts),
  };
};

export const traitsOfFamily = family => (family.traits ??= readTraits(family));
