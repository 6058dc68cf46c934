import { ifAnyOffered, matchAmong } from '@amberline/rules/barcodes';
import { toOffsetPage } from '../http/paging.js';
import { loadOffered, loadProducts } from './products.js';

const idsOf = products => products.map(product => product.id);

export const searchProducts = async (
  { db, catalog },
  store,
  { q, ...page },
) => {
  // The index knows no prices. Look further while unpriced products leave the page short.
  for (let reach = page.limit + 1; ; reach *= 4) {
    const { products, corrections } = catalog.search(q, page.cursor + reach);
    const ids = idsOf(products.slice(page.cursor));
    const offered = await loadOffered(db, store, ids);
    if (offered.length > page.limit) {
      const nextCursor = String(
        page.cursor + ids.indexOf(offered[page.limit].id),
      );
      return { items: offered.slice(0, page.limit), nextCursor, corrections };
    }
    if (ids.length < reach) {
      return { ...toOffsetPage(offered, page), corrections };
    }
  }
};

/** The index nominates products and the live rows decide. A miss first brings the index up to date. */
export const findByCode = async ({ db, catalog }, store, code) => {
  const attempt = async () => {
    const live = await loadProducts(
      db,
      store,
      idsOf(catalog.match(code).products),
    );
    return matchAmong(code, ifAnyOffered([...live.values()]));
  };

  const match = await attempt();
  if (match.products.length > 0) {
    return match;
  }
  await catalog.refresh();
  return attempt();
};
