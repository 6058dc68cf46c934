import isEqualWith from 'lodash/isEqualWith';
import { memo } from 'react';

// Each answer from the server brings every line anew, and most differ only in this.
const exceptFetchTime = (_before, _after, key) =>
  key === 'fetchedAt' || undefined;

/** As `memo`, for a row: it is drawn again only when its props say something else. */
export const memoLine = Row =>
  memo(Row, (before, after) => isEqualWith(before, after, exceptFetchTime));
