import upperFirst from 'lodash/upperFirst';
/** Joins the parts that are there: "100 EA · Item 1000101". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Keeps "50 MG" on one line. */
export const withWholeStrengths = name =>
  name.replace(/(\d) (?=(MG|MCG|ML|GM?|GRAMS?|MEQ|UNITS?)\b)/gi, '$1\u00a0');

export const unbroken = text => text.replace(/ /g, '\u00a0');

/** A scanned code as it can be shown: no control characters, and not too long. */
export const readableCode = code =>
  code
    .replace(/[^ -~]+/g, ' ')
    .trim()
    .slice(0, 80);

/** A status as the server names it, such as `in_stock`, in words. It serves those that this app has never met too. */
export const statusLabel = status => upperFirst(status.replace(/_/g, ' '));
