import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { toExpected } from '../../utils/errors';
import useServices from '../device/useServices';

/** Work that the user waits for: `run` starts it, and `error` is why it last failed. */
const useTask = work => {
  const { reportError } = useServices();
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
      setState({ isBusy: false, error: toExpected(error, reportError) });
    }
  });

  return { ...state, run };
};

export default useTask;
