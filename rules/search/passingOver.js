// May a family be listed although it lacks some of the typed words?
import { isMadeLike } from './brands.js';
import { ingredientsOf } from './family.js';
import { compareStrength } from './matchStrength.js';
import { UNSTATED } from './verdicts.js';

const isTheBrand = ({ brands }, family) =>
  brands.some(
    brand =>
      (brand.words[0] === family.words[0] &&
        brand.words.every(word => family.words.includes(word))) ||
      isMadeLike(brand, family),
  );

/** Humulin L is not Humulin N. */
const isBrandsLetter = ({ query, terms: [first] }, { typed }) =>
  typed.length === 1 && query.text.startsWith(`${first.typed} ${typed}`);

/** "insulin icodec" is not just any insulin. */
const hasWholeIngredients = ({ terms, isTyped }, family) => {
  const typed = ingredientsOf(family).filter(words => words.some(isTyped));
  return (
    terms.some(term => term.namesDrug) &&
    typed.length > 0 &&
    typed.every(words => words.every(isTyped))
  );
};

const hasTheStrength = ({ query }, family) =>
  query.strengths.length > 0 && compareStrength(query, family) < UNSTATED;

/** "benzyl alcohol" is not alcohol, and "methyl aminolevulinate" is not methylphenidate. */
const isNamedFirst = ({ terms }, family) => {
  const lead = terms.find(term => term.namesDrug || !term.isHarmless);
  const ingredients = ingredientsOf(family);
  // Several ingredients bear each other out, so their starts will do.
  return ingredients
    .flat()
    .some(word =>
      ingredients.length > 1 ? lead.words.has(word) : word === lead.word,
    );
};

/** The other words must settle the drug, and more surely where a `lacking` one might change it. */
export const mayPassOver = (asked, { family, lacking, hasMore }) =>
  (isTheBrand(asked, family) &&
    !lacking.some(term => isBrandsLetter(asked, term))) ||
  (hasWholeIngredients(asked, family) &&
    (lacking.every(term => term.isHarmless) ||
      hasTheStrength(asked, family) ||
      (!hasMore && isNamedFirst(asked, family))));
