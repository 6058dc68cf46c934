// The app without its screens: the real store, outbox and caches, on a link that can fail.
import { TIMINGS } from '@amberline/rules/timings';
import { restoreCandidates } from '../src/offline/newest';
import { createSession } from '../src/redux/session';
import { selectData } from '../src/redux/slices/copiesSlice';
import { failOnBug } from './bugs';
import { openLink } from './link';
import { PASSWORD } from './server';
import {
  createMemoryKeychain,
  createMemoryStorage,
  survivorsOf,
} from './storage';

const running = new Set();

afterEach(() => running.forEach(device => device.close()));

/** Opens the app on what `ownServices` hold. It syncs only when told to. */
const openHeadless = async (server, ownServices) => {
  const link = await openLink(server.app);

  const device = {
    link,
    services: {
      apiUrl: link.url,
      timings: TIMINGS,
      reportError: failOnBug,
      storage: createMemoryStorage(),
      keychain: createMemoryKeychain(),
      deviceIdentity: async () => 'first tablet',
      ...ownServices,
    },
    get workspace() {
      return device.session.getState().workspace;
    },
    dispatch: action => device.session.getState().store.dispatch(action),
    select: (selector, ...args) =>
      selector(device.session.getState().store.getState(), ...args),
    fetch: query => device.workspace.reads.fetch(query),
    send: () => device.workspace.outbox.replay(),
    sync: () => device.workspace.sync.now(),
    /** What a screen would show for the query without the network. */
    read: async query => {
      await restoreCandidates(device.workspace.cache, query);
      return device.select(selectData, query);
    },
    signIn: username => device.session.signIn({ username, password: PASSWORD }),
    goOffline: () => {
      link.fate = () => 'lose request';
    },
    goOnline: () => {
      link.fate = () => null;
    },
    restart: async () => {
      device.services = { ...device.services, ...survivorsOf(device.services) };
      device.session?.stop();
      device.session = createSession(device.services);
      await device.session.start();
    },
    close: () => {
      running.delete(device);
      device.session.stop();
      link.close();
    },
  };

  running.add(device);
  await device.restart();
  return device;
};

/** A fresh install, signed in. */
export const startHeadless = async (
  server,
  username = 'north',
  ownServices,
) => {
  const device = await openHeadless(server, ownServices);
  await device.signIn(username);
  return device;
};
