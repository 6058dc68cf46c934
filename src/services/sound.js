import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const NAMES = ['counted', 'caution', 'unknown', 'alert'];

const load = name =>
  Platform.OS === 'android'
    ? new Sound(`asset:/sounds/scan_${name}.wav`)
    : new Sound(`scan_${name}.wav`, Sound.MAIN_BUNDLE);

// Sound.setCategory is left alone: on iOS it adds a Bluetooth option that the system rejects, so
// AppDelegate.swift sets the category. On Android the library mixes with the shop's radio by default.
export const createSound = () => {
  const clips = Object.fromEntries(NAMES.map(name => [name, load(name)]));

  return { play: name => clips[name].stop(() => clips[name].play()) };
};
