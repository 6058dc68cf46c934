// Finds families by the words of their packages' name, generic name, brand and manufacturer.
//
// A catalog repeats those texts many times, so each distinct one, a phrase, is indexed
// once: word → phrases → families.
import memoize from 'lodash/memoize.js';
import SearchableMap from 'minisearch/SearchableMap';
import { addPackage, createFamily, removePackage } from './family.js';
import { wordsOf } from './words.js';

export const createNameIndex = () => {
  const vocabulary = new SearchableMap();
  const phrases = new Map();
  const families = new Map();

  // The vocabulary is a tree, which is slow to walk for each of a catalog's many repeated words.
  const phrasesWith = memoize(word => vocabulary.fetch(word, () => []));

  const addPhrase = text => {
    const phrase = {
      words: wordsOf(text),
      families: new Set(),
      name: false,
      genericName: false,
      brandName: false,
      manufacturer: false,
    };
    phrase.words.forEach(word => phrasesWith(word).push(phrase));
    phrases.set(text, phrase);
    return phrase;
  };

  const phraseFor = text => phrases.get(text) ?? addPhrase(text);

  const addFamily = name => {
    const family = createFamily(name, phraseFor(name).words);
    families.set(name, family);
    return family;
  };

  const link = (family, text, field) => {
    if (text) {
      const phrase = phraseFor(text);
      phrase.families.add(family);
      phrase[field] = true;
    }
  };

  const add = product => {
    const family = families.get(product.name) ?? addFamily(product.name);
    addPackage(family, product);
    link(family, product.name, 'name');
    link(family, product.genericName ?? product.name, 'genericName');
    link(family, product.brandName, 'brandName');
    link(family, product.manufacturer, 'manufacturer');
  };

  // Its phrases stay. They only nominate families, and each product is checked again.
  const remove = product => removePackage(families.get(product.name), product);

  const familiesWith = words => {
    const found = new Set();
    words.forEach(word =>
      vocabulary
        .get(word)
        ?.forEach(phrase =>
          phrase.families.forEach(family => found.add(family)),
        ),
    );
    return [...found].filter(family => family.products.length > 0);
  };

  return {
    add,
    remove,
    familiesWith,
    has: word => vocabulary.has(word),
    /** Whether any product has the word in that field. */
    isUsedIn: (field, word) =>
      Boolean(vocabulary.get(word)?.some(phrase => phrase[field])),
    wordsIn: text => phrases.get(text)?.words ?? [],
    wordsStarting: start => [...vocabulary.atPrefix(start).keys()],
    wordsWithin: (edits, word) => [...vocabulary.fuzzyGet(word, edits).keys()],
  };
};
