// The catalog, searchable in memory. The server and the app each keep one, a page at a
// time, which is why a search or a scan gives the same answer online and off.
import { codesOf, matchCode } from './barcodes.js';
import { createNameIndex } from './nameIndex.js';
import { createNdcIndex } from './ndcIndex.js';

const ONLY_DIGITS = /^\d[\d -]*$/;

export const createCatalogIndex = () => {
  const pages = new Map();
  const byCode = new Map();
  const names = createNameIndex();
  const ndcs = createNdcIndex();

  const productsWithCode = code => byCode.get(code) ?? [];

  const add = product => {
    names.add(product);
    ndcs.add(product);
    // Nearly every code has one product, so its codes share one list.
    const alone = [product];
    for (const code of codesOf(product)) {
      if (code) {
        const others = byCode.get(code);
        byCode.set(code, others?.length ? [...others, product] : alone);
      }
    }
  };

  const remove = product => {
    names.remove(product);
    ndcs.remove(product);
    codesOf(product).forEach(code => {
      byCode.set(
        code,
        productsWithCode(code).filter(other => other !== product),
      );
    });
  };

  /** Replaces whatever the page held before. */
  const setPage = (pageId, products) => {
    pages.get(pageId)?.forEach(remove);
    products.forEach(add);
    pages.set(pageId, products);
  };

  const match = code => matchCode(code, productsWithCode);

  /** The best `count` products, and the `corrections` made to the spelling to find them. */
  const search = (query, count) => {
    const text = query.trim();
    const isNumber = ONLY_DIGITS.test(text);
    const code = isNumber ? text.replace(/ +/g, '-') : text;
    const { products } = match(code);
    if (products.length > 0) {
      return { products: products.slice(0, count), corrections: [] };
    }
    return isNumber
      ? { products: ndcs.search(code, count), corrections: [] }
      : names.search(text, count);
  };

  return { setPage, match, search, withCode: productsWithCode };
};
