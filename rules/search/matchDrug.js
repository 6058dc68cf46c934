// Is this family the drug that the terms name?
import { isMadeLike } from './brands.js';
import {
  drugWordsOf,
  genericNameOf,
  ingredientsOf,
  nameWordsOf,
  strengthsOf,
  traitsOfFamily,
} from './family.js';
import { mayPassOver } from './passingOver.js';
import { PARTS_OF_OTHER_DRUGS } from './tables/ingredients.js';
import { isInNameOf } from './terms.js';
import { isMineral, isQualifier, isSalt, wordsOf } from './words.js';

const HOST_OF = new Map(Object.entries(PARTS_OF_OTHER_DRUGS));

const isOnPackage = (product, { texts }) =>
  texts.has(product.brandName) ||
  texts.has(product.genericName) ||
  texts.has(product.manufacturer);

const isOnEveryPackage = (family, term) =>
  isInNameOf(family, term) || term.texts.has(genericNameOf(family));

const hasCodedForm = (family, { codedForms }) =>
  codedForms.some(
    form =>
      family.words.includes(form) ||
      traitsOfFamily(family).forms.includes(form) ||
      traitsOfFamily(family).releases.includes(form),
  );

// "Procrit (epoetin alfa)" is Procrit, whatever the catalog calls its ingredient.
const explainsBrand = ({ brands }, family, term) =>
  term.isAside && brands.some(({ words }) => words[0] === family.words[0]);

/** As the protamine of "insulin lispro protamine" is. */
const isPartOfOtherDrug = ({ terms }, family) =>
  HOST_OF.has(terms[0].word) &&
  drugWordsOf(family).includes(HOST_OF.get(terms[0].word)) &&
  !terms.slice(1).some(term => term.namesDrug);

/** As a store's "Foster and Thrive" nasal spray does Thrive, the nicotine gum. */
const onlyMentionsBrand = ({ terms: [{ isTradeName, brands }] }, family) => {
  const isBegunByBrand = words =>
    brands.some(brand => brand.words.every((word, at) => words[at] === word));
  return (
    isTradeName &&
    ![
      family.name,
      genericNameOf(family),
      family.products[0].brandName ?? '',
    ].some(text => isBegunByBrand(wordsOf(text)))
  );
};

/** Magnesium oxide with tocopherol acetate has no magnesium acetate in it. */
const splitsTheSalt = ({ terms: [mineral, salt] }, family) =>
  Boolean(salt) &&
  isMineral(mineral.word) &&
  isSalt(salt.word) &&
  !salt.isJoined &&
  !ingredientsOf(family).some(
    words =>
      words.includes(mineral.word) && words.some(word => salt.words.has(word)),
  );

// A strength too many gives away an ingredient that the name leaves out.
const isCalledJustThat = (isTyped, family) =>
  nameWordsOf(family).every(isTyped) &&
  strengthsOf(family).length <= nameWordsOf(family).length;

/** Whether it was asked for by some of its ingredients, and has others. */
const hasOtherIngredients = ({ terms, isTyped }, family) => {
  const ingredients = ingredientsOf(family).filter(
    words => !words.every(isQualifier),
  );
  // Whoever typed potassium phosphate did not ask for sodium phosphate.
  const isAskedFor = words =>
    words.some(
      word =>
        isTyped(word) &&
        !isQualifier(word) &&
        (isMineral(word) || !isSalt(word)),
    );
  return (
    ingredients.length > 1 &&
    ingredients.some(words => !isAskedFor(words)) &&
    ingredients.some(words => words.some(isTyped)) &&
    !terms.some(term => term.addsIngredient) &&
    !isCalledJustThat(isTyped, family)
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
  if (
    isPartOfOtherDrug(asked, family) ||
    (!likeBrand && onlyMentionsBrand(asked, family))
  ) {
    return null;
  }

  const lacking = [];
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
    } else if (term.namesDrug && !explainsBrand(asked, family, term)) {
      return null;
    } else if (!hasCodedForm(family, term)) {
      lacking.push(term);
    }
  }

  const hasMore = !likeBrand && hasOtherIngredients(asked, family);
  if (
    (hasMore && splitsTheSalt(asked, family)) ||
    (lacking.length > 0 && !mayPassOver(asked, { family, lacking, hasMore }))
  ) {
    return null;
  }
  return { products, brand, ignored: lacking.map(term => term.typed), hasMore };
};
