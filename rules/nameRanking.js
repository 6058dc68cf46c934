// Decides whether a product name fits a query, and which of two names fits better.
import { fullWord } from './searchTerms.js';

export const hasWord = (words, typed) =>
  words.includes(fullWord(typed)) || words.some(word => word.startsWith(typed));

// A bare first number is a strength, so 5 does not find "250 MG/5 ML".
const findAmount = (amounts, typed, position) =>
  amounts.find(
    ({ value, unit, isPer }) =>
      value === typed.value &&
      (typed.unit ? unit === typed.unit : !isPer || position > 0),
  );

export const hasAmounts = (name, query) =>
  query.amounts.every((typed, position) =>
    findAmount(name.amounts, typed, position),
  );

const distanceOf = (words, typed) => {
  if (words.includes(fullWord(typed))) {
    return 0;
  }
  return hasWord(words, typed) ? 1 : 3;
};

/** Sort keys, lowest first: the typed drug itself, alone before combined, weak before strong. */
export const rankOf = ({ text, words, amounts }, query) => {
  const leadsTheName = query.words.some(typed =>
    hasWord(words.slice(0, 1), typed),
  );
  const strength = query.amounts[0] && findAmount(amounts, query.amounts[0], 0);
  return [
    leadsTheName ? 0 : 1,
    query.words.reduce((total, typed) => total + distanceOf(words, typed), 0),
    strength && strength.unit !== 'mg' ? 1 : 0,
    amounts.length,
    words.length,
    words.join(' '),
    amounts[0]?.value ?? 0,
    text,
  ];
};

export const compareKeys = (a, b) => {
  const at = a.findIndex((key, index) => key !== b[index]);
  if (at === -1) {
    return 0;
  }
  return a[at] < b[at] ? -1 : 1;
};

/** The order of products that share a name. Prices play no part, so pages stay stable. */
export const comparePackages = (a, b) =>
  a.discontinued - b.discontinued ||
  (a.units ?? 0) - (b.units ?? 0) ||
  (a.itemNumber < b.itemNumber ? -1 : 1);
