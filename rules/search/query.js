// Takes what a buyer typed apart. This needs only the word tables, and knows no catalog.
import {
  amountsOf,
  isConcentration,
  isSameAmount,
  isSameConcentration,
  NUMBER,
  toNumber,
  withoutAmounts,
} from './amounts.js';
import { WHEN_NO_TABLET } from './tables/forms.js';
import { PHRASES } from './tables/phrases.js';
import { COUNT_WORDS } from './tables/units.js';
import {
  fullWord,
  isMineral,
  isNameWord,
  isSalt,
  listed,
  plainText,
  traitsOf,
} from './words.js';

/**
 * @typedef {object} Query
 * @property {{ typed: string, isJoined: boolean }[]} names - The words that may name a drug or its
 *   maker. One that follows a slash, an "and" or the first word's hyphen is joined.
 * @property {Amount[]} strengths
 * @property {Amount[]} numbers - Each is a strength or a size, as the product decides: the 100 of
 *   "carbidopa levodopa 25 100" and of "hctz 25 100".
 * @property {number[]} sizes - In tablets, millilitres or grams.
 * @property {number[]} volumes - Of one vial or bottle: the 5 of "10x5ml" and of "50 mg/5 ml".
 * @property {object} traits - Forms, routes, releases and salts.
 */

const LIGHTEST_TUBE_G = 3;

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
// Labels say a strength twice: "10 mEq (750 mg)".
const STRENGTH_AGAIN = /(mg|mcg|meq|ml|units|%) ?\([\d.][^)]*\)?/g;
const DEA_SCHEDULE = /\bc-?([2-5]|ii|iii|iv|v)\b/g;
// "3x28" or "10x1ml", then "#90" or "bottle of 90", then "90ct".
const SIZE = new RegExp(
  [
    `(\\d+) ?x ?(${NUMBER})(?: ?(?:ml|gm?)(?:ud)?\\b)?`,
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
  amount.value !== before.value &&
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

const readWords = (text, isNoTablet) =>
  [...withoutAmounts(text).matchAll(WORD)].map(([, joint, typed], at, all) => ({
    typed,
    word:
      isNoTablet && Object.hasOwn(WHEN_NO_TABLET, typed)
        ? WHEN_NO_TABLET[typed]
        : fullWord(typed),
    isJoined: joins(joint, all.slice(0, at)),
  }));

const namesAmong = words => {
  const first = words.find(({ word }) => isNameWord(word) || isSalt(word));
  const names = words.filter(
    each =>
      isNameWord(each.word) ||
      (isSalt(each.word) &&
        (each === first || each.isJoined || isMineral(first.word))),
  );
  // On its own, "cap" is the start of captopril.
  return names.length > 0 ? names : words.slice(0, 1);
};

export const readQuery = typed => {
  const whole = plainText(typed)
    .replace(/\s+/g, ' ')
    .replace(POSSESSIVE, '$1')
    .replace(GLUED_FORM, ' ')
    .replace(PHRASE, phrase => MEANINGS.get(squeezed(phrase)))
    .replace(STRENGTH_AGAIN, '$1 ')
    .replace(DEA_SCHEDULE, ' ');
  const text = whole.replace(SIZE, ' ');
  const amounts = amountsOf(text);
  const doses = amounts.filter(
    (amount, at) => !isVolume(amount) && !restates(amount, amounts[at - 1]),
  );
  const strengths = strengthsAmong(doses);
  const words = readWords(text, amounts.some(rulesOutTablets));
  const names = namesAmong(words);

  return {
    names,
    strengths,
    numbers: doses.filter(amount => !strengths.includes(amount)),
    sizes: [
      ...[...whole.matchAll(SIZE)].map(sizeOf),
      ...amounts.filter(isVolume).map(({ value }) => value),
    ],
    volumes: amountsOf(whole)
      .map(amount => amount.per ?? amount)
      .filter(isVolume)
      .map(({ value }) => value),
    traits: traitsOf(
      words.filter(each => !names.includes(each)).map(({ word }) => word),
    ),
  };
};
