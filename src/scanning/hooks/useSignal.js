import { useCallback } from 'react';
import { Vibration } from 'react-native';
import { useSelector } from 'react-redux';
import useServices from '../../hooks/device/useServices';

// iOS reads a pattern as the pauses between buzzes of one length, so a miss and an alert differ in their count.
const VIBRATIONS = {
  counted: 30,
  caution: [0, 200],
  unknown: [0, 90, 70, 90],
  alert: [0, 300, 100, 300, 100, 300],
};

/** Tells the hands and ears how a scan went: 'counted', 'caution', 'unknown' or 'alert'. */
const useSignal = () => {
  const { sound } = useServices();
  const hasSound = useSelector(state => state.settings.scanSound);

  return useCallback(
    name => {
      Vibration.vibrate(VIBRATIONS[name]);
      if (hasSound) {
        sound.play(name);
      }
    },
    [hasSound, sound],
  );
};

export default useSignal;
