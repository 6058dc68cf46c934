import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import useScans from './useScans';
import useSignal from './useSignal';

/** Takes the scans while a sheet is open. Answers whether it has turned one away. */
const useSheetScans = ({ onScan, passesScans }) => {
  const { focus, router } = useScans();
  const signal = useSignal();
  const [hasRefused, setHasRefused] = useState(false);

  const take = useLatestCallback(code => {
    if (onScan) {
      onScan(code);
    }
    if (passesScans) {
      router.toScreen(code);
    }
    if (!onScan && !passesScans) {
      signal('unknown');
      setHasRefused(true);
    }
  });

  useEffect(() => {
    // On Android a field behind the sheet would keep its focus, and the sheet would hear no scans.
    focus.leaveFields();
    return router.addSheet(take);
  }, [focus, router, take]);

  return hasRefused;
};

export default useSheetScans;
