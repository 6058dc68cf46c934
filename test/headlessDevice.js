// The app without its screens: the real store, outbox and caches, on a link that can fail.
import { createStore } from '../src/redux/store';
import { signIn, startApp, stopApp } from '../src/redux/thunks/session';
import { openLink } from './link';
import { PASSWORD } from './server';
import {
  createMemoryKeychain,
  createMemoryStorage,
  survivorsOf,
} from './storage';

const running = new Set();

afterEach(() => running.forEach(device => device.close()));

export const startHeadless = async (server, username = 'north') => {
  const link = await openLink(server.app);
  let store;

  const device = {
    link,
    services: {
      apiUrl: link.url,
      storage: createMemoryStorage(),
      keychain: createMemoryKeychain(),
    },
    dispatch: action => store.dispatch(action),
    select: (selector, ...args) => selector(store.getState(), ...args),
    signIn: name =>
      store.dispatch(signIn({ username: name, password: PASSWORD })),
    goOffline: () => {
      link.fate = () => 'lose request';
    },
    goOnline: () => {
      link.fate = () => null;
    },
    restart: async () => {
      device.services = { ...device.services, ...survivorsOf(device.services) };
      store?.dispatch(stopApp());
      store = createStore(device.services);
      await store.dispatch(startApp());
    },
    close: () => {
      running.delete(device);
      store.dispatch(stopApp());
      link.close();
    },
  };

  running.add(device);
  await device.restart();
  await device.signIn(username);
  return device;
};
