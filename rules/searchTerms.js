// Splits product names, and what buyers type, into words and amounts.
import deburr from 'lodash/deburr.js';

const byAlias = aliases =>
  new Map(
    Object.entries(aliases).flatMap(([word, others]) =>
      [word, ...others].map(alias => [alias, word]),
    ),
  );

const FULL_WORDS = byAlias({
  acetaminophen: ['apap'],
  capsule: ['cap', 'caps', 'capsules', 'cp'],
  cream: ['crm'],
  hydrochloride: ['hcl'],
  hydrochlorothiazide: ['hctz'],
  injection: ['inj'],
  ointment: ['oint'],
  solution: ['sol', 'soln'],
  suspension: ['susp'],
  tablet: ['tab', 'tabs', 'tablets', 'tb'],
});

const UNITS = byAlias({
  '%': [],
  g: ['gm', 'gram', 'grams'],
  mcg: ['ug'],
  meq: [],
  mg: [],
  ml: [],
  unit: ['units', 'iu'],
});

// A number, and ahead of it the word that may be its unit: both halves of "5-325 MG" are mg.
const AMOUNT =
  /(\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d*\.\d+|\d+)(?=(?:[-/][\d.,]+)*\s*([a-z]+|%)?)/g;
// The 2 of a patch's "(2/WK)" is no strength.
const FREQUENCY = /\(\d+\/(wk|week|day)\b/g;
const AFTER_PER = /[a-z]\s*\/\s*$/;

export const fullWord = word => FULL_WORDS.get(word) ?? word;

export const wordsOf = text =>
  deburr(text)
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

/** "250 MG/5 ML" holds 250 mg, and 5 ml marked `isPer`, since that one is no strength. */
export const amountsOf = text => {
  const lowered = text
    .toLowerCase()
    .replace(/[µμ]g/g, 'mcg')
    .replace(FREQUENCY, '');
  return [...lowered.matchAll(AMOUNT)].map(match => ({
    value: Number(match[1].replace(/,/g, '')),
    unit: UNITS.get(match[2]) ?? null,
    isPer: AFTER_PER.test(lowered.slice(0, match.index)),
  }));
};

export const readQuery = query => {
  const amounts = amountsOf(query);
  const hasUnits = amounts.some(amount => amount.unit);
  const words = wordsOf(query).filter(word => !(hasUnits && UNITS.has(word)));
  return { words, amounts };
};
