import { useEffect } from 'react';
import { toteQuery } from '../../../../api/receiving';
import useWorkspace from '../../../../hooks/data/useWorkspace';

/** Reads the device's copies of these totes into memory. */
const useSavedTotes = ids => {
  const { cache } = useWorkspace();
  useEffect(() => {
    Promise.allSettled(ids.map(id => cache.restore(toteQuery(id).path)));
  }, [cache, ids]);
};

export default useSavedTotes;
