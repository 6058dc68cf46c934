// A family is the packages that share a name. Most are never searched for, so what a family is
// made of is read on first use, and kept until its packages change.
import memoize from 'lodash/memoize.js';
import { amountsOf } from './amounts.js';
import { MARKED_STRENGTHS } from './tables/phrases.js';
import {
  ingredientWordsOf,
  isNameWord,
  plainText,
  traitsOf,
  wordsOf,
} from './words.js';

// Four letters after a hyphen are a biologic's suffix, as in "adalimumab-adbm".
const BETWEEN_INGREDIENTS = /[,;/&+]|\b(?:and|with)\b|-(?![a-z]{4}\b)/i;

export const createFamily = (name, words) => ({
  name,
  words,
  products: [],
  known: null,
});

export const addPackage = (family, product) => {
  family.products.push(product);
  family.known = null;
};

export const removePackage = (family, product) => {
  family.products = family.products.filter(other => other !== product);
  family.known = null;
};

const remembered = (key, read) => family => {
  family.known ??= {};
  family.known[key] ??= read(family);
  return family.known[key];
};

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

// Thousands of families share their generic name or description.
const wordsOfShared = memoize(wordsOf);
const traitsOfDescription = memoize(text => traitsOf(wordsOf(text)));
const ingredientsIn = parts =>
  parts.map(ingredientWordsOf).filter(words => words.length > 0);
const ingredientsOfGeneric = memoize(text =>
  ingredientsIn(text.split(BETWEEN_INGREDIENTS)),
);

export const genericNameOf = remembered('genericName', family =>
  commonest(family.products, 'genericName'),
);

/** The words of each ingredient. Without a generic name, the start of the name has to do. */
export const ingredientsOf = remembered('ingredients', family =>
  genericNameOf(family)
    ? ingredientsOfGeneric(genericNameOf(family))
    : ingredientsIn(family.name.replace(/ \d.*/, '').split(/[-/]/)),
);

/** The words that hold for every package. */
export const drugWordsOf = remembered('drugWords', family =>
  family.words.concat(wordsOfShared(genericNameOf(family))),
);

export const nameWordsOf = remembered('nameWords', family =>
  family.words.filter(isNameWord),
);

export const strengthsOf = remembered('strengths', family => {
  const name = plainText(family.name);
  const marked = MARKED_STRENGTHS.find(
    ({ drug, mark }) =>
      family.words.includes(drug) && name.split(/[ -]/).includes(mark),
  );
  return amountsOf(marked?.strength ?? name);
});

/** A name is often cut short before its form or release, which the description then supplies. */
export const traitsOfFamily = remembered('traits', family => {
  const named = traitsOf(drugWordsOf(family));
  const described = traitsOfDescription(
    commonest(family.products, 'description'),
  );
  return {
    ...named,
    forms: named.forms.length > 0 ? named.forms : described.forms,
    isLiquid: family.products[0].unit === 'ML',
    containers: described.forms,
    releases: named.releases.concat(described.releases),
  };
});
