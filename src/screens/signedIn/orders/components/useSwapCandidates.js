import { useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { swapsQuery } from '../../../../api/buying';
import useQuery from '../../../../hooks/data/useQuery';

// So that a run of scans asks once, at its end.
const SETTLE_MS = 1000;

/** By a line's product id, the equivalent that the server suggests for it. */
const useSwapCandidates = order => {
  const { data, refresh } = useQuery(swapsQuery(order.id));
  const [version] = useDebounce(order.updatedAt, SETTLE_MS);
  const [versionAtOpening] = useState(version);

  useEffect(() => {
    if (version !== versionAtOpening) {
      refresh();
    }
  }, [version, versionAtOpening, refresh]);

  return useMemo(
    () => new Map(data?.items.map(swap => [swap.productId, swap.product])),
    [data],
  );
};

export default useSwapCandidates;
