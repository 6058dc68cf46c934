import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { unreachable } from '../../api/errors';
import { selectIsOnline } from '../../redux/slices/connectionSlice';
import { fetchQuery, restoreQuery } from '../../redux/slices/readsSlice';

const OFFLINE = unreachable();

/** Shows the saved answer at once, and fetches a new one on focus and on reconnecting. */
const useFetch = (query, pageCount) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const path = query?.path;
  const [restoredPath, setRestoredPath] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const finish = useLatestCallback(result => {
    if (result.path === path) {
      setOutcome(result);
    }
  });

  const restore = useLatestCallback(async () => {
    await Promise.allSettled([dispatch(restoreQuery(query, pageCount))]);
    setRestoredPath(path);
  });

  const refresh = useLatestCallback(() =>
    dispatch(fetchQuery(query, pageCount)).then(
      () => finish({ path, error: null }),
      error => finish({ path, error }),
    ),
  );

  useEffect(() => {
    if (path && isFocused) {
      restore();
      if (isOnline) {
        refresh();
      }
    }
  }, [path, pageCount, isFocused, isOnline, restore, refresh]);

  const result = outcome?.path === path ? outcome : null;
  const isCutOff = !isOnline && restoredPath === path;
  return {
    refresh,
    error: isCutOff ? OFFLINE : (result?.error ?? null),
    isFresh: isOnline && result?.error === null,
  };
};

export default useFetch;
