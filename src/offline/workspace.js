import pick from 'lodash/pick';
import mitt from 'mitt';
import { createHttp } from '../api/http';
import { createSignedInHttp } from '../api/signedInHttp';
import { toExpected } from '../utils/errors';
import { createCatalogCopy } from './catalogCopy';
import { createFolders } from './folders';
import { keepSignIn } from './keptSignIn';
import { createOutbox } from './outbox';
import { createReadCache } from './readCache';
import { createReads } from './reads';
import { createShown } from './shown';
import { createSync, KEPT_PATHS } from './sync';

/**
 * Everything that one signed-in user works with on this device. Thunks are handed it as
 * `workspace`, and components get it from `useWorkspace`.
 *
 * @typedef {object} Workspace
 * @property {{ user, store }} account - As it was at sign-in.
 * @property {object} http - Requests on the user's behalf.
 * @property {object} folders - Their corners of the device's storage.
 * @property {object} cache - The server's last answers.
 * @property {object} reads - Fetches queries into the cache.
 * @property {object} outbox - Changes on their way to the server.
 * @property {object} catalog - The device's copy of the catalog.
 * @property {object} shown - The queries that screens are showing.
 * @property {object} sync - Keeps all of that current.
 * @property {object} events - Tells of 'account', 'reachable', 'written', 'copies', 'entries', 'catalog' and 'synced'.
 * @property {() => Promise} open - Reads what the first screen needs.
 * @property {() => Promise} close - Nothing is sent, saved or told after this.
 */

/**
 * `onEnded(error)` hears that the server no longer accepts the sign-in.
 *
 * @returns {Workspace}
 */
export const createWorkspace = (services, signIn, onEnded) => {
  const account = pick(signIn, 'user', 'store');
  const events = mitt();
  const tell = name => event => events.emit(name, event);

  const http = createSignedInHttp(
    createHttp(services, tell('reachable')),
    signIn,
    {
      onEnded,
      onRenewed: async renewed => {
        events.emit('account', pick(renewed, 'user', 'store'));
        events.emit('written', {
          place: 'keychain',
          isSaved: await keepSignIn(services.keychain, renewed),
        });
      },
    },
  );
  const folders = createFolders(services, account, tell('written'));
  const shown = createShown();

  const cache = createReadCache({
    folder: folders.sync,
    pathsInUse: () =>
      new Set([...KEPT_PATHS, ...shown.paths(), ...outbox.subjects()]),
    onChange: tell('copies'),
  });

  const outbox = createOutbox({
    folder: folders.sync,
    cache,
    http,
    services,
    onChange: tell('entries'),
    // If this read fails, a later sync makes up for it.
    onDoubt: query =>
      reads
        .fetch(query)
        .catch(error => toExpected(error, services.reportError)),
  });

  const reads = createReads({ http, cache, outbox });

  const catalog = createCatalogCopy({
    folder: folders.catalog,
    http: http.inBackground(),
    timeZone: account.store.timeZone,
    timings: services.timings,
    onChange: tell('catalog'),
  });

  const sync = createSync({
    http,
    cache,
    outbox,
    catalog,
    shown,
    services,
    onOutcome: tell('synced'),
  });

  events.on('reachable', isReachable => !isReachable && sync.askSoon());
  // Writes that failed on a full device are tried again, even if the user changes nothing more.
  events.on('synced', () =>
    Object.values(folders).forEach(folder => folder.flush()),
  );

  const open = async () => {
    await cache.load();
    await outbox.load();
  };

  const close = async () => {
    events.all.clear();
    sync.stop();
    outbox.close();
    http.close();
    await Promise.all(Object.values(folders).map(folder => folder.close()));
  };

  return {
    account,
    http,
    folders,
    cache,
    reads,
    outbox,
    catalog,
    shown,
    sync,
    events,
    open,
    close,
  };
};
