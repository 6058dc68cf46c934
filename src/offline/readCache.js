// The server's last answer to each query, by path. An older answer never replaces a newer one.
// Open work, and whatever else is in use, is never dropped. The rest shares a fixed room, and
// what was fetched longest ago goes first.

/**
 * @typedef {object} Copy
 * @property {object | null} data - The answer. Null means that the thing is gone.
 * @property {number} stamp - When it was asked for, by `nextStamp`.
 * @property {string} [kind] - The query's.
 * @property {string} [id] - The query's.
 *
 * @typedef {object} About - What is known of a saved copy without reading it: all but its data, and
 * @property {number} size - In characters.
 * @property {boolean} isOpenWork
 * @property {string} [version] - The server's version of it when a sync last fetched it.
 */
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { removalOf } from './storage';

const MAX_SAVED = 500;
const MAX_SAVED_CHARACTERS = 16_000_000;
const MAX_UNSAVED = 50;

const dataKey = path => `read${path}`;
const aboutKey = path => `about${path}`;

/** `onChange` is given the changed copies by path, with undefined for one that was dropped. */
export const createReadCache = ({ folder, pathsInUse, onChange }) => {
  // Maps and Sets keep insertion order, so in both the oldest comes first.
  const saved = new Map();
  const unsaved = new Set();
  const inMemory = new Map();
  let lastStamp = 0;

  const load = async () => {
    for (const about of sortBy(await folder.readAll('about/'), 'stamp')) {
      saved.set(about.path, about);
      lastStamp = about.stamp;
    }
  };

  /** The time, except that it never repeats or runs backwards. */
  const nextStamp = () => {
    lastStamp = Math.max(Date.now(), lastStamp + 1);
    return lastStamp;
  };

  const stampOf = path => (inMemory.get(path) ?? saved.get(path))?.stamp ?? 0;

  const show = (path, copy) => {
    inMemory.set(path, copy);
    onChange({ [path]: copy });
  };

  /** Answers with the keys to remove from the folder. */
  const drop = path => {
    [saved, unsaved, inMemory].forEach(collection => collection.delete(path));
    onChange({ [path]: undefined });
    return [dataKey(path), aboutKey(path)];
  };

  const findExcess = () => {
    const inUse = pathsInUse();
    const spare = [...saved.values()].filter(
      about => !about.isOpenWork && !inUse.has(about.path),
    );
    const excess = [...unsaved]
      .filter(path => !inUse.has(path))
      .slice(0, -MAX_UNSAVED);
    while (
      spare.length > MAX_SAVED ||
      sumBy(spare, 'size') > MAX_SAVED_CHARACTERS
    ) {
      excess.push(spare.shift().path);
    }
    return excess;
  };

  /** Answers with the changes to the folder. */
  const save = (
    { path, isOpenWork },
    { data, ...copy },
    version = saved.get(path)?.version,
  ) => {
    const about = {
      ...copy,
      path,
      version,
      size: JSON.stringify(data).length,
      isOpenWork: Boolean(data && isOpenWork?.(data)),
    };
    saved.delete(path);
    saved.set(path, about);
    return { [dataKey(path)]: { data }, [aboutKey(path)]: about };
  };

  const keepUnsaved = ({ path }) => {
    unsaved.delete(path);
    unsaved.add(path);
    return {};
  };

  /** `alongWith` is other changes to the folder, to be saved in the same step. */
  const put = (
    query,
    data,
    { stamp = nextStamp(), version, alongWith } = {},
  ) => {
    if (stamp < stampOf(query.path)) {
      return folder.write(alongWith);
    }
    const copy = { data, stamp, kind: query.kind, id: query.id };
    show(query.path, copy);
    return folder.write({
      ...(query.isUnsaved ? keepUnsaved(query) : save(query, copy, version)),
      ...removalOf(findExcess().flatMap(drop)),
      ...alongWith,
    });
  };

  /** Brings a saved copy into memory, and answers with it. One that can't be read is dropped, and so fetched again. */
  const restore = async path => {
    const isOnlySaved = () => saved.has(path) && !inMemory.has(path);
    const record = isOnlySaved() && (await folder.read(dataKey(path)));
    if (isOnlySaved() && record) {
      const { stamp, kind, id } = saved.get(path);
      show(path, { data: record.data, stamp, kind, id });
    } else if (isOnlySaved()) {
      await folder.write(removalOf(drop(path)));
    }
    return inMemory.get(path);
  };

  /** Reads all that is never dropped, so that damage is found while it can still be fetched again. */
  const dropDamaged = async () => {
    const inUse = pathsInUse();
    for (const { path, isOpenWork } of [...saved.values()]) {
      const needsCheck = (isOpenWork || inUse.has(path)) && !inMemory.has(path);
      if (needsCheck && !(await folder.read(dataKey(path)))) {
        await restore(path);
      }
    }
  };

  return {
    load,
    dropDamaged,
    nextStamp,
    stampOf,
    put,
    restore,
    /** @returns {About | undefined} */
    about: path => saved.get(path),
    /** @returns {About[]} */
    savedThings: kind =>
      [...saved.values()].filter(about => about.id && about.kind === kind),
  };
};
