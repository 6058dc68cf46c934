// The catalog in the device's memory: the server's own search and matching, over downloaded pages.
import { ifAnyOffered } from '@amberline/rules/barcodes';
import { todayIn } from '@amberline/rules/calendar';
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { pageNoOf, stockOf, unpackRows } from '@amberline/rules/catalogPages';
import { cheapestFirst } from '@amberline/rules/equivalents';
import { bestOffer, isAvailable, stockStatus } from '@amberline/rules/prices';
import groupBy from 'lodash/groupBy';

export const createDeviceCatalog = timeZone => {
  const index = createCatalogIndex();
  const pages = { products: new Map(), costs: new Map(), offers: new Map() };
  let pricesAsOf = null;
  let stock = null;

  /** Without a `page`, that page no longer exists. */
  const setPage = (id, page) => {
    const [kind, pageNo] = id.split('-');
    const records = page ? unpackRows(page) : [];
    if (kind === 'products') {
      pages.products.set(pageNo, records);
      index.setPage(pageNo, records);
    } else {
      pages[kind]?.set(Number(pageNo), groupBy(records, 'rowNo'));
    }
  };

  const rowsFor = (kind, { rowNo }) =>
    pages[kind].get(pageNoOf(rowNo))?.[rowNo] ?? [];

  const withPrice = (product, today) => {
    const [cost] = rowsFor('costs', product);
    if (!cost || !stock || !pricesAsOf) {
      return { ...product, price: null };
    }
    const { unitPrice } = cost;
    const qtyAvailable = stockOf(stock.pages, product.rowNo);
    const { promoPrice, promoEnds } = bestOffer(
      today,
      unitPrice,
      rowsFor('offers', product),
    );
    const status = stockStatus({
      discontinued: product.discontinued,
      qtyAvailable,
    });
    return {
      ...product,
      price: {
        unitPrice,
        promoPrice,
        promoEnds,
        qtyAvailable,
        status,
        fetchedAt: pricesAsOf,
        stockAsOf: stock.asOf,
      },
    };
  };

  const withPrices = products => {
    const today = todayIn(timeZone);
    return products.map(product => withPrice(product, today));
  };

  const offered = products =>
    withPrices(products).filter(product => product.price);

  const productsWith = (field, values) => {
    const wanted = new Set(values);
    return offered(
      [...pages.products.values()].flatMap(page =>
        page.filter(product => wanted.has(product[field])),
      ),
    );
  };

  const search = (text, count) => {
    // Look further while products that the store isn't offered leave the list short.
    for (let reach = count; ; reach *= 4) {
      const { products, corrections } = index.search(text, reach);
      const items = offered(products);
      if (items.length >= count || products.length < reach) {
        return { items: items.slice(0, count), corrections };
      }
    }
  };

  const equivalents = group => {
    const products = productsWith('equivalenceGroup', [group]);
    return cheapestFirst(
      todayIn(timeZone),
      products.filter(product => isAvailable(product.price.status)),
    );
  };

  return {
    setPage,
    setPricesAsOf: instant => {
      pricesAsOf = instant;
    },
    setStock: counts => {
      stock = counts;
    },
    search,
    equivalents,
    withCode: code => ifAnyOffered(withPrices(index.match(code).products)),
    withIds: ids => productsWith('id', ids),
  };
};
