import { awaitsAcknowledgement } from '@amberline/rules/recalls';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { openRecallsQuery } from '../../api/articles';
import useSavedList from './useSavedList';

/** The recalls that affect the store and are still to be acknowledged, newest first. */
const useRecallsToCheck = () => {
  const { items } = useSavedList(openRecallsQuery());
  return useMemo(
    () => orderBy(items?.filter(awaitsAcknowledgement), 'publishedAt', 'desc'),
    [items],
  );
};

export default useRecallsToCheck;
