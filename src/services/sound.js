import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const NAMES = ['counted', 'caution', 'unknown', 'alert'];

const load = name =>
  Platform.OS === 'android'
    ? new Sound(`asset:/sounds/scan_${name}.wav`)
    : new Sound(`scan_${name}.wav`, Sound.MAIN_BUNDLE);

export const createSound = () => {
  // A scan must be heard with the iPad on silent, and must not stop the shop's radio.
  Sound.setCategory('Playback', true);
  const clips = Object.fromEntries(NAMES.map(name => [name, load(name)]));

  return { play: name => clips[name].stop(() => clips[name].play()) };
};
