import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Work that the user waits for: `run` starts it, and `error` is why it last failed. */
const useTask = work => {
  const [state, setState] = useState({ isBusy: false, error: null });

  const run = useLatestCallback(async (...args) => {
    if (state.isBusy) {
      return;
    }
    setState({ isBusy: true, error: null });
    try {
      await work(...args);
      setState({ isBusy: false, error: null });
    } catch (error) {
      setState({ isBusy: false, error });
    }
  });

  return { ...state, run };
};

export default useTask;
