// Every word that the catalog has, to be found whole, by its start or by its spelling.
import SearchableMap from 'minisearch/SearchableMap';
import { createBacklog } from '../backlog.js';

export const createVocabulary = () => {
  const words = new Set();
  const byInitial = {};
  // Only a misspelt word needs the tree.
  const tree = new SearchableMap();
  const treeBacklog = createBacklog();

  const learn = word => {
    if (!words.has(word)) {
      words.add(word);
      byInitial[word[0]] ??= [];
      byInitial[word[0]].push(word);
      treeBacklog.add(() => tree.set(word, true));
    }
  };

  const starting = start =>
    (byInitial[start[0]] ?? []).filter(word => word.startsWith(start));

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
