// The ways that FDA's recall reports write a date.
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import max from 'lodash/max.js';

const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = '(?:0?[1-9]|1[0-2])';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:20[0-4]\\d|[0-4]\\d)';

export const standingAlone = patterns =>
  new RegExp(
    `(?<![a-z0-9]|\\d[-/])(?:${patterns.join('|')})(?![a-z0-9@]|[-/]\\d)`,
    'gi',
  );

export const DATE = standingAlone([
  `${DAY}[/.-]${DAY}[/.-]${YEAR}`,
  `20[0-4]\\d[/.-]${MONTH}(?:[/.-]${DAY})?`,
  `${MONTH} ?/ ?${YEAR}`,
  `${MONTH}[.-]20[1-4]\\d`,
  `20[0-4]\\d[ /-]?${MONTH_NAME}(?:[ /-]?${DAY})?`,
  `(?:${DAY}[ /-]?)?${MONTH_NAME}[ .,/'-]{0,3}(?:${DAY}(?:st|nd|rd|th)?[ ,/-]{1,3})?${YEAR}`,
  `[0-4]\\d-${MONTH_NAME}`,
]);

/** What follows "Exp" in a form too bare or too garbled for DATE: 0525, 20250131, 12/018. */
export const BARE_DATE = new RegExp(
  `^(?:${MONTH}[.-]?${DAY}?${YEAR}|20[1-4]\\d(?:\\d\\d){0,2}|\\d{1,2}/[\\d/]+)$`,
);

/** The end of the latest month that a DATE can mean: "03/05/26" may be in May, and "27/03/05" in 2027. */
export const latestMeaningOf = date => {
  const numbers = date.match(/\d+/g).map(Number);
  const named = MONTHS.findIndex(name => date.toLowerCase().includes(name)) + 1;
  const mayLeadWithYear = numbers[0] > (named ? 2000 : numbers.at(-1));
  const year = mayLeadWithYear ? numbers.shift() : numbers.pop();
  const month = named || max(numbers.filter(number => number <= 12)) || 12;
  return format(
    endOfMonth(new Date(2000 + (year % 100), month - 1)),
    'yyyy-MM-dd',
  );
};
