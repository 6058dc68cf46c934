import { useEffect } from 'react';
import useIsForeground from '../device/useIsForeground';
import useServices from '../device/useServices';
import useWorkspace from './useWorkspace';

/** Runs the sync while the app is in the foreground, and at once when the network comes back. */
const useBackgroundSync = () => {
  const { events, sync } = useWorkspace();
  const { network } = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      network.subscribe(isConnected =>
        isConnected ? sync.now() : events.emit('reachable', false),
      ),
    [network, events, sync],
  );

  useEffect(() => {
    if (isForeground) {
      sync.start();
      return sync.stop;
    }
  }, [sync, isForeground]);
};

export default useBackgroundSync;
