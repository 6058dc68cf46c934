// Writes out what a pharmacy shortens, in a catalog's words and numbers.
import round from 'lodash/round.js';
import { NUMBER, toNumber, UNIT } from './amounts.js';
import { CODES_AFTER_ROUTE, ROUTE_CODES } from './tables/codes.js';
import { PHRASES } from './tables/phrases.js';
import { MULTIPLES } from './tables/units.js';
import { withVitaminsNamed } from './words.js';

const squeezed = phrase => phrase.replace(/[ .-]/g, '');
const MEANINGS = new Map(
  Object.entries(PHRASES).map(([said, meant]) => [squeezed(said), meant]),
);
const PHRASE = new RegExp(
  `\\b(${Object.keys(PHRASES).join('|').replace(/ /g, '[ .-]*')})\\b`,
  'g',
);
const POSSESSIVE = /([a-z])['’]s\b/g;
const GLUED_FORM = /\B(?=(tablet|capsule)s?\b)/g;
const WITH = /\bw\/(?!o\b) ?/g;
const MANY_UNITS = new RegExp(
  `(${NUMBER})(?! k) ?(${Object.keys(MULTIPLES).join('|')})\\b(?: (?:units?|iu|u)\\b)?`,
  'g',
);
// RxNorm's "0.02 mg/mg" is 2%.
const BY_WEIGHT = new RegExp(`(${NUMBER}) ?mg/mg\\b`, 'g');
// "1-20 mg-mcg" is 1 mg and 20 mcg.
const UNITS_LAST = new RegExp(`(\\d[\\d.,/-]*) ?(${UNIT}(?:-${UNIT})+)`, 'g');
const anyKeyOf = table => Object.keys(table).join('|');
const CODED_ENDING = new RegExp(
  `(${UNIT}|act|hr) (${anyKeyOf(ROUTE_CODES)}) (${anyKeyOf(CODES_AFTER_ROUTE)})\\b`,
);

const decoded = (_all, unit, route, form) =>
  `${unit} ${ROUTE_CODES[route]} ${CODES_AFTER_ROUTE[form]}`;

const asPercent = (_all, share) => `${round(toNumber(share) * 100, 6)}%`;

const withOwnUnits = (_all, numbers, listedUnits) => {
  const units = listedUnits.split('-');
  return numbers
    .split(/[-/]/)
    .map((number, at) => `${number} ${units[at % units.length]}`)
    .join('-');
};

const inUnits = (_all, number, multiple) =>
  `${Math.round(toNumber(number) * MULTIPLES[multiple])} units`;

export const writtenOut = text =>
  withVitaminsNamed(text)
    .replace(POSSESSIVE, '$1')
    .replace(CODED_ENDING, decoded)
    .replace(GLUED_FORM, ' ')
    .replace(WITH, 'with ')
    .replace(MANY_UNITS, inUnits)
    .replace(BY_WEIGHT, asPercent)
    .replace(UNITS_LAST, withOwnUnits)
    .replace(PHRASE, phrase => MEANINGS.get(squeezed(phrase)));
