import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { unreachable } from '../../api/errors';
import { selectIsOnline } from '../../redux/slices/connectionSlice';
import { toExpected } from '../../utils/errors';
import useServices from '../device/useServices';
import useSettled from '../screen/useSettled';
import useWorkspace from './useWorkspace';

const OFFLINE = unreachable();

/**
 * Fetches a query whenever its screen comes to the front, and has the sync keep it current there.
 * `isFresh` says that it has been fetched on this visit, and `isCurrent` that this was moments ago.
 */
const useFetch = (query, isRestored) => {
  const { cache, reads, shown } = useWorkspace();
  const { reportError, timings } = useServices();
  const isInFront = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const { path, pageCount } = query ?? {};
  const stamp = useSelector(state => state.copies[path]?.stamp ?? 0);
  const expiredStamp = useSettled(stamp, timings.currentPriceMs);
  const [visit, setVisit] = useState(null);
  const [failure, setFailure] = useState(null);

  const refresh = useLatestCallback(() =>
    reads.fetch(query).catch(error =>
      setFailure({
        path,
        stamp: cache.nextStamp(),
        error: toExpected(error, reportError),
      }),
    ),
  );

  useEffect(() => {
    if (path && isInFront) {
      setVisit({ path, since: cache.nextStamp() });
      refresh();
    }
  }, [path, isInFront, cache, refresh]);

  const since = path && visit?.path === path ? visit.since : Infinity;
  const show = useLatestCallback(() => shown.add({ query, isInFront, since }));
  useEffect(() => path && show(), [path, pageCount, isInFront, since, show]);

  const hasFailed = path && failure?.path === path && failure.stamp > stamp;
  const isFresh = isOnline && stamp > since;
  const fetchError = hasFailed ? failure.error : null;
  // Until storage has been read, there may yet be a copy to show.
  const offlineError = isRestored ? OFFLINE : null;
  return {
    refresh,
    error: isOnline ? fetchError : offlineError,
    isFresh,
    isCurrent: isFresh && stamp !== expiredStamp,
  };
};

export default useFetch;
