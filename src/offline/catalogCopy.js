// Keeps the whole catalog on the device. Each page is saved with its checksum as it arrives,
// so a download resumes where it stopped, and later ones fetch only the pages that differ.
import { coalesce } from '@amberline/rules/coalesce';
import { fetchCatalogPage, fetchManifest } from '../api/catalog';
import { nextFrame } from '../utils/time';
import { createDeviceCatalog } from './deviceCatalog';

const NOTHING_YET = { checksums: {}, asOf: null, isComplete: false };

// A timer waits for the next frame, so yielding after every page would mostly be waiting.
const WORK_BETWEEN_FRAMES_MS = 30;

/** `onChange` hears `{ isComplete, asOf, progress }`, where progress runs from 0 to 1. */
export const openCatalogCopy = ({ shelf, http, timeZone, onChange }) => {
  const catalog = createDeviceCatalog(timeZone);
  let state = NOTHING_YET;

  const announce = (progress = 1) => {
    catalog.setPricesAsOf(state.asOf);
    onChange({ isComplete: state.isComplete, asOf: state.asOf, progress });
  };

  const load = async () => {
    const saved = (await shelf.read('state')) ?? NOTHING_YET;
    let restedAt = Date.now();
    for (const id of Object.keys(saved.checksums)) {
      catalog.setPage(id, await shelf.read(id));
      if (Date.now() - restedAt > WORK_BETWEEN_FRAMES_MS) {
        await nextFrame();
        restedAt = Date.now();
      }
    }
    state = saved;
    announce(state.isComplete ? 1 : 0);
  };

  // A copy that can't be read holds nothing of the user's, and is simply downloaded again.
  const loaded = load().catch(() => announce(0));

  const replacePage = (id, page) => {
    catalog.setPage(id, page);
    const { [id]: old, ...others } = state.checksums;
    state = {
      ...state,
      checksums: page ? { ...others, [id]: page.checksum } : others,
    };
    return shelf.write({ [id]: page ?? undefined, state });
  };

  const sync = coalesce(async () => {
    await loaded;
    const { items, asOf } = await fetchManifest(http);
    state = { ...state, asOf: state.asOf ?? asOf };

    const gone = Object.keys(state.checksums).filter(
      id => !items.some(page => page.id === id),
    );
    await Promise.all(gone.map(id => replacePage(id, null)));

    const stale = items.filter(
      page => page.checksum !== state.checksums[page.id],
    );
    for (const [done, { id }] of stale.entries()) {
      if (!state.isComplete) {
        announce(1 - (stale.length - done) / items.length);
      }
      await replacePage(id, await fetchCatalogPage(http, id));
    }

    state = { ...state, asOf, isComplete: true };
    await shelf.write({ state });
    announce();
  });

  const { search, equivalents, withCode, withIds } = catalog;
  return {
    loaded,
    sync,
    isComplete: () => state.isComplete,
    search,
    equivalents,
    withCode,
    withIds,
  };
};
