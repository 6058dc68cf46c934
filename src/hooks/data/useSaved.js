import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { restoreCandidates } from '../../offline/newest';
import useWorkspace from './useWorkspace';

/** Reads what the device has saved for a query into memory. Answers whether that is done. */
const useSaved = query => {
  const { cache } = useWorkspace();
  const path = query?.path;
  const [restoredPath, setRestoredPath] = useState(null);

  const restore = useLatestCallback(async () => {
    await Promise.allSettled([restoreCandidates(cache, query)]);
    setRestoredPath(path);
  });

  useEffect(() => {
    if (path) {
      restore();
    }
  }, [path, restore]);

  return restoredPath === path;
};

export default useSaved;
