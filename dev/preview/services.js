import { TIMINGS } from '@amberline/rules/timings';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { v4 as uuid } from 'uuid';
import { createZebraPrinter } from '../../src/printing/zebraPrinter';
import { createErrorReporter } from '../../src/services/errorReporter';
import { createPush } from '../../src/services/push';
import { createFakeZebra } from '../../test/fakeZebra';
import { createCamera } from '../standIns/camera';
import { createFiles } from '../standIns/files';
import { createFakePush } from '../standIns/push';
import { createWatched } from '../standIns/watched';
import { webView } from './webView';

const server = { apiUrl: '/api', timings: TIMINGS };

const keychain = {
  read: async () => localStorage.getItem('keychain'),
  write: async secret => localStorage.setItem('keychain', secret),
  clear: async () => localStorage.removeItem('keychain'),
};

// Two browsers are two tablets.
const deviceIdentity = async () => {
  const id = localStorage.getItem('deviceId') ?? uuid();
  localStorage.setItem('deviceId', id);
  return id;
};

const sound = {
  // A browser refuses to play before the page's first click.
  play: name =>
    new Audio(new URL(`../../assets/sounds/scan_${name}.wav`, import.meta.url))
      .play()
      .catch(() => {}),
};

const datePicker = {
  isDialog: false,
  Calendar: ({ value, onPick }) => (
    <input
      type="date"
      aria-label="Date"
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) =>
        target.value >= '2000' && onPick(parseISO(target.value))
      }
    />
  ),
};

const pdf = {
  Viewer: ({ uri }) => <iframe title="PDF" src={uri} />,
};

const download = (href, name) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

const shareFile = async ({ uri, title }) => download(uri, title);

const shareText = async ({ text, title }) =>
  download(URL.createObjectURL(new Blob([text])), `${title}.txt`);

const pickFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const createBrowserServices = () => {
  const camera = createCamera();
  const zebra = createFakeZebra({
    onPrint: detail =>
      window.parent.dispatchEvent(new CustomEvent('printed', { detail })),
  });
  const push = createFakePush(createPush());
  const network = createWatched(true);

  const setOffline = isOffline => {
    document.cookie = `offline=${isOffline}; path=/`;
    network.set(!isOffline);
  };

  return {
    services: {
      ...server,
      reportError: createErrorReporter({ ...server, device: 'The preview' }),
      storage: createAsyncStorage('amberline'),
      keychain,
      network,
      camera,
      sound,
      datePicker,
      files: createFiles(),
      pdf,
      shareFile,
      shareText,
      pickFile,
      webView,
      push,
      deviceIdentity,
      bluetooth: zebra.bluetooth,
      printer: createZebraPrinter(zebra.bluetooth),
    },
    controls: { camera, zebra, push, setOffline },
  };
};
