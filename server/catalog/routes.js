import { textUpTo } from '@amberline/rules/inputs';
import {
  MAX_CODE_LENGTH,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
} from '@amberline/rules/limits';
import { z } from 'zod';
import { found, Refusal } from '../http/errors.js';
import { idOf, parse, requiredText } from '../http/input.js';
import { offsetPage, toOffsetPage } from '../http/paging.js';
import { rankEquivalents } from './equivalents.js';
import { findByCode } from './finding.js';
import { loadOffered } from './products.js';
import { searchProducts } from './search.js';

const searchQuery = offsetPage.extend({
  q: textUpTo(MAX_SEARCH_LENGTH).min(
    MIN_SEARCH_LENGTH,
    `Type at least ${MIN_SEARCH_LENGTH} characters.`,
  ),
  perName: z.coerce.number().int().min(1).optional(),
  name: z.string().max(255).optional(),
});
const codeQuery = z.object({ code: requiredText(MAX_CODE_LENGTH) });

export const catalogRoutes = (
  router,
  { db, catalog, priceGuide, purchases },
) => {
  const productIn = async req => {
    const [product] = await loadOffered(db, req.store, [idOf(req, 'product')]);
    return found(product, 'product');
  };

  router.get('/products', async (req, res) => {
    res.json(
      await searchProducts(
        { db, catalog, priceGuide, purchases },
        req.store,
        parse(searchQuery, req.query),
      ),
    );
  });

  router.get('/products/by-code', async (req, res) => {
    const { code } = parse(codeQuery, req.query);
    const { products, pack, scan } = await findByCode(
      { db, catalog },
      req.store,
      code,
    );
    if (products.length === 0) {
      throw new Refusal(404, 'no_product', 'No product for this barcode');
    }
    if (products.length > 1) {
      throw new Refusal(
        409,
        'ambiguous_code',
        'Several products have this code. Choose one.',
        {
          candidates: products,
        },
      );
    }
    const hasScan = Object.values(scan).some(Boolean);
    res.json({ ...products[0], pack, ...(hasScan && { scan }) });
  });

  router.get('/products/:id', async (req, res) => {
    res.json(await productIn(req));
  });

  router.get('/products/:id/price', async (req, res) => {
    res.json((await productIn(req)).price);
  });

  router.get('/products/:id/substitutes', async (req, res) => {
    const page = parse(offsetPage, req.query);
    const ids = await rankEquivalents(db, req.store, await productIn(req));
    const { items, nextCursor } = toOffsetPage(ids.slice(page.cursor), page);
    res.json({ items: await loadOffered(db, req.store, items), nextCursor });
  });
};
