// The catalog in the device's memory: the server's own search and matching, over downloaded pages.
import { ifAnyOffered } from '@amberline/rules/barcodes';
import { todayIn } from '@amberline/rules/calendar';
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import {
  PAGE_SIZE,
  pageNoOf,
  stockOf,
  unpackCosts,
  unpackProducts,
  unpackRows,
} from '@amberline/rules/catalogPages';
import { cheapestFirst } from '@amberline/rules/equivalents';
import { bestOffer, isAvailable, stockStatus } from '@amberline/rules/prices';
import { rowsOf } from '@amberline/rules/search/packages';
import groupBy from 'lodash/groupBy';

const EMPTY_PAGE = { fields: [], values: [], rows: [] };

export const createDeviceCatalog = timeZone => {
  const index = createCatalogIndex();
  const pages = { products: new Map(), costs: new Map(), offers: new Map() };
  let pricesAsOf = null;
  let stock = null;

  /** Without a `page`, that page no longer exists. */
  const setPage = (id, page = EMPTY_PAGE) => {
    const [kind, pageNo] = id.split('-');
    if (kind === 'products') {
      const products = unpackProducts(page);
      pages.products.set(pageNo, products);
      index.setPage(pageNo, products);
    } else if (kind === 'names') {
      index.setDrugNames(pageNo, unpackRows(page));
    } else if (kind === 'costs') {
      pages.costs.set(Number(pageNo), unpackCosts(page));
    } else if (kind === 'offers') {
      pages.offers.set(Number(pageNo), groupBy(unpackRows(page), 'rowNo'));
    }
  };

  const priceOf = ({ rowNo, discontinued }, today) => {
    const pageNo = pageNoOf(rowNo);
    const unitPrice = pages.costs.get(pageNo)?.[rowNo % PAGE_SIZE];
    if (!unitPrice || !stock || !pricesAsOf) {
      return null;
    }
    const offers = pages.offers.get(pageNo)?.[rowNo] ?? [];
    const { promoPrice, promoEnds } = bestOffer(today, unitPrice, offers);
    const qtyAvailable = stockOf(stock.pages, rowNo);
    const status = stockStatus({ discontinued, qtyAvailable });
    return {
      unitPrice,
      promoPrice,
      promoEnds,
      qtyAvailable,
      status,
      fetchedAt: pricesAsOf,
      stockAsOf: stock.asOf,
    };
  };

  const withPrices = products => {
    const today = todayIn(timeZone);
    return products.map(product => ({
      ...product,
      price: priceOf(product, today),
    }));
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

  /** Answers as `GET /products` does, with its first `limit` rows. */
  const search = (
    text,
    { limit, perName = limit, name, timesBought = new Map() },
  ) => {
    const today = todayIn(timeZone);
    const buyer = {
      today,
      timesBought,
      priceOf: product => priceOf(product, today),
    };

    // Look further while products that the store isn't offered leave the list short.
    for (let count = limit; ; count *= 4) {
      const { groups, closest, ...notes } = index.search(text, {
        timesBought,
        count,
        name,
      });
      const items = [];
      for (const group of groups) {
        if (items.length < limit) {
          items.push(...rowsOf(group, buyer, perName));
        }
      }
      if (items.length >= limit || groups.length < count) {
        return {
          ...notes,
          items: items.slice(0, limit),
          closest: closest.flatMap(group => rowsOf(group, buyer, 1)),
        };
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
    jobs: index.jobs,
    setPricesAsOf: instant => {
      pricesAsOf = instant;
    },
    setStock: counts => {
      stock = counts;
    },
    search,
    equivalents,
    withCode: code => ifAnyOffered(withPrices(index.match(code).products)),
    inGroups: groups => productsWith('equivalenceGroup', groups),
    withIds: ids => productsWith('id', ids),
  };
};
