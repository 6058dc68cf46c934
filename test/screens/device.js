// The whole app on a pretend device, with stand-ins for its hardware and a real server behind it.
import { TIMINGS } from '@amberline/rules/timings';
import {
  act,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import App from '../../App';
import { createCamera } from '../../dev/standIns/camera';
import { createFiles } from '../../dev/standIns/files';
import { createFakePush } from '../../dev/standIns/push';
import { createWatched } from '../../dev/standIns/watched';
import { READING_LISTS } from '../../src/offline/sync/kept';
import { createZebraPrinter } from '../../src/printing/zebraPrinter';
import { failOnBug } from '../bugs';
import { createFakeZebra, QUICK_TIMING } from '../fakeZebra';
import { openLink } from '../link';
import { PASSWORD } from '../server';
import {
  createMemoryKeychain,
  createMemoryStorage,
  survivorsOf,
} from '../storage';
import { until } from '../time';
import { fill, tap } from './user';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const links = [];

// A test reads these views' props and calls their handlers.
const standIn = testID => props => <View testID={testID} {...props} />;

configure({ asyncUtilTimeout: 15_000 });

export const turnTo = size =>
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));

beforeEach(() => {
  // Real replies arrive when they will, which no act() can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  turnTo(PHONE);
});

// The server finishes what it has begun, which would otherwise run into the next test or a closed database.
afterEach(async () => {
  for (const link of links.splice(0)) {
    link.fate = () => 'lose request';
    await until(() => link.unanswered === 0);
    link.close();
  }
});

export const signInAs = async (username, password = PASSWORD) => {
  await fill('Username', username);
  await fill('Password', password);
  await tap('Sign in');
};

/** A fresh install, opened. */
export const install = async (server, ownServices = {}) => {
  const link = await openLink(server.app);
  links.push(link);
  const sounds = [];
  const zebra = createFakeZebra();

  const device = {
    link,
    sounds,
    zebra,
    services: {
      apiUrl: link.url,
      timings: TIMINGS,
      reportError: failOnBug,
      windowMetrics: { frame: { x: 0, y: 0, ...PHONE }, insets: NO_INSETS },
      storage: createMemoryStorage(),
      keychain: createMemoryKeychain(),
      network: createWatched(true),
      camera: createCamera(),
      sound: { play: name => sounds.push(name) },
      push: createFakePush(),
      bluetooth: zebra.bluetooth,
      printer: createZebraPrinter(zebra.bluetooth, QUICK_TIMING),
      deviceIdentity: async () => 'first tablet',
      datePicker: { isDialog: true, Calendar: standIn('calendar') },
      files: createFiles(),
      pdf: { Viewer: standIn('pdf') },
      webView: { Document: standIn('document'), Site: standIn('site') },
      ...ownServices,
    },
    goOffline: () => {
      link.fate = () => 'lose request';
      act(() => device.services.network.set(false));
    },
    goOnline: () => {
      link.fate = () => null;
      act(() => device.services.network.set(true));
    },
    restart: async () => {
      device.services = { ...device.services, ...survivorsOf(device.services) };
      screen.unmount();
      render(<App services={device.services} />);
      await screen.findAllByRole('heading');
    },
    showToCamera: async (...codes) => {
      await screen.findByTestId(/^camera/);
      await act(async () => {});
      await act(async () => device.services.camera.showFrame(codes));
    },
    /** Waits until storage holds a text, such as something that is fetched ahead. */
    untilStored: text =>
      waitFor(() =>
        expect(
          [...device.services.storage.texts.values()].some(value =>
            value.includes(text),
          ),
        ).toBe(true),
      ),
  };

  render(<App services={device.services} />);
  return device;
};

/** The app signed in, on Products, with its first sync done. */
export const openApp = async (
  server,
  { username = 'north', ...ownServices } = {},
) => {
  const device = await install(server, ownServices);
  await signInAs(username);
  await device.untilStored('"pageIds":[');
  await device.untilStored(READING_LISTS.at(-1).path);
  // A reply that came after `goOffline` would put the app back online.
  await waitFor(() => expect(device.link.unanswered).toBe(0));
  return device;
};
