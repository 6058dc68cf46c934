import { canBeFilled } from '@amberline/rules/equivalents';
import groupBy from 'lodash/groupBy';
import { useEffect, useMemo, useState } from 'react';
import { swapsQuery } from '../../../../api/buying';
import useDeviceCatalog from '../../../../hooks/data/useDeviceCatalog';
import useQuery from '../../../../hooks/data/useQuery';
import useSettled from '../../../../hooks/screen/useSettled';

// So that a run of scans asks once, at its end.
const SETTLE_MS = 1000;

const equivalentsOnDevice = (catalog, lines) =>
  catalog.inGroups(
    lines.map(line => line.product.equivalenceGroup).filter(Boolean),
  );

/** By equivalence group, what may take a line's place: the server's suggestions, or without them the catalog copy's products. */
const useSwapCandidates = ({ id, updatedAt, lines }) => {
  const { data, error, refresh } = useQuery(swapsQuery(id));
  const unfilled = lines.filter(line => !canBeFilled(line));
  const version = useSettled(
    [updatedAt, ...unfilled.map(line => line.productId)].join(),
    SETTLE_MS,
  );
  const [versionAtOpening] = useState(version);
  const settledLines = useSettled(lines, SETTLE_MS);
  const onDevice = useDeviceCatalog(equivalentsOnDevice, error && settledLines);

  useEffect(() => {
    if (version !== versionAtOpening) {
      refresh();
    }
  }, [version, versionAtOpening, refresh]);

  return useMemo(
    () =>
      groupBy(
        onDevice ?? data?.items.map(swap => swap.product),
        'equivalenceGroup',
      ),
    [onDevice, data],
  );
};

export default useSwapCandidates;
