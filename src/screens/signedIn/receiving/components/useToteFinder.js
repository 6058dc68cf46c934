import { useState } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import useSignal from '../../../../scanning/hooks/useSignal';
import { readableCode } from '../../../../utils/text';
import { nextFrame } from '../../../../utils/time';
import useShipments from './useShipments';
import useToteLabels from './useToteLabels';

/** The Receiving list's scanner: a scan opens its tote. It also hands on the `shipments`. */
const useToteFinder = () => {
  const signal = useSignal();
  const isOnline = useSelector(selectIsOnline);
  const shipments = useShipments();
  const openTote = useLatestCallback(useToteLabels(shipments.totes));
  const [result, setResult] = useState(null);

  // The invoice may have been written since the list was fetched.
  const openAfterRefresh = async code => {
    await shipments.refresh();
    await nextFrame();
    return openTote(code);
  };

  const onCode = async code => {
    const isFound =
      openTote(code) || (isOnline && (await openAfterRefresh(code)));
    signal(isFound ? 'counted' : 'unknown');
    setResult(
      isFound
        ? null
        : {
            tone: 'danger',
            title: 'No expected tote has this label',
            detail: `${readableCode(code)}. Scan the tote's label first, then its items.`,
          },
    );
  };

  return { onCode, result, dismiss: () => setResult(null), shipments };
};

export default useToteFinder;
