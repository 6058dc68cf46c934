// The server's search index. It holds names and codes only, never a price or stock, and
// follows the products table by its page checksums.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { rowRangeOf } from '@amberline/rules/catalogPages';
import { coalesce } from '@amberline/rules/coalesce';
import { listPages } from './pages.js';
import { INDEXED_FIELDS, splitNdcs } from './products.js';

export const createLiveIndex = db => {
  const index = createCatalogIndex();
  const checksums = new Map();

  const readPage = async pageNo => {
    const rows = await db('products')
      .select(INDEXED_FIELDS)
      .whereBetween('rowNo', rowRangeOf(pageNo));
    index.setPage(
      pageNo,
      rows.map(row => ({ ...row, innerNdcs: splitNdcs(row.innerNdcs) })),
    );
  };

  const refresh = coalesce(async () => {
    const pages = await listPages(db, 'products');
    const current = new Map(pages.map(page => [page.pageNo, page.checksum]));
    for (const pageNo of new Set([...current.keys(), ...checksums.keys()])) {
      if (current.get(pageNo) !== checksums.get(pageNo)) {
        await readPage(pageNo);
        checksums.set(pageNo, current.get(pageNo));
      }
    }
  });

  const { match, search, withCode } = index;
  return { refresh, match, search, withCode };
};
