// The names of real drugs, stocked or not, as `admin import-drug-names` loaded them.
// Each record is `{ word, name, ingredients, forms }`, where `word` is the name's first.
import groupBy from 'lodash/groupBy.js';

export const createDrugNames = () => {
  const pages = new Map();

  /** Replaces whatever the page held before. */
  const setPage = (pageId, records) => {
    if (records.length > 0) {
      pages.set(pageId, groupBy(records, 'word'));
    } else {
      pages.delete(pageId);
    }
  };

  const startingWith = word =>
    [...pages.values()].flatMap(page =>
      Object.hasOwn(page, word) ? page[word] : [],
    );

  // An ingredient's own name has no ingredients.
  const brandsStartingWith = word =>
    startingWith(word).filter(({ ingredients }) => ingredients);

  const areLoaded = () => pages.size > 0;

  return { setPage, startingWith, brandsStartingWith, areLoaded };
};
