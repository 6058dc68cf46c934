// Is this family the drug that the terms name?
import { isMadeLike } from './brands.js';
import { drugWordsOf, ingredientsOf, nameWordsOf } from './family.js';

const isAmong = (words, term) => words.some(word => term.words.has(word));

// "iron" is not the start of Ironshore, nor is the D of Claritin-D a maker's initial.
const isMaker = (words, term) =>
  !term.addsIngredient &&
  (term.namesDrug ? words.includes(term.word) : isAmong(words, term));

const isOnPackage = (index, product, term) =>
  isAmong(index.wordsIn(product.brandName), term) ||
  isAmong(index.wordsIn(product.genericName), term) ||
  isMaker(index.wordsIn(product.manufacturer), term);

/** A word is passed over only once the drug is settled: "insulin icodec" is not just any insulin. */
const isSettled = ({ brands, isTyped }, family) => {
  const typed = ingredientsOf(family).filter(words => words.some(isTyped));
  return (
    brands.some(
      brand => brand.words[0] === family.words[0] || isMadeLike(brand, family),
    ) ||
    (typed.length > 0 && typed.every(words => words.every(isTyped)))
  );
};

/** Whether it was asked for by some of its ingredients, and has others. */
const hasOtherIngredients = ({ terms, isTyped }, family) => {
  const typed = ingredientsOf(family).map(words => words.some(isTyped));
  return (
    typed.includes(true) &&
    typed.includes(false) &&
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
export const matchDrug = (index, asked, family) => {
  const likeBrand = asked.brands.find(brand => isMadeLike(brand, family));
  const ignored = [];
  let { products } = family;
  let brand = null;

  for (const term of asked.terms.filter(
    each => !isAmong(drugWordsOf(family), each),
  )) {
    const having = products.filter(product =>
      isOnPackage(index, product, term),
    );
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
