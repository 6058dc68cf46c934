// The order of the names that a search finds. The first rule that tells two matches apart decides,
// and the lower answer comes first: false before true.
import { isConcentration } from './amounts.js';
import {
  ingredientsOf,
  nameWordsOf,
  strengthsOf,
  traitsOfFamily,
} from './family.js';
import { isGivenPer, startsWithTypedStrength } from './matchStrength.js';
import { hasSize } from './packages.js';
import { FORMS } from './tables/forms.js';
import { UNSTATED } from './verdicts.js';
import { releaseOf } from './words.js';

// A name that gives no form comes last.
const FORM_ORDER = [...Object.keys(FORMS), undefined];

const hasOther = (kind, family, traits) =>
  traitsOfFamily(family)[kind].some(each => !traits[kind].includes(each));

const isMadeUpLike = ({ traits }, family) =>
  traitsOfFamily(family).forms.length > 0 &&
  !['forms', 'routes', 'releases'].some(kind => hasOther(kind, family, traits));

// Is it what was asked for?
const FIT = Object.values({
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
});

// Among names that all are, which is likeliest?
const LIKELIHOOD = Object.values({
  boughtByTheStore: ({ products }, { timesBought }) =>
    !products.some(product => timesBought.has(product.id)),
  namedAfterTheDrug: match => !match.isNamedAfterDrug,
  hasTheTypedReleaseMark: ({ family }, { query }) =>
    !query.traits.releaseMarks.every(mark => family.words.includes(mark)),
  aDoseIsNoConcentration: ({ family }, { query }) =>
    !query.strengths.every(isConcentration) &&
    strengthsOf(family).some(isConcentration),
  noReleaseThatWasNotTyped: ({ family }, { query }) =>
    family.words
      .map(releaseOf)
      .some(release => release && !query.traits.releases.includes(release)),
  strengthsInTheTypedOrder: ({ family }, { query }) =>
    !startsWithTypedStrength(query, family),
  namesTheTypedVolume: ({ family }, { query }) =>
    !query.volumes.some(volume => isGivenPer(volume, family)),
  hasTheOtherNumbersInItsName: match => match.sizes.length,
  comesInTheTypedSize: ({ products, sizes }) =>
    !sizes.some(size => products.some(product => hasSize(product, size))),
  surestSalt: match => match.details.salt,
  fewestIngredients: ({ family }) => ingredientsOf(family).length,
  fewestOtherWords: ({ family }, { isTyped }) =>
    nameWordsOf(family).filter(word => !isTyped(word)).length,
});

// The rest reads like a shelf: each form together, from weak to strong.
const SHELF = Object.values({
  drug: ({ family }) => family.words[0] ?? '',
  form: ({ family }) => FORM_ORDER.indexOf(traitsOfFamily(family).forms[0]),
  strength: ({ family }) => strengthsOf(family)[0]?.value ?? 0,
  mostPackages: ({ products }) => -products.length,
  name: ({ family }) => family.name,
});

const tiesBy = (rule, matches, asked) => {
  const answers = matches.map(match => rule(match, asked));
  const distinct = [...new Set(answers)].sort((a, b) => (a < b ? -1 : 1));
  if (distinct.length === 1) {
    return [matches];
  }
  const ties = new Map(distinct.map(answer => [answer, []]));
  answers.forEach((answer, at) => ties.get(answer).push(matches[at]));
  return ties.values();
};

/** A rule is asked only about the matches that are tied so far, and still in the running. */
const bestBy = (rules, matches, asked, count) => {
  const best = [];
  const place = (tied, ruleNo) => {
    if (tied.length < 2 || ruleNo === rules.length) {
      best.push(...tied.slice(0, count - best.length));
      return;
    }
    for (const tie of tiesBy(rules[ruleNo], tied, asked)) {
      if (best.length < count) {
        place(tie, ruleNo + 1);
      }
    }
  };
  place(matches, 0);
  return best;
};

/** One of the matches that fit best. */
export const bestFit = (matches, asked) => bestBy(FIT, matches, asked, 1)[0];

/** The best `count` matches, in order. */
export const ranked = (matches, asked, count) =>
  bestBy([...FIT, ...LIKELIHOOD, ...SHELF], matches, asked, count);
