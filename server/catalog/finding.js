import { ifAnyOffered, matchAmong } from '@amberline/rules/barcodes';
import { loadProducts } from './products.js';

const idsOf = products => products.map(product => product.id);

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
