import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * As `memo`, but the control isn't drawn again just because the handler for its `event` is a new
 * function. Every scan draws its screen again, and controls would be most of that work.
 */
export const memoControl = (Control, event) => {
  const Memoized = memo(Control);
  const WithLatestHandler = props => {
    const handler = { [event]: useLatestCallback(props[event]) };
    return <Memoized {...props} {...handler} />;
  };
  return WithLatestHandler;
};
