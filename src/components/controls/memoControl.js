import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * As `memo`, for a control: a new function for its `event` is called, but doesn't draw it again.
 * Each scan draws its screen again, and the screen's controls are most of that work.
 */
export const memoControl = (Control, event) => {
  const Drawn = memo(Control);
  const Steady = props => {
    const handler = { [event]: useLatestCallback(props[event]) };
    return <Drawn {...props} {...handler} />;
  };
  return Steady;
};
