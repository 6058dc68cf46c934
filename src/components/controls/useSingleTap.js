import { useEffect, useRef } from 'react';
import useServices from '../../hooks/device/useServices';
import { TARGET } from '../../styles/layout';

// The last tap anywhere in the app: `{ x, y, at, repeats }`.
let lastTap = null;

/**
 * Wraps `onPress` so that a double tap acts once. The second tap often lands on whatever the first
 * put under the finger, so it is known by its place, whichever control is there: it comes just after
 * the first tap, or just after that control appeared. One that `repeats`, such as plus, takes every tap of a run.
 */
const useSingleTap = (onPress, { repeats, label } = {}) => {
  const { doubleTapMs } = useServices().timings;
  const appearedAt = useRef(Infinity);

  useEffect(() => {
    appearedAt.current = Date.now();
  }, [label]);

  return event => {
    const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
    // A screen reader's press has no place.
    if (x === undefined) {
      onPress(event);
      return;
    }

    // The touch's own time, since the first tap's work may have kept this one waiting.
    const tap = { x, y, at: timestamp ?? event?.timeStamp, repeats };
    const isSamePlace =
      lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < TARGET;
    const isTooSoon =
      tap.at - lastTap?.at < doubleTapMs ||
      Date.now() - appearedAt.current < doubleTapMs;

    if (!isSamePlace || !isTooSoon || (repeats && lastTap.repeats)) {
      lastTap = tap;
      onPress(event);
    } else if (!repeats) {
      // So a finger that goes on tapping minus never gets through to the bin.
      lastTap.at = tap.at;
    }
  };
};

export default useSingleTap;
