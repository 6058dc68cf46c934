// Keeps the whole catalog on the device. Each page is saved with its checksum as it arrives,
// so a download resumes where it stopped, and later ones fetch only the pages that differ.
// Stock moves by the minute, so it is fetched whole, and less often.
import { coalesce } from '@amberline/rules/coalesce';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import difference from 'lodash/difference';
import once from 'lodash/once';
import without from 'lodash/without';
import { fetchCatalogPage, fetchManifest, fetchStock } from '../api/catalog';
import { nextFrame } from '../utils/time';
import { createDeviceCatalog } from './deviceCatalog';

// A timer waits for the next frame, so yielding after every page would mostly be waiting.
const WORK_BETWEEN_FRAMES_MS = 30;

const eachBetweenFrames = async (items, work) => {
  let restedAt = Date.now();
  for (const item of items) {
    await work(item);
    if (Date.now() - restedAt > WORK_BETWEEN_FRAMES_MS) {
      await nextFrame();
      restedAt = Date.now();
    }
  }
};

/** `onChange` hears `{ isComplete, pricesAsOf, stockAsOf, progress }`, where progress runs from 0 to 1. */
export const createCatalogCopy = ({
  folder,
  http,
  timeZone,
  timings,
  onChange,
}) => {
  const catalog = createDeviceCatalog(timeZone);
  const checksums = new Map();
  // `pageIds` are those of the last whole download, and `asOf` is the oldest that a price can be.
  let state = { pageIds: null, asOf: null };
  let stock = null;
  let isComplete = false;

  const announce = progress => {
    isComplete = Boolean(
      stock && state.pageIds?.every(id => checksums.has(id)),
    );
    catalog.setPricesAsOf(state.asOf);
    catalog.setStock(stock);
    onChange({
      isComplete,
      pricesAsOf: state.asOf,
      stockAsOf: stock?.asOf,
      progress: isComplete ? 1 : progress,
    });
  };

  const setPage = (id, page) => {
    catalog.setPage(id, page);
    if (page) {
      checksums.set(id, page.checksum);
    } else {
      checksums.delete(id);
    }
  };

  const readSaved = async () => {
    state = (await folder.read('state')) ?? state;
    stock = await folder.read('stock');
    await eachBetweenFrames(
      without(await folder.listKeys(), 'state', 'stock'),
      async id => setPage(id, await folder.read(id)),
    );
  };

  const finishIndexing = () => eachBetweenFrames(catalog.jobs(), job => job());

  // The copy holds nothing of the user's, so whatever can't be read is simply downloaded again.
  const load = once(async () => {
    await Promise.allSettled([readSaved()]);
    announce(state.pageIds ? checksums.size / (state.pageIds.length + 1) : 0);
    // A search or a scan that has been waiting goes first.
    nextFrame().then(finishIndexing);
  });

  const replacePage = async (id, page) => {
    setPage(id, page);
    await Promise.all([folder.write({ [id]: page }), finishIndexing()]);
  };

  const isStockDue = (asOf, stalePages) =>
    !stock ||
    differenceInMilliseconds(asOf, stock.asOf) >= timings.stockMs ||
    // A product that is new to the copy has no count yet.
    stalePages.some(({ id }) => id.startsWith('products'));

  /** Answers whether a page of a complete copy changed. */
  const sync = coalesce(async () => {
    await load();
    const wasComplete = isComplete;
    const { items, asOf } = await fetchManifest(http);
    const pageIds = items.map(page => page.id);
    const stale = items.filter(
      page => page.checksum !== checksums.get(page.id),
    );
    const gone = difference([...checksums.keys()], pageIds);
    state = { ...state, asOf: state.asOf ?? asOf };

    if (isStockDue(asOf, stale)) {
      stock = await fetchStock(http);
      await folder.write({ stock, state });
    }
    for (const [done, page] of stale.entries()) {
      if (!wasComplete) {
        announce(1 - (stale.length - done) / items.length);
      }
      await replacePage(page.id, await fetchCatalogPage(http, page));
    }

    state = { pageIds, asOf };
    await Promise.all([
      ...gone.map(id => replacePage(id, undefined)),
      folder.write({ state }),
    ]);
    announce(1);
    return wasComplete && stale.length + gone.length > 0;
  });

  const { search, equivalents, inGroups, withCode, withIds } = catalog;
  return {
    load,
    sync,
    isComplete: () => isComplete,
    search,
    equivalents,
    inGroups,
    withCode,
    withIds,
  };
};
