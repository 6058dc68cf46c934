// Is this family the drug that the terms name?
import { isMadeLike } from './brands.js';
import { genericNameOf, ingredientsOf, nameWordsOf } from './family.js';

const isOnPackage = (product, { texts }) =>
  texts.has(product.brandName) ||
  texts.has(product.genericName) ||
  texts.has(product.manufacturer);

const isOnEveryPackage = (family, { texts }) =>
  texts.has(family.name) || texts.has(genericNameOf(family));

/** A word is passed over only once the drug is settled: "insulin icodec" is not just any insulin. */
const isSettled = ({ terms, brands, isTyped }, family) => {
  const typed = ingredientsOf(family).filter(words => words.some(isTyped));
  return (
    brands.some(
      brand => brand.words[0] === family.words[0] || isMadeLike(brand, family),
    ) ||
    (terms.some(term => term.namesDrug) &&
      typed.length > 0 &&
      typed.every(words => words.every(isTyped)))
  );
};

/** Whether it was asked for by some of its ingredients, and has others. */
const hasOtherIngredients = ({ terms, isTyped }, family) => {
  const ingredients = ingredientsOf(family);
  const isAskedFor = words => words.some(isTyped);
  return (
    !ingredients.every(isAskedFor) &&
    ingredients.some(isAskedFor) &&
    !terms.some(term => term.addsIngredient) &&
    !nameWordsOf(family).every(isTyped)
  );
};

/**
 * Null for another drug. Otherwise:
 *   products  the packages that fit, which a typed maker or brand narrows
 *   brand     the typed brand, if this is only its generic
 *   ignored   the typed words that it lacks
 *   hasMore   whether it has an ingredient that no word asked for
 */
export const matchDrug = (asked, family) => {
  const likeBrand = asked.brands.find(brand => isMadeLike(brand, family));
  const ignored = [];
  let { products } = family;
  let brand = null;

  for (const term of asked.terms) {
    const having = isOnEveryPackage(family, term)
      ? products
      : products.filter(product => isOnPackage(product, term));
    if (having.length > 0) {
      products = having;
    } else if (likeBrand?.words.includes(term.word)) {
      brand = likeBrand;
    } else if (term.namesDrug) {
      return null;
    } else {
      ignored.push(term.typed);
    }
  }

  if (ignored.length > 0 && !isSettled(asked, family)) {
    return null;
  }
  return {
    products,
    brand,
    ignored,
    hasMore: !likeBrand && hasOtherIngredients(asked, family),
  };
};
