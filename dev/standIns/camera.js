import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { createWatched } from './watched';

/** A camera that sees what `showFrame` holds up. `answer` is the user's reply when asked for access. */
export const createCamera = ({
  status = 'undecided',
  answer = 'granted',
} = {}) => {
  const permission = createWatched(status);
  const frames = createWatched([]);
  const request = async () => permission.set(answer);

  const Preview = ({ isActive, isTorchOn, onFrame, style }) => {
    useEffect(
      () => (isActive ? frames.subscribe(onFrame) : undefined),
      [isActive, onFrame],
    );
    return (
      <View testID={isTorchOn ? 'camera-with-torch' : 'camera'} style={style} />
    );
  };

  return {
    usePermission: () => ({
      status: useSyncExternalStore(permission.subscribe, permission.get),
      request,
    }),
    useHasTorch: () => true,
    Preview,
    setPermission: permission.set,
    showFrame: frames.set,
  };
};
