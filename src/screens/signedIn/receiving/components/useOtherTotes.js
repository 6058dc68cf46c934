import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { toteQuery } from '../../../../api/receiving';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import { selectData } from '../../../../redux/slices/copiesSlice';

/** The other totes of a tote's invoice that are still to be received, with their lines. */
const useOtherTotes = ({ id, invoiceId }, allTotes) => {
  const { cache } = useWorkspace();
  const queries = useMemo(
    () =>
      allTotes
        .filter(
          other =>
            other.invoiceId === invoiceId &&
            other.id !== id &&
            other.status !== 'received',
        )
        .map(other => toteQuery(other.id)),
    [allTotes, id, invoiceId],
  );

  useEffect(() => {
    Promise.allSettled(queries.map(({ path }) => cache.restore(path)));
  }, [cache, queries]);

  return useSelector(
    state => queries.map(query => selectData(state, query)).filter(Boolean),
    shallowEqual,
  );
};

export default useOtherTotes;
