// The catalog, searchable in memory. The server and the app each keep one, a page at a
// time, which is why a search or a scan gives the same answer online and off.
import groupBy from 'lodash/groupBy.js';
import { createBacklog } from './backlog.js';
import { matchCode } from './barcodes.js';
import { createCodeIndex } from './codeIndex.js';
import { createDrugNames } from './search/drugNames.js';
import { findNames } from './search/findNames.js';
import { createNameIndex } from './search/nameIndex.js';
import { createNdcIndex } from './search/ndcIndex.js';

/**
 * What a search finds. A group is the packages of one name, which `packages.js` makes rows of.
 *
 * @typedef {object} Found
 * @property {object[]} groups - Best first. None contradicts what was typed.
 * @property {object[]} closest - If there are no groups, the drug in other strengths or forms.
 * @property {{ typed: string, meant: string }[]} corrections - Spellings that were put right.
 * @property {{ typed: string, meant: string }[]} suggestions - Spellings that are only offered.
 * @property {string[]} ignored - Words and sizes that were passed over.
 */
const NOTHING = {
  groups: [],
  closest: [],
  corrections: [],
  suggestions: [],
  ignored: [],
};

const CODE_LABEL = /^(ndc|upc|item)[\s:#]*(?=\d)/i;
const ONLY_DIGITS = /^\d[\d -]*$/;

const byName = products =>
  Object.values(groupBy(products, 'name')).map(packages => ({
    products: packages,
  }));

const replace = (index, before, after) => {
  before.forEach(index.remove);
  after.forEach(index.add);
};

/** The index, with its changes put off until it is searched. */
const putOff = index => {
  const backlog = createBacklog();
  return {
    replace: (before, after) =>
      backlog.add(() => replace(index, before, after)),
    search: text => {
      backlog.finish();
      return index.search(text);
    },
    jobs: backlog.jobs,
  };
};

export const createCatalogIndex = () => {
  const pages = new Map();
  const names = createNameIndex();
  const drugNames = createDrugNames();
  // The soonest needed come first.
  const codes = {
    itemNumber: putOff(createCodeIndex('itemNumber')),
    upc: putOff(createCodeIndex('upc')),
    ndc: putOff(createCodeIndex('ndc')),
    gtin: putOff(createCodeIndex('gtin')),
    innerNdcs: putOff(createCodeIndex('innerNdcs')),
    ndcStart: putOff(createNdcIndex()),
  };

  /** Replaces whatever the page held before. */
  const setPage = (pageId, products) => {
    const before = pages.get(pageId) ?? [];
    replace(names, before, products);
    Object.values(codes).forEach(index => index.replace(before, products));
    pages.set(pageId, products);
  };

  /** What `setPage` has put off: see backlog.js. */
  const jobs = () =>
    [...Object.values(codes), names].flatMap(index => index.jobs());

  const withCode = (field, code) => codes[field].search(code);

  const match = code => matchCode(code, withCode);

  const find = (text, options) => {
    const isNumber = ONLY_DIGITS.test(text);
    const code = isNumber ? text.replace(/ +/g, '-') : text;
    const { products } = match(code);
    if (products.length > 0) {
      return { groups: byName(products).slice(0, options.count) };
    }
    return isNumber
      ? { groups: byName(codes.ndcStart.search(code)).slice(0, options.count) }
      : findNames({ index: names, drugNames }, text, options);
  };

  /**
   * Answers a Found, with the best `count` groups, or only the group that has a `name`.
   * `timesBought` is the store's, by product id.
   */
  const search = (
    typed,
    { timesBought = new Map(), count = Infinity, name } = {},
  ) => {
    const text = typed.trim().replace(CODE_LABEL, '');
    const found = {
      ...NOTHING,
      ...find(text, { timesBought, count: name ? Infinity : count }),
    };
    if (!name) {
      return found;
    }
    const groups = [...found.groups, ...found.closest].filter(
      ({ products }) => products[0].name === name,
    );
    return { ...found, groups, closest: [] };
  };

  return {
    setPage,
    setDrugNames: drugNames.setPage,
    jobs,
    families: names.families,
    match,
    search,
    withCode,
  };
};
