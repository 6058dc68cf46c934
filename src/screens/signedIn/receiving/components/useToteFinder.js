import { shippedTotesQuery } from '../../../../api/receiving';
import useSavedList from '../../../../hooks/data/useSavedList';
import useScanOutcome from '../../../../scanning/hooks/useScanOutcome';
import { noSuchToteOutcome } from './scanOutcomes';
import useToteLabels from './useToteLabels';

const NONE = [];

/** The Receiving list's scanner: a scan opens its tote. It also hands on the shipped `totes`. */
const useToteFinder = () => {
  const { report, whileLookingUp, ...outcome } = useScanOutcome();
  const totes = useSavedList(shippedTotesQuery()).items ?? NONE;
  const labels = useToteLabels(totes);

  const onCode = async code => {
    const found = await whileLookingUp(code, labels.find(code));
    report(found.length > 0 ? labels.open(found) : noSuchToteOutcome(code));
  };

  return { ...outcome, onCode, totes };
};

export default useToteFinder;
