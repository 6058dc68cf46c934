import { awaitsAcknowledgement } from '@amberline/rules/recalls';
import isEmpty from 'lodash/isEmpty';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { openRecallsQuery } from '../../api/articles';
import useSavedList from './useSavedList';

const CLASS_RANKS = { 'Class I': 1, 'Class II': 3, 'Class III': 4 };
// One that FDA has yet to classify may turn out to be Class I.
const UNCLASSIFIED_RANK = 2;

/** The recalls that affect the store and await its answer: lots that it scanned in, then by class, then the newest. */
const useRecallsToCheck = () => {
  const { items } = useSavedList(openRecallsQuery());
  return useMemo(
    () =>
      orderBy(
        items?.filter(awaitsAcknowledgement),
        [
          recall => isEmpty(recall.receivedLots),
          recall => CLASS_RANKS[recall.classification] ?? UNCLASSIFIED_RANK,
          'publishedAt',
        ],
        ['asc', 'asc', 'desc'],
      ),
    [items],
  );
};

export default useRecallsToCheck;
