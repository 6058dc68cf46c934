// The server's search index. It never holds a price or stock, and
// follows the products table by its page checksums.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { unpackRows } from '@amberline/rules/catalogPages';
import { coalesce } from '@amberline/rules/coalesce';
import { listPages, loadPage } from './pages.js';

export const createLiveIndex = db => {
  const index = createCatalogIndex();
  const checksums = new Map();

  const refresh = coalesce(async () => {
    const pages = await listPages(db, 'products');
    const current = new Map(pages.map(page => [page.pageNo, page.checksum]));
    for (const pageNo of new Set([...current.keys(), ...checksums.keys()])) {
      if (current.get(pageNo) !== checksums.get(pageNo)) {
        index.setPage(
          pageNo,
          unpackRows(await loadPage(db, `products-${pageNo}`)),
        );
        checksums.set(pageNo, current.get(pageNo));
      }
    }
  });

  const { match, search, withCode } = index;
  return { refresh, match, search, withCode };
};
