// Finds families by the words of their packages' name, generic name, brand and manufacturer.
//
// A catalog repeats those texts many times, so each distinct one, a phrase, is indexed
// once for its field: word → phrases → families.
import SearchableMap from 'minisearch/SearchableMap';
import { addPackage, createFamily, removePackage } from './family.js';
import { wordsOf } from './words.js';

export const DRUG_FIELDS = ['name', 'genericName', 'brandName'];

const byField = create => ({
  name: create(),
  genericName: create(),
  brandName: create(),
  manufacturer: create(),
});

/** The families that some of the phrases belong to. */
export const familiesOf = phrases => {
  const found = new Set();
  for (const { families } of phrases) {
    for (const family of families) {
      found.add(family);
    }
  }
  return [...found].filter(family => family.products.length > 0);
};

export const createNameIndex = () => {
  const families = new Map();
  const phrasesByText = byField(() => new Map());
  const phrasesByWord = new Map();
  // The same words as a tree, which finds them by their start or spelling.
  const vocabulary = new SearchableMap();

  const addPhrase = (field, phrase, words) => {
    for (const word of words) {
      if (!phrasesByWord.has(word)) {
        phrasesByWord.set(
          word,
          byField(() => []),
        );
        vocabulary.set(word, true);
      }
      phrasesByWord.get(word)[field].push(phrase);
    }
  };

  const addFamily = text => {
    const family = createFamily(text, wordsOf(text));
    families.set(text, family);
    addPhrase('name', { text, families: [family] }, family.words);
    return family;
  };

  const link = (family, field, text) => {
    const known = phrasesByText[field].get(text);
    if (known) {
      known.families.add(family);
    } else if (text) {
      const phrase = { text, families: new Set().add(family) };
      phrasesByText[field].set(text, phrase);
      addPhrase(field, phrase, wordsOf(text));
    }
  };

  const add = product => {
    const family = families.get(product.name) ?? addFamily(product.name);
    addPackage(family, product);
    link(family, 'genericName', product.genericName ?? product.name);
    link(family, 'brandName', product.brandName);
    link(family, 'manufacturer', product.manufacturer);
  };

  // Its phrases stay. They only nominate families, and each product is checked again.
  const remove = product => removePackage(families.get(product.name), product);

  const phrasesIn = (field, word) => phrasesByWord.get(word)?.[field] ?? [];

  return {
    add,
    remove,
    /** Each is `{ text, families }`. */
    phrasesWith: (fields, words) =>
      [].concat(
        ...fields.flatMap(field => words.map(word => phrasesIn(field, word))),
      ),
    has: word => phrasesByWord.has(word),
    /** Whether any product has the word in that field. */
    isUsedIn: (field, word) => phrasesIn(field, word).length > 0,
    wordsStarting: start => [...vocabulary.atPrefix(start).keys()],
    wordsWithin: (edits, word) => [...vocabulary.fuzzyGet(word, edits).keys()],
  };
};
