// Finds products by the words of their name, generic name, brand and manufacturer.
//
// A catalog repeats those texts many times, so each distinct one, a phrase, is indexed
// once: word → phrases → families. A family is the products that share a name.
import memoize from 'lodash/memoize.js';
import SearchableMap from 'minisearch/SearchableMap';
import {
  compareKeys,
  comparePackages,
  hasAmounts,
  hasWord,
  rankOf,
} from './nameRanking.js';
import { amountsOf, fullWord, readQuery, wordsOf } from './searchTerms.js';
import { suggestSpellings } from './spelling.js';

const MAX_CORRECTED_WORDS = 2;

export const createNameIndex = () => {
  const vocabulary = new SearchableMap();
  const phrases = new Map();
  const families = new Map();

  // The vocabulary is a tree, which is slow to walk for each of a catalog's many repeated words.
  const phrasesWith = memoize(word => vocabulary.fetch(word, () => []));

  const addPhrase = text => {
    const phrase = { words: wordsOf(text).map(fullWord), families: new Set() };
    phrase.words.forEach(word => phrasesWith(word).push(phrase));
    phrases.set(text, phrase);
    return phrase;
  };

  const phraseFor = text => phrases.get(text) ?? addPhrase(text);

  const addFamily = text => {
    const family = {
      text,
      words: phraseFor(text).words,
      amounts: null,
      products: [],
    };
    families.set(text, family);
    return family;
  };

  const textsOf = product =>
    [
      product.name,
      product.genericName,
      product.brandName,
      product.manufacturer,
    ].filter(Boolean);

  const add = product => {
    const family = families.get(product.name) ?? addFamily(product.name);
    family.products.push(product);
    for (const text of textsOf(product)) {
      phraseFor(text).families.add(family);
    }
  };

  // Its phrases stay. They only nominate families, and each product is checked again.
  const remove = product => {
    const family = families.get(product.name);
    family.products = family.products.filter(other => other !== product);
  };

  const phraseListsFor = typed => [
    ...vocabulary.atPrefix(typed).values(),
    fullWord(typed).startsWith(typed)
      ? []
      : (vocabulary.get(fullWord(typed)) ?? []),
  ];

  const usesOf = typed =>
    phraseListsFor(typed).reduce((total, list) => total + list.length, 0);

  const familiesWithRarest = words => {
    const uses = words.map(usesOf);
    const found = new Set();
    for (const list of phraseListsFor(words[uses.indexOf(Math.min(...uses))])) {
      list.forEach(phrase =>
        phrase.families.forEach(family => found.add(family)),
      );
    }
    return [...found];
  };

  const productsWithWords = (family, words) => {
    const notInName = words.filter(typed => !hasWord(family.words, typed));
    return family.products.filter(product =>
      notInName.every(typed =>
        textsOf(product).some(text => hasWord(phrases.get(text).words, typed)),
      ),
    );
  };

  const findExactly = (query, count) => {
    const candidates = familiesWithRarest(query.words);
    // Most names are never searched for, so their amounts are read on first use.
    candidates.forEach(family => {
      family.amounts ??= amountsOf(family.text);
    });
    const ranked = candidates
      .filter(family => hasAmounts(family, query))
      .map(family => ({ family, rank: rankOf(family, query) }))
      .sort((a, b) => compareKeys(a.rank, b.rank));

    let products = [];
    for (const { family } of ranked) {
      if (products.length >= count) {
        break;
      }
      products = products.concat(
        productsWithWords(family, query.words).sort(comparePackages),
      );
    }
    return products.slice(0, count);
  };

  // Only a word that the catalog lacks is corrected: one real drug never becomes another.
  const findCorrecting = (query, count, [typed, ...otherUnknown]) => {
    if (!typed) {
      return { products: findExactly(query, count), corrections: [] };
    }
    for (const meant of suggestSpellings(vocabulary, typed)) {
      const words = query.words.map(word => (word === typed ? meant : word));
      const { products, corrections } = findCorrecting(
        { ...query, words },
        count,
        otherUnknown,
      );
      if (products.length > 0) {
        return { products, corrections: [{ typed, meant }, ...corrections] };
      }
    }
    return { products: [], corrections: [] };
  };

  const search = (text, count) => {
    const query = readQuery(text);
    const unknown = query.words.filter(typed => usesOf(typed) === 0);
    if (query.words.length === 0 || unknown.length > MAX_CORRECTED_WORDS) {
      return { products: [], corrections: [] };
    }
    return findCorrecting(query, count, unknown);
  };

  return { add, remove, search };
};
