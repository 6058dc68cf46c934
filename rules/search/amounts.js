// Reads the numbers in a name or a query, and tells whether two of them are the same strength.
import { withoutDosing } from './dosing.js';
import { MG_IN, PER_UNITS, STRENGTH_UNITS } from './tables/units.js';
import { byWord } from './words.js';

/**
 * @typedef {object} Amount
 * @property {number} value
 * @property {?string} unit - Null for a bare number.
 * @property {?{ value: number, unit: string }} per - The 5 mL of "250 mg/5 mL".
 * @property {boolean} isAlone - False for the parts of "5-325 mg".
 */

const UNIT_OF = byWord(STRENGTH_UNITS);
const PER_UNIT_OF = byWord(PER_UNITS);
const MG_PER_ML_IN_ONE_PERCENT = 10;
// Labels round: 2.5 mg/3 mL is sold as 0.083%, and 1.25 mg/3 mL as 0.42 mg/mL.
const ROUNDING = 0.01;
// Above this, a bare number is too easily a dose: "haloperidol 0.5" must not find 5 mg/mL.
const LARGEST_BARE_PERCENT = 0.09;

const anyOf = table => `(?:${[...table.keys()].join('|')})(?![a-z])`;

export const NUMBER = '(?:\\d{1,3}(?:,\\d{3})+(?:\\.\\d+)?|\\d*\\.\\d+|\\d+)';
export const UNIT = anyOf(UNIT_OF);
const PER = ` ?(?:/|per) ?(${NUMBER})? ?(${anyOf(PER_UNIT_OF)})`;
const PART = `${NUMBER}(?: ?${UNIT})?`;
const NOT_PER = `(?! ?/ ?${NUMBER} ?${anyOf(PER_UNIT_OF)})`;

// Numbers that are written together, and what they are per: "400-57 mg/5 ml".
const RUN = new RegExp(
  `(?=[\\d.])(${PART}(?:${NOT_PER} ?[-/] ?${PART})*)(?:${PER})?`,
  'g',
);
const NUMERAL = new RegExp(NUMBER, 'g');
const PARTS = new RegExp(`(${NUMBER}) ?(${UNIT})?`, 'g');

export const toNumber = text => Number(text.replace(/,/g, ''));

const readRun = ([, run, perValue = '1', perUnit]) => {
  const parts = [...run.matchAll(PARTS)];
  const lastUnit = parts[parts.length - 1][2];
  const per = perUnit
    ? { value: toNumber(perValue), unit: PER_UNIT_OF.get(perUnit) }
    : null;
  return parts.map(([, number, unit = lastUnit]) => ({
    value: toNumber(number),
    unit: UNIT_OF.get(unit) ?? null,
    per,
    isAlone: parts.length === 1,
  }));
};

/** The Amounts in lower-case text. */
export const amountsOf = text =>
  /\d/.test(text)
    ? [...withoutDosing(text).matchAll(RUN)].flatMap(readRun)
    : [];

/** Every number in the text, whatever it counts. */
export const numeralsOf = text => (text.match(NUMERAL) ?? []).map(toNumber);

export const withoutAmounts = text => withoutDosing(text).replace(RUN, ' ');

const isClose = (a, b) => Math.abs(a - b) <= ROUNDING * b;

const isEqual = (a, b) => Math.abs(a - b) < 1e-9;

const inMg = ({ value, unit }) => value * MG_IN[unit];

const isPerMlOrGram = ({ per }) => per?.unit === 'ml' || per?.unit === 'g';

export const isConcentration = amount =>
  amount.unit === '%' || isPerMlOrGram(amount);

const concentrationOf = ({ value, unit, per }) =>
  unit === '%'
    ? value * MG_PER_ML_IN_ONE_PERCENT
    : (value * (MG_IN[unit] ?? 1)) / per.value;

const measureOf = ({ unit }) => (unit === '%' || MG_IN[unit] ? 'weight' : unit);

const isSameQuantity = (typed, stated) => {
  if (!typed.unit) {
    return typed.value === stated.value || isEqual(typed.value, inMg(stated));
  }
  if (!stated.unit) {
    // A contraceptive's "1-20" is 1 mg and 20 mcg.
    return (
      typed.value === stated.value ||
      isEqual(inMg(typed), stated.value * MG_IN.mcg)
    );
  }
  return typed.unit === stated.unit
    ? typed.value === stated.value
    : isEqual(inMg(typed), inMg(stated));
};

/** 0.125 mg is 125 mcg, and 40 mg is 40 mg/0.4 mL. But 10 mg/mL is not 10 mg/5 mL. */
export const isSameAmount = (typed, stated) =>
  isSameQuantity(typed, stated) &&
  (!isPerMlOrGram(typed) ||
    !stated.per ||
    (typed.per.unit === stated.per.unit &&
      typed.per.value === stated.per.value));

/** 2 mg/mL is 4 mg/2 mL, and is 0.2%. */
export const isSameConcentration = (typed, stated) => {
  const isBarePercent = !typed.unit && typed.value <= LARGEST_BARE_PERCENT;
  const wanted = isBarePercent ? { ...typed, unit: '%' } : typed;
  return (
    isConcentration(wanted) &&
    isConcentration(stated) &&
    (!wanted.unit || measureOf(wanted) === measureOf(stated)) &&
    isClose(concentrationOf(wanted), concentrationOf(stated))
  );
};
