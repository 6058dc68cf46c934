import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import useServices from '../../../../hooks/device/useServices';
import useBrowsing from '../../../../hooks/screen/useBrowsing';

/** A ref for the search field, which takes the focus once "Search by name" has brought it to the front. */
const useFocusWhenWanted = () => {
  const field = useRef(null);
  const { timings } = useServices();
  const isInFront = useIsFocused();
  const [isWanted, setIsWanted] = useBrowsing('isSearchWanted');

  const focus = useLatestCallback(() => {
    field.current.focus();
    setIsWanted(false);
  });

  // The screen that is being left hands the focus to the scanner, so this waits its turn.
  useEffect(() => {
    if (isWanted && isInFront) {
      const timer = setTimeout(focus, timings.focusSettleMs);
      return () => clearTimeout(timer);
    }
  }, [isWanted, isInFront, focus, timings]);

  return field;
};

export default useFocusWhenWanted;
