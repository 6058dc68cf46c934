import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = onChange => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const useIsForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');

export default useIsForeground;
