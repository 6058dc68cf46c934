import upperFirst from 'lodash/upperFirst';

/** Joins the parts that are there: "100 EA · Item 1000101". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Keeps "50 MG" on one line. */
export const withWholeStrengths = name =>
  name.replace(/(\d) (?=(MG|MCG|ML|GM?|GRAMS?|MEQ|UNITS?)\b)/gi, '$1\u00a0');

const WORD_JOINER = '\u2060';

/** For a screen. It also keeps "5-20 MG" on one line, since the next would read as "20 MG". */
export const shownName = name =>
  withWholeStrengths(name).replace(/(\d-)(?=\d)/g, `$1${WORD_JOINER}`);

export const unbroken = text => text.replace(/ /g, '\u00a0');

/** A scanned code as it can be shown: no control characters, and not too long. */
export const readableCode = code =>
  code
    .replace(/[^ -~]+/g, ' ')
    .trim()
    .slice(0, 80);

/** A status as the server names it, such as `in_stock`, in words. It serves those that this app has never met too. */
export const statusLabel = status => upperFirst(status.replace(/_/g, ' '));
