import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

/** A reason for a claim, such as `short_dated`, inside a sentence. */
export const reasonWords = reason =>
  reason === 'short_dated' ? 'short-dated' : reason.replace(/_/g, ' ');

/** "2 short, 1 recalled" */
export const describeLosses = lines =>
  Object.entries(groupBy(lines, 'reason'))
    .map(([reason, alike]) => `${sumBy(alike, 'qty')} ${reasonWords(reason)}`)
    .join(', ');
