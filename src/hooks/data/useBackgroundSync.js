import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createBackoff } from '../../offline/backoff';
import {
  probeServer,
  reachabilityChanged,
  selectIsOnline,
} from '../../redux/slices/connectionSlice';
import { syncEverything } from '../../redux/thunks/sync';
import useIsForeground from '../device/useIsForeground';
import useServices from '../device/useServices';

const SYNC_EVERY_MS = 10 * 60_000;

/** Syncs on start, on reconnecting, on returning to the foreground, and now and then. */
const useBackgroundSync = () => {
  const dispatch = useDispatch();
  const { network } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useIsForeground();

  useEffect(
    () =>
      network.subscribe(isConnected =>
        dispatch(isConnected ? probeServer() : reachabilityChanged(false)),
      ),
    [dispatch, network],
  );

  useEffect(() => {
    if (isForeground && isOnline) {
      dispatch(syncEverything());
      const timer = setInterval(
        () => dispatch(syncEverything()),
        SYNC_EVERY_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, isForeground, isOnline]);

  // Wi-Fi can have bars and no route, so only asking tells when the server is back.
  useEffect(() => {
    if (isForeground && !isOnline) {
      const backoff = createBackoff(() => {
        dispatch(probeServer());
        backoff.schedule();
      });
      backoff.schedule();
      return backoff.reset;
    }
  }, [dispatch, isForeground, isOnline]);
};

export default useBackgroundSync;
