// Finds products by the start of their NDC, printed or padded, with or without hyphens.
import { paddedSpellings, toNdc11 } from '../ndc.js';

const SHORTEST_START = 4;

const labelerOf = ndc =>
  ndc[4] === '-' ? `0${ndc.slice(0, 4)}` : ndc.slice(0, 5);

const startsWith = (ndc, start) =>
  [ndc, ndc.replace(/-/g, ''), ...paddedSpellings(toNdc11(ndc) ?? ndc)].some(
    spelling => spelling.startsWith(start),
  );

export const createNdcIndex = () => {
  const byLabeler = new Map();

  const add = product => {
    if (product.ndc) {
      const labeler = labelerOf(product.ndc);
      byLabeler.set(
        labeler,
        (byLabeler.get(labeler) ?? new Set()).add(product),
      );
    }
  };

  const remove = product => {
    if (product.ndc) {
      byLabeler.get(labelerOf(product.ndc)).delete(product);
    }
  };

  const search = start => {
    if (start.length < SHORTEST_START) {
      return [];
    }
    return [...byLabeler.keys()]
      .filter(
        labeler =>
          labeler.startsWith(start.slice(0, 5)) ||
          labeler === `0${start.slice(0, 4)}`,
      )
      .flatMap(labeler => [...byLabeler.get(labeler)])
      .filter(product => startsWith(product.ndc, start))
      .sort((a, b) => (a.ndc < b.ndc ? -1 : 1));
  };

  return { add, remove, search };
};
