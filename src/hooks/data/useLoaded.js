import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectIsOnline } from '../../redux/slices/connectionSlice';
import useTask from '../tasks/useTask';

/** As useQuery, for something that is fetched anew on each visit and never cached. */
const useLoaded = load => {
  const [data, setData] = useState();
  const [failure, setFailure] = useState(null);
  const { run, error } = useTask(async () => {
    setData(undefined);
    setFailure(null);
    setData(await load());
  });

  const isOnline = useSelector(selectIsOnline);
  const loadIfMissing = useLatestCallback(() => data ?? run());
  useEffect(() => {
    loadIfMissing();
  }, [loadIfMissing, isOnline]);

  /** For when what was loaded turns out not to work. */
  const fail = message => {
    setData(undefined);
    setFailure(new Error(message));
  };

  return { data, error: error ?? failure, refresh: run, fail };
};

export default useLoaded;
