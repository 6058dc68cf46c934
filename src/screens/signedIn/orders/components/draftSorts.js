import { blocksSubmit } from '@amberline/rules/orders';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { BY_NAME, BY_TOTAL } from '../../../../components/documents/sorts';

export const mostPressingFirst = lines =>
  sortBy(lines, line => line.checks[0]?.rank);

export const SORTS = {
  // But what blocks the order comes before all.
  'Newest first': lines => partition([...lines].reverse(), blocksSubmit).flat(),
  ...BY_NAME,
  ...BY_TOTAL,
};

export const SORTS_TO_CHECK = {
  'Most pressing first': mostPressingFirst,
  ...BY_NAME,
  ...BY_TOTAL,
};
