// The names of real drugs, stocked or not, as `admin import-drug-names` loaded them.
// Each record is `{ word, name, ingredients, forms }`, where `word` is the name's first.
import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';

export const createDrugNames = () => {
  const pages = new Map();

  /** Replaces whatever the page held before. */
  const setPage = (pageId, records) => {
    pages.set(pageId, groupBy(records, 'word'));
  };

  const startingWith = word =>
    [...pages.values()].flatMap(page =>
      Object.hasOwn(page, word) ? page[word] : [],
    );

  const areLoaded = () => ![...pages.values()].every(isEmpty);

  return { setPage, startingWith, areLoaded };
};
