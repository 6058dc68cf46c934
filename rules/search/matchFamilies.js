// Finds every family of the drug that was asked for, and how well each fits.
import minBy from 'lodash/minBy.js';
import { matchDetails } from './matchDetails.js';
import { matchDrug } from './matchDrug.js';
import { hasEveryStrengthTyped, sizesTyped } from './matchStrength.js';
import { familiesOf } from './nameIndex.js';
import { DIFFERENT, UNSTATED } from './verdicts.js';

// A generic has every word of the brand's ingredients, so the rarest will do to find it.
const genericsOf = (index, brand) =>
  minBy(
    brand.ingredients
      .flat()
      .map(word => index.phrasesWith(['name', 'genericName'], [word])),
    'length',
  ) ?? [];

const candidatesFor = (index, terms) => {
  const lead =
    terms.find(term => term.namesDrug && !term.addsIngredient) ?? terms[0];
  return familiesOf(
    lead.phrases.concat(...lead.brands.map(brand => genericsOf(index, brand))),
  );
};

const matchFamily = (asked, family) => {
  const drug = matchDrug(asked, family);
  if (!drug) {
    return null;
  }
  const { products, brand, ignored } = drug;
  const details = matchDetails(asked.query, family, brand);
  const firstWord = family.words[0];
  return {
    family,
    products,
    brand,
    ignored,
    details,
    differences: Object.keys(details).filter(
      detail => details[detail] === DIFFERENT,
    ),
    sizes: sizesTyped(asked.query, family),
    isCombination: drug.hasMore && !hasEveryStrengthTyped(asked.query, family),
    isNamedAfterDrug:
      asked.isTyped(firstWord) ||
      Boolean(brand?.ingredients.some(words => words.includes(firstWord))),
  };
};

// "MENSTRUAL RELIEF CAPLET" says too little to be an answer to "acetaminophen 300".
const saysEnough = match =>
  match.isNamedAfterDrug || match.details.strength !== UNSTATED;

export const matchFamilies = (index, asked) =>
  (asked.terms.length > 0 ? candidatesFor(index, asked.terms) : [])
    .map(family => matchFamily(asked, family))
    .filter(match => match && saysEnough(match));
