import Sound from 'react-native-sound';

const NAMES = ['counted', 'over', 'unknown', 'alert'];

export const createSound = () => {
  // A scan must be heard with the iPad on silent, and must not stop the shop's radio.
  Sound.setCategory('Playback', true);
  const clips = Object.fromEntries(
    NAMES.map(name => [name, new Sound(`scan_${name}.wav`, Sound.MAIN_BUNDLE)]),
  );

  return { play: name => clips[name].stop(() => clips[name].play()) };
};
