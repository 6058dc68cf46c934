// Every word that the catalog has, to be found whole, by its start or by its spelling.
import SearchableMap from 'minisearch/SearchableMap';
import { createBacklog } from '../backlog.js';

export const createVocabulary = () => {
  const words = new Set();
  const byTwoLetters = {};
  // Only a misspelt word needs the tree.
  const tree = new SearchableMap();
  const treeBacklog = createBacklog();

  const learn = word => {
    if (!words.has(word)) {
      words.add(word);
      const letters = word.slice(0, 2);
      byTwoLetters[letters] ??= [];
      byTwoLetters[letters].push(word);
      treeBacklog.add(() => tree.set(word, true));
    }
  };

  const starting = start => {
    const likely =
      start.length < 2 ? [...words] : byTwoLetters[start.slice(0, 2)];
    return likely?.filter(word => word.startsWith(start)) ?? [];
  };

  const within = (edits, word) => {
    treeBacklog.finish();
    return [...tree.fuzzyGet(word, edits).keys()];
  };

  return {
    learn,
    has: word => words.has(word),
    starting,
    within,
    jobs: treeBacklog.jobs,
  };
};
