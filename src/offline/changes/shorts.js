import { countOf } from '@amberline/rules/words';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import { sendDismissal, shortsQuery } from '../../api/shorts';

export const shortChanges = {
  // Without `isDismissed`, the `shorts` come back.
  dismissShorts: {
    query: shortsQuery,
    send: sendDismissal,
    apply: (list, { shorts, isDismissed }) =>
      list && {
        ...list,
        items: (isDismissed ? differenceBy : unionBy)(list.items, shorts, 'id'),
      },
    describe: ({ shorts, isDismissed }) =>
      `${isDismissed ? 'Dismiss' : 'Bring back'} ${shorts.length === 1 ? shorts[0].product.name : countOf(shorts.length, 'short')}`,
    remedies: () => ['retry', 'discard'],
  },
};
