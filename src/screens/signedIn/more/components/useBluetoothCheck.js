import { useEffect } from 'react';
import useServices from '../../../../hooks/device/useServices';
import useTask from '../../../../hooks/tasks/useTask';

/**
 * Asks for Bluetooth as the screen opens. `error` says that it is denied or off, for as long as it is.
 * `run(next)` checks again, and goes on if all is well.
 */
const useBluetoothCheck = () => {
  const { bluetooth } = useServices();
  const { run, error } = useTask(async next => {
    await bluetooth.ensureReady();
    next?.();
  });

  useEffect(() => {
    run();
  }, [run]);

  useEffect(() => {
    if (error) {
      return bluetooth.onReady(() => run());
    }
  }, [bluetooth, error, run]);

  return { run, error };
};

export default useBluetoothCheck;
