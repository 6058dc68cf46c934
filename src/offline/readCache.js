// The server's last answer to each query, by path: `{ data, stamp }`. Data of null means
// that the thing is gone. An older answer never replaces a newer one, and when the cache is
// full, the answers that were refreshed longest ago go first.

const MAX_SAVED = 500;
const MAX_SAVED_CHARACTERS = 16_000_000;
const MAX_UNSAVED = 50;

const keyOf = path => `read${path}`;

/** `onChange` is given the changed records by path, with undefined for one that was dropped. */
export const openReadCache = async ({ shelf, isPinned, onChange }) => {
  // Maps and Sets keep insertion order, so in both the oldest comes first.
  const index = new Map((await shelf.read('index')) ?? []);
  const unsaved = new Set();
  const loaded = new Map();
  let lastStamp = Math.max(0, ...[...index.values()].map(({ stamp }) => stamp));

  /** The time, except that it never repeats or runs backwards. */
  const nextStamp = () => {
    lastStamp = Math.max(Date.now(), lastStamp + 1);
    return lastStamp;
  };

  const show = (path, record) => {
    loaded.set(path, record);
    onChange({ [path]: record });
  };

  const drop = path => {
    [index, unsaved, loaded].forEach(collection => collection.delete(path));
    onChange({ [path]: undefined });
  };

  const makeRoom = () => {
    const removals = {};
    let characters = [...index.values()].reduce(
      (total, { size }) => total + size,
      0,
    );
    for (const [path, { size }] of index) {
      if (index.size <= MAX_SAVED && characters <= MAX_SAVED_CHARACTERS) {
        break;
      }
      if (!isPinned(path)) {
        drop(path);
        removals[keyOf(path)] = undefined;
        characters -= size;
      }
    }
    return removals;
  };

  const keepUnsaved = path => {
    unsaved.delete(path);
    unsaved.add(path);
    [...unsaved].slice(0, -MAX_UNSAVED).forEach(drop);
  };

  /** `alongWith` is other changes to the shelf, to be saved in the same step. */
  const put = (
    { path, isUnsaved },
    data,
    { stamp = nextStamp(), alongWith = {} } = {},
  ) => {
    if (stamp < loaded.get(path)?.stamp) {
      return shelf.write(alongWith);
    }
    const record = { data, stamp };
    show(path, record);
    if (isUnsaved) {
      return keepUnsaved(path);
    }
    index.delete(path);
    index.set(path, { stamp, size: JSON.stringify(data).length });
    const removals = makeRoom();
    return shelf.write({
      [keyOf(path)]: record,
      ...removals,
      index: [...index],
      ...alongWith,
    });
  };

  /** Brings a saved answer into memory, and answers with its record. */
  const restore = async path => {
    if (!loaded.has(path) && index.has(path)) {
      const record = await shelf.read(keyOf(path));
      if (record && !loaded.has(path)) {
        show(path, record);
      }
    }
    return loaded.get(path);
  };

  const restoreSince = (start, stamp) =>
    Promise.all(
      [...index]
        .filter(
          ([path, saved]) => path.startsWith(start) && saved.stamp > stamp,
        )
        .map(([path]) => restore(path)),
    );

  return { nextStamp, put, restore, restoreSince };
};
