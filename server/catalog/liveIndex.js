// The server's search index. It never holds a price or stock, and
// follows the products and drug names by their page checksums.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { unpackProducts, unpackRows } from '@amberline/rules/catalogPages';
import { coalesce } from '@amberline/rules/coalesce';
import { readAhead } from '@amberline/rules/search/family';
import chunk from 'lodash/chunk.js';
import union from 'lodash/union.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { listPages, loadPage, stillHasPages } from './pages.js';

const PAGES_AT_ONCE = 3;
// The checksum of a page that has lost its rows, and so is not listed.
const EMPTY = '0';

/** Answers a function that hands `setPage` each page of a kind that has changed since it last ran, and says if any had. */
const follow = (db, kind, setPage) => {
  const checksums = new Map();
  return async () => {
    if (await stillHasPages(db, kind, checksums)) {
      return false;
    }
    const pages = await listPages(db, kind);
    const current = new Map(pages.map(page => [page.pageNo, page.checksum]));
    const changed = union([...current.keys()], [...checksums.keys()]).filter(
      pageNo => (current.get(pageNo) ?? EMPTY) !== checksums.get(pageNo),
    );
    for (const pageNos of chunk(changed, PAGES_AT_ONCE)) {
      const loaded = await Promise.all(
        pageNos.map(pageNo => loadPage(db, `${kind}-${pageNo}`)),
      );
      pageNos.forEach((pageNo, at) => {
        setPage(pageNo, loaded[at]);
        checksums.set(pageNo, loaded[at].checksum);
      });
    }
    return changed.length > 0;
  };
};

export const createLiveIndex = db => {
  const index = createCatalogIndex();
  const followProducts = follow(db, 'products', (pageNo, page) => {
    index.setPage(pageNo, unpackProducts(page));
    // A page at a time, so that no request is left to do them all.
    index.jobs().forEach(job => job());
  });
  const followDrugNames = follow(db, 'names', (pageNo, page) =>
    index.setDrugNames(pageNo, unpackRows(page)),
  );

  const refresh = coalesce(async () => {
    const [hasChanged] = await Promise.all([
      followProducts(),
      followDrugNames(),
    ]);
    if (hasChanged) {
      await mapInTurns(index.families(), readAhead);
    }
  });

  const { match, search, withCode } = index;
  return { refresh, match, search, withCode };
};
