// A search by name, from the typed text to ranked names:
//
//   query.js         takes the text apart, by the word tables
//   terms.js         finds what its names stand for in this catalog
//   matchFamilies.js keeps the names that are that drug, and compares their details
//   ranking.js       puts them in order
//   packages.js      then orders each name's packages, for one store
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';
import { matchFamilies } from './matchFamilies.js';
import { hasSize } from './packages.js';
import { readQuery } from './query.js';
import { bestFit, ranked } from './ranking.js';
import { readTerms } from './terms.js';
import { DIFFERENT, UNSTATED } from './verdicts.js';
import { isAlwaysNamed } from './words.js';

const MAX_CLOSEST = 10;

const fits = match => match.differences.length === 0;

const lacksStrength = match => match.details.strength === UNSTATED;

// Aplenzin is bupropion, even where only another salt of that is stocked.
const differsOnlyFromBrand = ({ brand, differences }) =>
  differences.length === 1 && !brand.traits.salts.some(isAlwaysNamed);

/**
 * What fits as well as the best does. Combinations don't stand in for the drug itself, unless one
 * is named after it: "piperacillin" may be half of a name, but "vitamin d3" is not Fosamax Plus D.
 */
const answersAmong = (matches, best, { query }) => {
  const lacksBrandsSalt =
    query.traits.salts.length === 0 &&
    matches.every(match => match.details.salt === DIFFERENT);
  const willDo = lacksBrandsSalt ? differsOnlyFromBrand : fits;
  const answers = matches.filter(
    match =>
      willDo(match) &&
      match.ignored.length <= best.ignored.length &&
      (!lacksStrength(match) || lacksStrength(best)),
  );
  const hasTheDrug =
    !best.isCombination || answers.some(match => match.isNamedAfterDrug);
  return willDo(best) && hasTheDrug ? answers : [];
};

const closestAmong = (matches, best, asked) => {
  const madeOtherwise = matches.filter(
    match => match.isCombination === best.isCombination,
  );
  const combinations = matches.filter(
    match => fits(match) && !lacksStrength(match),
  );
  return union(
    ranked(madeOtherwise, asked, MAX_CLOSEST),
    ranked(combinations, asked, MAX_CLOSEST),
  );
};

// The salt is worth naming only where the row has another.
const describeBrand = ({ brand, differences }) => ({
  name: brand.words.join(' '),
  genericName: differences.includes('salt')
    ? brand.genericName
    : uniq(brand.ingredients.map(words => words.join(' '))).join(' and '),
});

const toGroup = match => ({
  // A copy, since a server may index more packages while it reads these ones' prices.
  products: [...match.products],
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
    drugNames: sources.drugNames,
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
  const answers = answersAmong(matches, best, asked);
  const closest = answers.length > 0 ? [] : closestAmong(matches, best, asked);
  const groups = ranked(answers, asked, count);
  return {
    groups: groups.map(toGroup),
    closest: closest.map(toGroup),
    corrections: terms
      .filter(term => term.isCorrected)
      .map(({ typed, word }) => ({ typed, meant: word })),
    ignored: uniq([
      ...[...groups, ...closest].flatMap(match => match.ignored),
      ...sizesLacking(answers).map(String),
    ]),
  };
};
