// A search by name, from the typed text to ranked names:
//
//   query.js         takes the text apart, by the word tables
//   terms.js         finds what its names stand for in this catalog
//   matchFamilies.js keeps the names that are that drug, and compares their details
//   ranking.js       puts them in order
//   packages.js      then orders each name's packages, for one store
import uniq from 'lodash/uniq.js';
import { matchFamilies } from './matchFamilies.js';
import { hasSize } from './packages.js';
import { readQuery } from './query.js';
import { bestFit, ranked } from './ranking.js';
import { readTerms } from './terms.js';
import { UNSTATED } from './verdicts.js';

const MAX_CLOSEST = 10;

const fits = match => match.differences.length === 0;

const lacksStrength = match => match.details.strength === UNSTATED;

/** What fits as well as the best does. If the drug itself doesn't fit, its combinations don't stand in. */
const answersAmong = (matches, best) =>
  matches.filter(
    match =>
      fits(best) &&
      fits(match) &&
      match.ignored.length <= best.ignored.length &&
      (!lacksStrength(match) || lacksStrength(best)),
  );

const closestAmong = (matches, best, asked) => {
  const madeOtherwise = matches.filter(
    match => match.isCombination === best.isCombination,
  );
  const combinations = matches.filter(
    match => fits(match) && !lacksStrength(match),
  );
  return [
    ...ranked(madeOtherwise, asked, MAX_CLOSEST),
    ...ranked(combinations, asked, MAX_CLOSEST),
  ];
};

// The salt is worth naming only where the row has another.
const describeBrand = ({ brand, differences }) => ({
  name: brand.words.join(' '),
  genericName: differences.includes('salt')
    ? brand.genericName
    : uniq(brand.ingredients.map(words => words.join(' '))).join(' and '),
});

const toGroup = match => ({
  products: match.products,
  sizes: match.sizes,
  why: {
    brand: match.brand && describeBrand(match),
    differences: match.differences,
    isCombination: match.isCombination,
    unstated: ['strength', 'form', 'route'].filter(
      detail => match.details[detail] === UNSTATED,
    ),
  },
});

const sizesLacking = matches =>
  (matches[0]?.sizes ?? []).filter(
    size =>
      !matches.some(({ products }) =>
        products.some(product => hasSize(product, size)),
      ),
  );

/** Answers with the parts of a Found (see catalogIndex.js) that are not empty. */
export const findNames = (sources, text, { timesBought, count }) => {
  const query = readQuery(text);
  const terms = readTerms(sources, query);
  const typedWords = new Set(terms.flatMap(term => [...term.words]));
  const asked = {
    query,
    terms,
    timesBought,
    brands: terms.flatMap(term => term.brands),
    isTyped: word => typedWords.has(word),
  };
  const matches = matchFamilies(sources.index, asked);
  if (matches.length === 0) {
    return {
      suggestions: terms.flatMap(({ typed, suggestions }) =>
        suggestions.map(meant => ({ typed, meant })),
      ),
    };
  }

  const best = bestFit(matches, asked);
  const answers = answersAmong(matches, best);
  const closest = answers.length > 0 ? [] : closestAmong(matches, best, asked);
  return {
    groups: ranked(answers, asked, count).map(toGroup),
    closest: closest.map(toGroup),
    corrections: terms
      .filter(term => term.isCorrected)
      .map(({ typed, word }) => ({ typed, meant: word })),
    ignored: uniq([
      ...[...answers, ...closest].flatMap(match => match.ignored),
      ...sizesLacking(answers).map(String),
    ]),
  };
};
