import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { newestItems, thingsAheadOf } from '../../offline/newest';
import useSaved from './useSaved';

/** A list as the device knows it, without fetching it: its `items`, and the server's whole answer as `data`. */
const useSavedList = query => {
  const isRestored = useSaved(query);
  const data = useSelector(state => state.copies[query?.path]?.data);
  const ahead = useSelector(
    state => query && thingsAheadOf(state, query),
    shallowEqual,
  );
  const holds = query?.holds;
  const items = useMemo(
    () => newestItems(data?.items, ahead, holds),
    [data, ahead, holds],
  );
  return { data, items, isRestored };
};

export default useSavedList;
