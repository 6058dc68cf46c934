// The server's search index. It never holds a price or stock, and
// follows the products and drug names by their page checksums.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { unpackRows } from '@amberline/rules/catalogPages';
import { coalesce } from '@amberline/rules/coalesce';
import chunk from 'lodash/chunk.js';
import union from 'lodash/union.js';
import { listPages, loadPage } from './pages.js';

const PAGES_AT_ONCE = 3;

/** Answers a function that hands `setPage` each page of a kind that has changed since it last ran. */
const follow = (db, kind, setPage) => {
  const checksums = new Map();
  return async () => {
    const pages = await listPages(db, kind);
    const current = new Map(pages.map(page => [page.pageNo, page.checksum]));
    const changed = union([...current.keys()], [...checksums.keys()]).filter(
      pageNo => current.get(pageNo) !== checksums.get(pageNo),
    );
    for (const pageNos of chunk(changed, PAGES_AT_ONCE)) {
      const loaded = await Promise.all(
        pageNos.map(pageNo => loadPage(db, `${kind}-${pageNo}`)),
      );
      pageNos.forEach((pageNo, at) => {
        setPage(pageNo, unpackRows(loaded[at]));
        checksums.set(pageNo, current.get(pageNo));
      });
    }
  };
};

export const createLiveIndex = db => {
  const index = createCatalogIndex();
  const followProducts = follow(db, 'products', index.setPage);
  const followDrugNames = follow(db, 'names', index.setDrugNames);

  const refresh = coalesce(async () => {
    await Promise.all([followProducts(), followDrugNames()]);
  });

  const { match, search, withCode } = index;
  return { refresh, match, search, withCode };
};
