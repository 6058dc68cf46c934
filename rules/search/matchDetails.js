// Does a family of the right drug have the typed strength, form, route, release and salt?
import mapValues from 'lodash/mapValues.js';
import without from 'lodash/without.js';
import { ingredientsOf, traitsOfFamily } from './family.js';
import { compareStrength } from './matchStrength.js';
import {
  FORMS_ALSO_CALLED,
  FORMS_WITHIN,
  ROUTES_OF_FORM,
} from './tables/forms.js';
import { SALTS_ALWAYS_NAMED } from './tables/ingredients.js';
import { DIFFERENT, EQUIVALENT, SAME, UNSTATED } from './verdicts.js';
import { isPill, listed } from './words.js';

const WITHIN = mapValues(FORMS_WITHIN, listed);
const ALSO_CALLED = mapValues(FORMS_ALSO_CALLED, listed);
const ROUTES_OF = mapValues(ROUTES_OF_FORM, listed);
const ALWAYS_NAMED = listed(SALTS_ALWAYS_NAMED);
const SLOW_RELEASES = ['extended', 'delayed'];

const overlap = (some, others = []) => some.some(each => others.includes(each));

const compareLists = (typed, stated) => {
  if (typed.length === 0 || overlap(typed, stated)) {
    return SAME;
  }
  return stated.length === 0 ? UNSTATED : DIFFERENT;
};

const compareForm = (typed, { forms, containers, isLiquid }) => {
  if (forms.length === 0) {
    return isLiquid && typed.forms.some(isPill) ? DIFFERENT : UNSTATED;
  }
  // A "GEL-SOLUTION" is sooner a gel than a solution.
  const main = forms.includes('gel') ? without(forms, 'solution') : forms;
  const is = form => main.includes(form) || overlap(main, WITHIN[form]);
  const mayBe = form =>
    forms.includes(form) ||
    containers.includes(form) ||
    overlap(forms, ALSO_CALLED[form]);
  if (typed.forms.some(is)) {
    return SAME;
  }
  return typed.forms.some(mayBe) ? EQUIVALENT : DIFFERENT;
};

const compareRoute = (typed, { routes, forms }) => {
  if (routes.length > 0) {
    return compareLists(typed.routes, routes);
  }
  const possible = forms.flatMap(form => ROUTES_OF[form] ?? []);
  if (typed.routes.includes(possible[0])) {
    return SAME;
  }
  return Math.max(UNSTATED, compareLists(typed.routes, possible));
};

const compareRelease = (typed, { releases, releaseMarks }) => {
  const has = release =>
    release === 'immediate'
      ? !overlap(releases, SLOW_RELEASES)
      : releases.includes(release);
  return typed.releases.every(has) &&
    compareLists(typed.releaseMarks, releaseMarks) !== DIFFERENT
    ? SAME
    : DIFFERENT;
};

const compareSalt = (salts, family) => {
  const verdict = compareLists(salts, traitsOfFamily(family).salts);
  if (verdict !== SAME && overlap(salts, ALWAYS_NAMED)) {
    return DIFFERENT;
  }
  // The salt that a combination gives may be its other ingredient's.
  return ingredientsOf(family).length > 1
    ? Math.min(verdict, UNSTATED)
    : verdict;
};

/** A verdict for each detail. A generic is held to the salt of the `brand` that found it. */
export const matchDetails = (query, family, brand) => {
  const typed = query.traits;
  const salts = brand?.traits.salts ?? typed.salts;
  // Most queries give only a strength, and then the family's traits need never be read.
  return {
    strength: compareStrength(query, family),
    form: typed.forms.length
      ? compareForm(typed, traitsOfFamily(family))
      : SAME,
    route: typed.routes.length
      ? compareRoute(typed, traitsOfFamily(family))
      : SAME,
    release: typed.releases.length
      ? compareRelease(typed, traitsOfFamily(family))
      : SAME,
    salt: salts.length ? compareSalt(salts, family) : SAME,
  };
};
