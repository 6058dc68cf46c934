import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCamera } from '../standIns/camera';
import { createWatched } from '../standIns/watched';

const keychain = {
  read: async () => sessionStorage.getItem('keychain'),
  write: async secret => sessionStorage.setItem('keychain', secret),
  clear: async () => sessionStorage.removeItem('keychain'),
};

const sound = {
  // A browser refuses to play before the page's first click.
  play: name =>
    new Audio(new URL(`../../assets/sounds/scan_${name}.wav`, import.meta.url))
      .play()
      .catch(() => {}),
};

export const createBrowserServices = () => {
  const camera = createCamera();
  const network = createWatched(true);

  const setOffline = isOffline => {
    document.cookie = `offline=${isOffline}; path=/`;
    network.set(!isOffline);
  };

  return {
    services: {
      apiUrl: '/api',
      storage: createAsyncStorage('amberline'),
      keychain,
      network,
      camera,
      sound,
    },
    controls: { camera, setOffline },
  };
};
