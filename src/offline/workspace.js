// Everything that one signed-in user works with on this device. What is cached and what waits
// to be sent is kept by store and user. The rest belongs to the store, and so to its next user.
import { openCatalogCopy } from './catalogCopy';
import { CHANGES } from './changes';
import { openOutbox } from './outbox';
import { openReadCache } from './readCache';
import { refreshQuery } from './reads';
import { openShelf } from './storage';

/** `listeners` are `onReads`, `onOutbox`, `onCatalog` and `onStorage`. None is called after `close`. */
export const openWorkspace = async ({
  storage,
  http,
  user,
  store,
  listeners,
}) => {
  let isClosed = false;
  const tell =
    listener =>
    (...news) => {
      if (!isClosed) {
        listeners[listener](...news);
      }
    };

  const shelf = name =>
    openShelf(storage, `${store.id}/${name}`, tell('onStorage'));
  const shelves = {
    catalog: await shelf('catalog'),
    counts: await shelf('counts'),
    printJobs: await shelf('printJobs'),
    sync: await shelf(`${user.id}/sync`),
    personal: await shelf(`${user.id}/personal`),
  };

  const cache = await openReadCache({
    shelf: shelves.sync,
    isPinned: path => outbox.entriesFor(path).length > 0,
    onChange: tell('onReads'),
  });

  const refresh = query => refreshQuery({ http, cache, outbox }, query);

  const outbox = await openOutbox({
    shelf: shelves.sync,
    cache,
    http,
    onChange: tell('onOutbox'),
    // A refusal often means that the subject has moved on. If this read fails, the next will show it.
    onRefused: ({ kind, payload }) =>
      refresh(CHANGES[kind].query(payload.id)).catch(() => {}),
  });

  const catalog = openCatalogCopy({
    shelf: shelves.catalog,
    http,
    timeZone: store.timeZone,
    onChange: tell('onCatalog'),
  });

  const close = async () => {
    isClosed = true;
    outbox.close();
    http.close();
    await Promise.all(Object.values(shelves).map(each => each.close()));
  };

  return { http, shelves, cache, outbox, catalog, refresh, close };
};
