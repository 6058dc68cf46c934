// Finds families by the words of their packages' name, generic name, brand and manufacturer.
//
// A catalog repeats those texts many times, so each distinct one, a phrase, is indexed once for its
// field: word → phrases → families. No two families share a name, so its phrases are its words.
import SearchableMap from 'minisearch/SearchableMap';
import { addPackage, createFamily, removePackage } from './family.js';
import { wordsOf } from './words.js';

export const DRUG_FIELDS = ['name', 'genericName', 'brandName'];

const withPackages = families =>
  [...families].filter(family => family.products.length > 0);

/** The families that some of the phrases belong to. */
export const familiesOf = phrases => {
  const found = new Set();
  for (const { families } of phrases) {
    for (const family of families) {
      found.add(family);
    }
  }
  return withPackages(found);
};

const createField = (noFamilies, onNewWord) => {
  const byText = new Map();
  const byWord = new Map();

  const addPhrase = text => {
    const phrase = { text, families: noFamilies() };
    byText.set(text, phrase);
    wordsOf(text).forEach(word => {
      if (byWord.has(word)) {
        byWord.get(word).push(phrase);
      } else {
        byWord.set(word, [phrase]);
        onNewWord(word);
      }
    });
    return phrase;
  };

  return { byWord, phraseOf: text => byText.get(text) ?? addPhrase(text) };
};

export const createNameIndex = () => {
  const families = new Map();
  const vocabulary = new Set();
  // The same words as a tree, which finds them by their start or spelling.
  const tree = new SearchableMap();

  const learn = word => {
    if (!vocabulary.has(word)) {
      vocabulary.add(word);
      tree.set(word, true);
    }
  };

  // A family is linked to its name once, and to the others by each package.
  const fields = {
    name: createField(() => [], learn),
    genericName: createField(() => new Set(), learn),
    brandName: createField(() => new Set(), learn),
    manufacturer: createField(() => new Set(), learn),
  };

  const addFamily = name => {
    const phrases = wordsOf(name).map(fields.name.phraseOf);
    const family = createFamily(
      name,
      phrases.map(({ text }) => text),
    );
    phrases.forEach(phrase => phrase.families.push(family));
    families.set(name, family);
    return family;
  };

  const link = (family, field, text) =>
    text && field.phraseOf(text).families.add(family);

  const add = product => {
    const family = families.get(product.name) ?? addFamily(product.name);
    addPackage(family, product);
    link(family, fields.genericName, product.genericName ?? product.name);
    link(family, fields.brandName, product.brandName);
    link(family, fields.manufacturer, product.manufacturer);
  };

  // Its phrases stay. They only nominate families, and each product is checked again.
  const remove = product => removePackage(families.get(product.name), product);

  const phrasesIn = (field, word) => fields[field].byWord.get(word) ?? [];

  return {
    add,
    remove,
    families: () => withPackages(families.values()),
    /** Each is `{ text, families }`. */
    phrasesWith: (fieldNames, words) =>
      [].concat(
        ...fieldNames.flatMap(field =>
          words.map(word => phrasesIn(field, word)),
        ),
      ),
    has: word => vocabulary.has(word),
    /** Whether any product has the word in that field. */
    isUsedIn: (field, word) => fields[field].byWord.has(word),
    wordsStarting: start => [...tree.atPrefix(start).keys()],
    wordsWithin: (edits, word) => [...tree.fuzzyGet(word, edits).keys()],
  };
};
