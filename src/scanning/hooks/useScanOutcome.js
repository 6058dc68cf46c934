import { useState } from 'react';
import useServices from '../../hooks/device/useServices';
import { readableCode } from '../../utils/text';
import useSignal from './useSignal';

/**
 * What the last scan did, as `result`. `report` takes an outcome: a `signal` to sound, and any
 * of a Notice's props to show. `whileLookingUp(code, work)` shows a spinner if the work is slow.
 */
const useScanOutcome = () => {
  const { timings } = useServices();
  const signal = useSignal();
  const [result, setResult] = useState(null);

  const report = outcome => {
    if (outcome.signal) {
      signal(outcome.signal);
    }
    setResult(outcome.title ? outcome : null);
  };

  const whileLookingUp = (code, work) => {
    const timer = setTimeout(
      () =>
        setResult({
          isBusy: true,
          title: 'Looking up this code',
          detail: readableCode(code),
        }),
      timings.slowLookupMs,
    );
    return work.finally(() => clearTimeout(timer));
  };

  return { result, report, whileLookingUp, dismiss: () => setResult(null) };
};

export default useScanOutcome;
