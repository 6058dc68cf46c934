// Takes what a buyer typed apart. This needs only the word tables, and knows no catalog.
import {
  amountsOf,
  isConcentration,
  isSameAmount,
  isSameConcentration,
  NUMBER,
  numeralsOf,
  toNumber,
  withoutAmounts,
} from './amounts.js';
import { dosingHoursOf } from './dosing.js';
import { writtenOut } from './shorthand.js';
import { WHEN_NO_TABLET } from './tables/forms.js';
import { SECOND_INGREDIENTS } from './tables/ingredients.js';
import { COUNT_WORDS } from './tables/units.js';
import {
  fullWord,
  isMineral,
  isNameWord,
  isSalt,
  listed,
  NOT_FOR,
  plainText,
  saltsStarting,
  traitsOf,
  wordsOf,
} from './words.js';

/**
 * @typedef {object} Query
 * @property {string} text - In lower case.
 * @property {string[]} words - Each in full.
 * @property {object[]} names - The words that may name a drug or its maker. One that follows a
 *   slash, an "and" or the first word's hyphen `isJoined`, and one in brackets `isAside`.
 * @property {Amount[]} strengths
 * @property {Amount[]} numbers - Each is a strength or a size, as the product decides: the 100 of
 *   "carbidopa levodopa 25 100" and of "hctz 25 100".
 * @property {Amount[]} restated - The 750 mg of "10 mEq (750 mg)", which a name may leave out.
 * @property {number[]} numerals - Every number but the strengths: the 3 of "3-pak".
 * @property {?number} dosingHours
 * @property {number[]} sizes - In tablets, millilitres or grams.
 * @property {number[]} volumes - Of one vial or bottle: the 5 of "10x5ml" and of "50 mg/5 ml".
 * @property {object} traits - Forms, routes, releases and salts.
 */

const LIGHTEST_TUBE_G = 3;
const SECONDS = listed(SECOND_INGREDIENTS);

// Labels say a strength twice: "10 mEq (750 mg)". An insulin's "(70-30)" says something more.
const STRENGTH_AGAIN =
  /(mg|mcg|meq|ml|units|%) ?\((?!\d+[-/]\d+\))([\d.][^)]*)\)?/g;
const DEA_SCHEDULE = /\bc-?([2-5]|ii|iii|iv|v)\b/g;
// "3x28" or "10x1ml", then "#90" or "bottle of 90", then "90ct".
const SIZE = new RegExp(
  [
    `(\\d+) ?x ?(?![\\d.]+ ?(?:mg|mcg|un))(${NUMBER})(?: ?(?:ml|gm?)(?:ud)?\\b)?`,
    `(?:#|\\b(?:of|qty|x)) ?(${NUMBER})`,
    `(${NUMBER})[ '-]?(?:${listed(COUNT_WORDS).join('|')})\\b`,
  ].join('|'),
  'g',
);
const WORD = /(\b-|[/+&] ?|\b(?:and|with) )?([a-z]+)/g;

const sizeOf = ([, packs = '1', ...contents]) =>
  toNumber(packs) * toNumber(contents.find(Boolean));

const isVolume = ({ unit, per }) => unit === 'ml' && !per;

const rulesOutTablets = amount =>
  isConcentration(amount) ||
  isVolume(amount) ||
  (amount.unit === 'g' && amount.value >= LIGHTEST_TUBE_G);

// As the second half of "0.083% 2.5 mg/3 mL" does.
const restates = (amount, before) =>
  [amount, before].every(each => each?.unit && each.isAlone) &&
  (amount.value !== before.value || (before.per && !amount.per)) &&
  (isSameAmount(amount, before) || isSameConcentration(amount, before));

// Grams may be a tube's size.
const isSurelyStrength = ({ unit, per }) => per || (unit && unit !== 'g');

/** Those with a unit, or else those written together, or else the first number. */
const strengthsAmong = amounts =>
  [
    amounts.filter(isSurelyStrength),
    amounts.filter(({ isAlone }) => !isAlone),
    amounts.slice(0, 1).filter(({ unit }) => !unit),
  ].find(found => found.length > 0) ?? [];

// A hyphen joins "Tri-Norinyl", but not a later "once-daily". Initials, as in "s/f", join nothing.
const joins = (joint, before) =>
  joint === '-'
    ? before.length === 1
    : Boolean(joint) && before.at(-1)?.[2].length > 1;

const isInBrackets = ({ input, index }) =>
  input.lastIndexOf('(', index) > input.lastIndexOf(')', index);

const readWords = (text, isNoTablet) =>
  [...withoutAmounts(text).matchAll(WORD)].map((found, at, all) => {
    const [, joint, typed] = found;
    return {
      typed,
      word:
        isNoTablet && Object.hasOwn(WHEN_NO_TABLET, typed)
          ? WHEN_NO_TABLET[typed]
          : fullWord(typed),
      isJoined:
        joins(joint, all.slice(0, at)) || (at > 0 && SECONDS.includes(typed)),
      isAside: isInBrackets(found),
    };
  });

const meaningsOf = ({ typed, word }) =>
  isSalt(word) ? [word, ...saltsStarting(typed)] : [word];

const namesAmong = words => {
  const first = words.find(({ word }) => isNameWord(word) || isSalt(word));
  const names = words.filter(
    each =>
      isNameWord(each.word) ||
      (isSalt(each.word) &&
        (each === first ||
          each.isJoined ||
          (isMineral(first.word) && !each.isAside))),
  );
  // On its own, "cap" is the start of captopril.
  return names.length > 0 ? names : words.slice(0, 1);
};

export const readQuery = typed => {
  const plain = plainText(typed).replace(/\s+/g, ' ');
  const inFull = writtenOut(plain);
  const whole = inFull
    .replace(STRENGTH_AGAIN, '$1 ')
    .replace(NOT_FOR, ' ')
    .replace(DEA_SCHEDULE, ' ');
  const text = whole.replace(SIZE, ' ');
  const amounts = amountsOf(text);
  const doses = amounts.filter(
    (amount, at) => !isVolume(amount) && !restates(amount, amounts[at - 1]),
  );
  const strengths = strengthsAmong(doses);
  const words = readWords(
    text,
    amounts.some(rulesOutTablets) ||
      traitsOf(wordsOf(text)).routes.some(route => route !== 'mouth'),
  );
  const names = namesAmong(words);

  return {
    text: plain,
    words: words.map(({ word }) => word),
    names,
    strengths,
    numbers: doses.filter(amount => !strengths.includes(amount)),
    restated: [...inFull.matchAll(STRENGTH_AGAIN)].flatMap(([, , again]) =>
      amountsOf(again),
    ),
    numerals: numeralsOf(inFull).filter(
      numeral => !strengths.some(({ value }) => value === numeral),
    ),
    dosingHours: dosingHoursOf(inFull),
    sizes: [
      ...[...whole.matchAll(SIZE)].map(sizeOf),
      ...amounts.filter(isVolume).map(({ value }) => value),
    ],
    volumes: amountsOf(whole)
      .map(amount => amount.per ?? amount)
      .filter(isVolume)
      .map(({ value }) => value),
    traits: traitsOf(
      words.filter(each => !names.includes(each)).flatMap(meaningsOf),
    ),
  };
};
