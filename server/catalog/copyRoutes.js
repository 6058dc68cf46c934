// For those who keep a copy of the catalog.
import { packStock } from '@amberline/rules/catalogPages';
import { z } from 'zod';
import { found } from '../http/errors.js';
import { parse } from '../http/input.js';
import { sharedFor } from '../sharing.js';
import {
  manifestWithoutStockLoader,
  manifestWithStockLoader,
} from './manifests.js';
import { loadPage, pricingFor } from './pages.js';

// A new price list has every device ask for the same pages, by the same checksums.
const PAGE_KEPT_MS = 60_000;

const manifestQuery = z.object({ stock: z.stringbool().default(true) });
const pageQuery = z.object({ checksum: z.string().max(30).optional() });

const pricingOf = ({ priceTier, today }) => ({ priceTier, today });

const readStock = async db => {
  const asOf = new Date(Date.now());
  const rows = await db('stock')
    .select('rowNo', 'qtyAvailable')
    .join('products', 'id', 'productId');
  return { asOf, pages: packStock(rows) };
};

export const catalogCopyRoutes = (router, context) => {
  const { db, sharedMs } = context;
  const withStock = manifestWithStockLoader(context);
  const withoutStock = manifestWithoutStockLoader(context);

  const readPage = async (id, pricing) => {
    const page = found(await loadPage(db, id, pricing), 'page');
    return { checksum: page.checksum, json: JSON.stringify(page) };
  };
  const sharedPage = sharedFor(PAGE_KEPT_MS, (_checksum, id, pricing) =>
    readPage(id, pricing),
  );

  const sharedStock = sharedFor(sharedMs.stock, async () =>
    JSON.stringify(await readStock(db)),
  );

  router.get('/catalog', async (req, res) => {
    const load = parse(manifestQuery, req.query).stock
      ? withStock
      : withoutStock;
    res.json({ ...(await load(pricingOf(req.store))), nextCursor: null });
  });

  router.get('/catalog/:page', async (req, res) => {
    const { checksum } = parse(pageQuery, req.query);
    const id = req.params.page;
    const pricing = pricingFor(id, req.store);
    const shared = checksum && (await sharedPage(checksum, id, pricing));
    // A reading with another checksum was of a change, which may since have been undone.
    const page =
      shared && shared.checksum === checksum
        ? shared
        : await readPage(id, pricing);
    res.type('json').send(page.json);
  });

  router.get('/stock', async (_req, res) => {
    res.type('json').send(await sharedStock());
  });
};
