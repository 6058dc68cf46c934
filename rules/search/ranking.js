// The order of the names that a search finds. The first rule that tells two matches apart decides,
// and the lower answer comes first: false before true.
import { isConcentration, numeralsOf } from './amounts.js';
import { dosingHoursOf } from './dosing.js';
import {
  ingredientsOf,
  nameWordsOf,
  strengthsOf,
  traitsOfFamily,
} from './family.js';
import { compareRoute, hasUsualRoute } from './matchDetails.js';
import {
  isGivenPer,
  lacksTypedMix,
  startsWithTypedStrength,
} from './matchStrength.js';
import { hasSize } from './packages.js';
import {
  FORM_VARIETIES,
  FORMS,
  HOURS_OF_MARK,
  NARROW_FORMS,
} from './tables/forms.js';
import { isInNameOf } from './terms.js';
import { SAME, UNSTATED } from './verdicts.js';
import { byWord, isMineral, listed, releaseOf } from './words.js';

// A name that gives no form comes last.
const FORM_ORDER = [...Object.keys(FORMS), undefined];

const VARIETY_OF = byWord(FORM_VARIETIES);
const NARROW = listed(NARROW_FORMS);

/** Each of the name's numbers answers for one that was typed. */
const countLacking = (numerals, family) => {
  const left = numeralsOf(family.name);
  return numerals.filter(
    numeral =>
      !left.includes(numeral) || !left.splice(left.indexOf(numeral), 1),
  ).length;
};

const varietyIn = words =>
  VARIETY_OF.get(words.find(word => VARIETY_OF.has(word)));

const hoursBetweenDoses = family =>
  dosingHoursOf(family.name.toLowerCase()) ??
  HOURS_OF_MARK[traitsOfFamily(family).releaseMarks[0]];

const hasOther = (kind, family, traits) =>
  traitsOfFamily(family)[kind].some(each => !traits[kind].includes(each));

const isMadeUpLike = ({ traits, ingredients, constantReleases }, family) =>
  constantReleases.every(release =>
    traitsOfFamily(family).releases.includes(release),
  ) &&
  ingredientsOf(family).length === ingredients.length &&
  traitsOfFamily(family).forms.length > 0 &&
  !['forms', 'routes', 'releases'].some(kind => hasOther(kind, family, traits));

// Is it what was asked for?
const FIT = Object.values({
  theDrugAlone: match => match.isCombination,
  contradictsLeast: match => match.differences.length,
  hasTheTypedMix: ({ family }, { query }) => lacksTypedMix(query, family),
  theBrandBeforeItsGenerics: match => Boolean(match.brand),
  ignoresFewestWords: match => match.ignored.length,
  statesTheStrength: match => match.details.strength >= UNSTATED,
  surestRoute: match => match.details.route,
  surestForm: match => match.details.form,
  surestStrength: match => match.details.strength,
  givenLikeTheBrand: ({ family, brand }) =>
    Boolean(brand) &&
    compareRoute(brand.traits, traitsOfFamily(family)) !== SAME,
  madeUpLikeTheBrand: ({ family, brand }) =>
    Boolean(brand) && !isMadeUpLike(brand, family),
});

// Among names that all are, which is likeliest?
const LIKELIHOOD = Object.values({
  boughtByTheStore: ({ products }, { timesBought }) =>
    !products.some(product => timesBought.has(product.id)),
  theVeryName: ({ family }, { query }) =>
    family.name.toLowerCase() !== query.text,
  namedAfterTheDrug: match => !match.isNamedAfterDrug,
  hasTheTypedReleaseMark: ({ family }, { query }) =>
    !query.traits.releaseMarks.every(mark => family.words.includes(mark)),
  dosedAsOftenAsTyped: ({ family }, { query: { dosingHours } }) =>
    Boolean(dosingHours) && hoursBetweenDoses(family) !== dosingHours,
  hasTheNarrowerForm: ({ family }, { query }) =>
    query.traits.forms.some(
      form =>
        NARROW.includes(form) && !traitsOfFamily(family).forms.includes(form),
    ),
  aDoseIsNoConcentration: ({ family }, { query }) =>
    !query.strengths.every(isConcentration) &&
    strengthsOf(family).some(isConcentration),
  noReleaseThatWasNotTyped: ({ family }, { query }) =>
    family.words
      .map(releaseOf)
      .some(
        release =>
          release &&
          release !== 'immediate' &&
          !query.traits.releases.includes(release),
      ),
  strengthsInTheTypedOrder: ({ family }, { query }) =>
    !startsWithTypedStrength(query, family),
  namesTheTypedVolume: ({ family }, { query }) =>
    !query.volumes.some(volume => isGivenPer(volume, family)),
  hasTheOtherNumbersInItsName: match => match.sizes.length,
  comesInTheTypedSize: ({ products, sizes }) =>
    !sizes.some(size => products.some(product => hasSize(product, size))),
  hasTheTypedNumbers: ({ family }, { query }) =>
    query.numerals.length && countLacking(query.numerals, family),
  hasTheTypedNames: ({ family }, { terms }) =>
    terms.filter(term => !isInNameOf(family, term)).length,
  surestSalt: match => match.details.salt,
  fewestIngredients: ({ family }) => ingredientsOf(family).length,
  fewestOtherWords: ({ family }, { isTyped }) =>
    nameWordsOf(family).filter(word => !isTyped(word)).length,
  ofTheTypedVariety: ({ family }, { query }) =>
    query.traits.forms.length > 0 &&
    varietyIn(family.words) !== varietyIn(query.words),
});

// The rest reads like a shelf: each form together, from weak to strong.
const SHELF = Object.values({
  drug: ({ family }) => family.words[0] ?? '',
  form: ({ family }) => FORM_ORDER.indexOf(traitsOfFamily(family).forms[0]),
  unusualRoute: ({ family }) => !hasUsualRoute(traitsOfFamily(family)),
  strength: ({ family }) => strengthsOf(family)[0]?.value ?? 0,
  addedMineral: ({ family }) => family.words.some(isMineral),
  mostPackages: ({ products }) => -products.length,
  name: ({ family }) => family.name,
});

const tiesBy = (rule, matches, asked) => {
  const answers = matches.map(match => rule(match, asked));
  if (answers.every(answer => answer === answers[0])) {
    return [matches];
  }
  const distinct = [...new Set(answers)].sort((a, b) => (a < b ? -1 : 1));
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
