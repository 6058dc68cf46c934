import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { shippedTotesQuery } from '../../../../api/receiving';
import useSavedList from '../../../../hooks/data/useSavedList';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import useScanOutcome from '../../../../scanning/hooks/useScanOutcome';
import { readableCode } from '../../../../utils/text';
import { nextFrame } from '../../../../utils/time';
import useToteLabels from './useToteLabels';

const NONE = [];

/** The Receiving list's scanner: a scan opens its tote. It also hands on the shipped `totes`. */
const useToteFinder = () => {
  const { report, whileLookingUp, ...outcome } = useScanOutcome();
  const isOnline = useSelector(selectIsOnline);
  const { reads } = useWorkspace();
  const totes = useSavedList(shippedTotesQuery()).items ?? NONE;
  const openTote = useLatestCallback(useToteLabels(totes));

  // The invoice may have been written since the list was fetched.
  const openAfterRefresh = async code => {
    await Promise.allSettled([reads.fetch(shippedTotesQuery())]);
    await nextFrame();
    return openTote(code);
  };

  const onCode = async code => {
    const isFound =
      openTote(code) ||
      (isOnline && (await whileLookingUp(code, openAfterRefresh(code))));
    report(
      isFound
        ? { signal: 'counted' }
        : {
            signal: 'unknown',
            tone: 'danger',
            title: 'No expected tote has this label',
            detail: `${readableCode(code)}. Scan the tote's label first, then its items.`,
          },
    );
  };

  return { ...outcome, onCode, totes };
};

export default useToteFinder;
