// Finds families by the words of their packages' name, generic name, brand and manufacturer.
//
// A catalog repeats those texts many times, so each distinct one, a phrase, is indexed once for its
// field: word → phrases → families. No two families share a name, so its phrases are its words.
import { addPackage, createFamily, removePackage } from './family.js';
import { createVocabulary } from './vocabulary.js';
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
      const phrases = byWord.get(word);
      if (phrases) {
        phrases.push(phrase);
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
  const vocabulary = createVocabulary();
  const { learn } = vocabulary;

  // A family is linked to its name once, but its packages may link it to another phrase again.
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
    const { name, brandName, manufacturer } = product;
    const genericName = product.genericName ?? name;
    const family = families.get(name) ?? addFamily(name);
    // Most packages repeat the texts of the one before, which are linked already.
    const before = family.products[family.products.length - 1];
    addPackage(family, product);
    if (genericName !== before?.genericName) {
      link(family, fields.genericName, genericName);
    }
    if (brandName !== before?.brandName) {
      link(family, fields.brandName, brandName);
    }
    if (manufacturer !== before?.manufacturer) {
      link(family, fields.manufacturer, manufacturer);
    }
  };

  // Its phrases stay. They only nominate families, and each product is checked again.
  const remove = product => removePackage(families.get(product.name), product);

  const phrasesIn = (field, word) => fields[field].byWord.get(word) ?? [];

  return {
    add,
    remove,
    jobs: vocabulary.jobs,
    families: () => withPackages(families.values()),
    /** Each is `{ text, families }`. */
    phrasesWith: (fieldNames, words) =>
      [].concat(
        ...fieldNames.flatMap(field =>
          words.map(word => phrasesIn(field, word)),
        ),
      ),
    has: vocabulary.has,
    /** Whether any product has the word in that field. */
    isUsedIn: (field, word) => fields[field].byWord.has(word),
    wordsStarting: vocabulary.starting,
    wordsWithin: vocabulary.within,
  };
};
