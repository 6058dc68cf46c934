// Does a family of the right drug have the typed strength, form, route, release and salt?
import mapValues from 'lodash/mapValues.js';
import without from 'lodash/without.js';
import { releasesImplied } from './brands.js';
import { dosingHoursOf } from './dosing.js';
import { ingredientsOf, traitsOfFamily } from './family.js';
import { compareStrength } from './matchStrength.js';
import {
  FORMS_ALSO_CALLED,
  FORMS_WITHIN,
  ROUTES_OF_FORM,
} from './tables/forms.js';
import { DIFFERENT, EQUIVALENT, SAME, UNSTATED } from './verdicts.js';
import { isAlwaysNamed, isPill, listed } from './words.js';

const WITHIN = mapValues(FORMS_WITHIN, listed);
const ALSO_CALLED = mapValues(FORMS_ALSO_CALLED, listed);
const ROUTES_OF = mapValues(ROUTES_OF_FORM, listed);
const SLOW_RELEASES = ['extended', 'delayed'];

const overlap = (some, others = []) => some.some(each => others.includes(each));

const compareLists = (typed, stated) => {
  if (typed.length === 0 || overlap(typed, stated)) {
    return SAME;
  }
  return stated.length === 0 ? UNSTATED : DIFFERENT;
};

const compareForm = (typed, { forms, otherForms, isLiquid }) => {
  if (forms.length === 0) {
    return isLiquid && typed.forms.some(isPill) ? DIFFERENT : UNSTATED;
  }
  // A "GEL-SOLUTION" is sooner a gel than a solution.
  const main = forms.includes('gel') ? without(forms, 'solution') : forms;
  const is = form => main.includes(form) || overlap(main, WITHIN[form]);
  const mayBe = form =>
    forms.includes(form) ||
    otherForms.includes(form) ||
    overlap(forms, ALSO_CALLED[form]);
  if (typed.forms.some(is)) {
    return SAME;
  }
  return typed.forms.some(mayBe) ? EQUIVALENT : DIFFERENT;
};

export const compareRoute = (
  typed,
  { routes, otherRoutes, barredRoutes, forms },
) => {
  if (overlap(typed.routes, barredRoutes)) {
    return DIFFERENT;
  }
  if (routes.length > 0) {
    return compareLists(typed.routes, routes);
  }
  const ofForm = forms.flatMap(form => ROUTES_OF[form] ?? []);
  const possible = otherRoutes.length > 0 ? otherRoutes : ofForm;
  if (typed.routes.includes(ofForm[0]) && possible.includes(ofForm[0])) {
    return SAME;
  }
  return Math.max(UNSTATED, compareLists(typed.routes, possible));
};

/** A gel is for the skin unless it says otherwise. */
export const hasUsualRoute = ({ routes, forms }) =>
  routes.length === 0 || routes.includes(ROUTES_OF[forms[0]]?.[0]);

const hasRelease = ({ query: { traits: typed }, drugNames }, family) => {
  const { releases: stated, releaseMarks, forms } = traitsOfFamily(family);
  const releases = stated.concat(releasesImplied(drugNames, family));
  const has = release =>
    releases.includes(release) ||
    (release === 'extended' && forms.includes('patch')) ||
    (release === 'immediate' && !overlap(releases, SLOW_RELEASES));
  return (
    typed.releases.every(has) &&
    compareLists(typed.releaseMarks, releaseMarks) !== DIFFERENT
  );
};

const isDosedOtherwise = (hours, { name }) =>
  (dosingHoursOf(name.toLowerCase()) ?? hours) !== hours;

const compareRelease = (asked, family) => {
  const { traits, dosingHours } = asked.query;
  return (traits.releases.length > 0 && !hasRelease(asked, family)) ||
    (dosingHours && isDosedOtherwise(dosingHours, family))
    ? DIFFERENT
    : SAME;
};

const compareSalt = (salts, family) => {
  const verdict = compareLists(salts, traitsOfFamily(family).salts);
  if (verdict !== SAME && salts.some(isAlwaysNamed)) {
    return DIFFERENT;
  }
  // The salt that a combination gives may be its other ingredient's.
  return ingredientsOf(family).length > 1
    ? Math.min(verdict, UNSTATED)
    : verdict;
};

export const DETAILS = ['strength', 'form', 'route', 'release', 'salt'];

/** A verdict for each detail. A generic is held to the salt of the `brand` that found it. */
export const matchDetails = (asked, family, brand) => {
  const { query } = asked;
  const typed = query.traits;
  const { salts } = brand && typed.salts.length === 0 ? brand.traits : typed;
  // Most queries give only a strength, and then the family's traits need never be read.
  return {
    strength: compareStrength(query, family),
    form: typed.forms.length
      ? compareForm(typed, traitsOfFamily(family))
      : SAME,
    route: typed.routes.length
      ? compareRoute(typed, traitsOfFamily(family))
      : SAME,
    release: compareRelease(asked, family),
    salt: salts.length ? compareSalt(salts, family) : SAME,
  };
};
