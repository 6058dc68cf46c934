// The order of the names that a search finds. The first rule that tells two matches apart decides,
// and the lower answer comes first: false before true.
import {
  ingredientsOf,
  nameWordsOf,
  strengthsOf,
  traitsOfFamily,
} from './family.js';
import { startsWithTypedStrength } from './matchStrength.js';
import { hasSize } from './packages.js';
import { UNSTATED } from './verdicts.js';

const hasOther = (kind, family, traits) =>
  traitsOfFamily(family)[kind].some(each => !traits[kind].includes(each));

const isMadeUpLike = ({ traits }, family) =>
  traitsOfFamily(family).forms.length > 0 &&
  !['forms', 'routes', 'releases'].some(kind => hasOther(kind, family, traits));

const RULES = Object.values({
  // Is it what was asked for?
  theDrugAlone: match => match.isCombination,
  contradictsLeast: match => match.differences.length,
  ignoresFewestWords: match => match.ignored.length,
  theBrandBeforeItsGenerics: match => Boolean(match.brand),
  statesTheStrength: match => match.details.strength >= UNSTATED,
  surestRoute: match => match.details.route,
  surestForm: match => match.details.form,
  surestStrength: match => match.details.strength,
  madeUpLikeTheBrand: ({ family, brand }) =>
    Boolean(brand) && !isMadeUpLike(brand, family),

  // Among names that all are, which is likeliest?
  boughtByTheStore: ({ products }, { timesBought }) =>
    !products.some(product => timesBought.has(product.id)),
  namedAfterTheDrug: match => !match.isNamedAfterDrug,
  hasTheTypedReleaseMark: ({ family }, { query }) =>
    !query.traits.releaseMarks.every(mark => family.words.includes(mark)),
  aBareNumberIsNoPercentage: ({ family }, { query }) =>
    query.strengths[0]?.unit === null && strengthsOf(family)[0]?.unit === '%',
  noReleaseThatWasNotTyped: ({ family }, { query }) =>
    hasOther('releases', family, query.traits),
  strengthsInTheTypedOrder: ({ family }, { query }) =>
    !startsWithTypedStrength(query, family),
  hasTheOtherNumbersInItsName: match => match.sizes.length,
  comesInTheTypedSize: ({ products, sizes }) =>
    !sizes.some(size => products.some(product => hasSize(product, size))),
  surestSalt: match => match.details.salt,
  fewestIngredients: ({ family }) => ingredientsOf(family).length,
  fewestOtherWords: ({ family }, { isTyped }) =>
    nameWordsOf(family).filter(word => !isTyped(word)).length,

  // The rest reads like a shelf: each form together, from weak to strong.
  drug: ({ family }) => family.words[0] ?? '',
  tabletsFirst: ({ family }) => traitsOfFamily(family).forms[0] !== 'tablet',
  form: ({ family }) => traitsOfFamily(family).forms[0] ?? '',
  strength: ({ family }) => strengthsOf(family)[0]?.value ?? 0,
  name: ({ family }) => family.name,
});

const tiesBy = (rule, matches, asked) => {
  const ties = new Map();
  for (const match of matches) {
    const answer = rule(match, asked);
    const tie = ties.get(answer);
    if (tie) {
      tie.push(match);
    } else {
      ties.set(answer, [match]);
    }
  }
  return [...ties.keys()]
    .sort((a, b) => (a < b ? -1 : 1))
    .map(answer => ties.get(answer));
};

/** The best `count` matches. A rule is asked only about those that are tied so far, and still in the running. */
export const ranked = (matches, asked, count, ruleNo = 0) => {
  if (matches.length < 2 || count === 0) {
    return matches.slice(0, count);
  }
  return tiesBy(RULES[ruleNo], matches, asked).reduce(
    (best, tie) =>
      best.concat(ranked(tie, asked, count - best.length, ruleNo + 1)),
    [],
  );
};
