// Finds every family of the drug that was asked for, and how well each fits.
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import { DETAILS, matchDetails } from './matchDetails.js';
import { matchDrug } from './matchDrug.js';
import {
  compareStrength,
  hasEveryStrengthTyped,
  sizesTyped,
  startsWithTypedStrength,
} from './matchStrength.js';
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

const SHORTEST_CUT_WORD = 5;

// A catalog may cut the word short: DEXTROAMP.
const isNamedAfter = ({ isTyped, terms }, [firstWord = ''], brand) =>
  isTyped(firstWord) ||
  (firstWord.length >= SHORTEST_CUT_WORD &&
    terms.some(({ word }) => word.startsWith(firstWord))) ||
  Boolean(brand?.ingredients.some(words => words.includes(firstWord)));

const matchFamily = (asked, family) => {
  const drug = matchDrug(asked, family);
  if (!drug) {
    return null;
  }
  const { products, brand, ignored } = drug;
  const details = matchDetails(asked, family, brand);
  return {
    family,
    products,
    brand,
    ignored,
    details,
    differences: DETAILS.filter(detail => details[detail] === DIFFERENT),
    sizes: sizesTyped(asked.query, family),
    isCombination: drug.hasMore && !hasEveryStrengthTyped(asked.query, family),
    isNamedAfterDrug: isNamedAfter(asked, family.words, brand),
  };
};

// "MENSTRUAL RELIEF CAPLET" says too little to be an answer to "acetaminophen 300".
const saysEnough = (query, { isNamedAfterDrug, details, family }) =>
  isNamedAfterDrug ||
  details.strength !== UNSTATED ||
  startsWithTypedStrength(query, family);

const matchAll = (asked, families) =>
  families.map(family => matchFamily(asked, family)).filter(Boolean);

const isTheDrugAsTyped = ({ isCombination, differences }) =>
  !isCombination && differences.length === 0;

const isOnlyAnotherStrength = ({ isCombination, differences }) =>
  !isCombination && differences.join() === 'strength';

/** Other strengths matter only where the typed one isn't stocked, and they are most of the work. */
export const matchFamilies = (index, asked) => {
  const { query, terms } = asked;
  const candidates = terms.length > 0 ? candidatesFor(index, terms) : [];
  const [others, likely] = partition(
    candidates,
    family => compareStrength(query, family) === DIFFERENT,
  );
  const likelyMatches = matchAll(asked, likely);
  const sureMatches = likelyMatches.filter(match => saysEnough(query, match));
  if (sureMatches.some(isTheDrugAsTyped)) {
    return sureMatches;
  }
  // Where no name of the drug gives a strength, as with some contraceptives, those will have to do.
  const matches = likelyMatches.concat(matchAll(asked, others));
  const givesStrengths = matches.some(isOnlyAnotherStrength);
  return matches.filter(
    match =>
      saysEnough(query, match) || (!givesStrengths && isTheDrugAsTyped(match)),
  );
};
