import { useEffect } from 'react';
import useServices from '../../../../hooks/device/useServices';
import useTask from '../../../../hooks/tasks/useTask';

/** Asks for Bluetooth as the screen opens. `error` says if it is denied or off, and `run` checks again. */
const useBluetoothCheck = () => {
  const { bluetooth } = useServices();
  const { run, error } = useTask(async onReady => {
    await bluetooth.ensureReady();
    onReady?.();
  });

  useEffect(() => {
    run();
  }, [run]);

  return { run, error };
};

export default useBluetoothCheck;
