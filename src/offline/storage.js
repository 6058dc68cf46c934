// A folder is one corner of the device's storage, holding JSON by key.
//
// Writes land in order, and the changes of one write land together or not at all. A write
// that fails is reported, kept, and tried again with the next. A value that can't be read is
// reported and counts as missing, so that it keeps no other from being read.
import { coalesce } from '@amberline/rules/coalesce';
import chunk from 'lodash/chunk';
import once from 'lodash/once';

// Android can't read a large entry. At three bytes a character, a part stays under 1 MB.
const PART_LENGTH = 300_000;

// Before Android 12, SQLite takes at most 999 variables in a statement, and each key is one.
const KEYS_PER_CALL = 500;

const partKey = (key, index) => (index === 0 ? key : `${key}#${index}`);

const splitText = text => {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const cutsACharacter = /[\ud800-\udbff]/.test(
      text.charAt(start + PART_LENGTH - 1),
    );
    const end = start + PART_LENGTH + (cutsACharacter ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

/** `onWrite(isSaved)` hears how each write went, and `onUnreadable(key)` of each damaged value. */
export const createFolder = (storage, name, { onWrite, onUnreadable } = {}) => {
  const prefix = `${name}/`;
  const stored = new Set();
  const unreadable = new Set();
  let unsaved = {};
  let isClosed = false;

  const findKeys = once(async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .forEach(key => stored.add(key)),
  );

  const storedPartsOf = key => {
    const keys = [];
    while (stored.has(partKey(prefix + key, keys.length))) {
      keys.push(partKey(prefix + key, keys.length));
    }
    return keys;
  };

  // Storage can't set and remove in one step, so what goes is first set to an empty text.
  const store = async changes => {
    await findKeys();
    const texts = {};
    for (const [key, value] of Object.entries(changes)) {
      unreadable.delete(key);
      for (const oldPart of storedPartsOf(key)) {
        texts[oldPart] = '';
      }
      for (const [index, part] of splitText(
        JSON.stringify(value) ?? '',
      ).entries()) {
        texts[partKey(prefix + key, index)] = part;
      }
    }
    await storage.setMany(texts);
    Object.keys(texts).forEach(key => stored.add(key));

    const emptied = Object.keys(texts).filter(key => texts[key] === '');
    for (const some of chunk(emptied, KEYS_PER_CALL)) {
      await storage.removeMany(some);
      some.forEach(key => stored.delete(key));
    }
  };

  const flush = coalesce(async () => {
    const changes = unsaved;
    if (Object.keys(changes).length === 0) {
      return true;
    }
    unsaved = {};
    try {
      await store(changes);
      onWrite?.(true);
      return true;
    } catch {
      unsaved = { ...changes, ...unsaved };
      onWrite?.(false);
      return false;
    }
  });

  const parse = (key, text) => {
    try {
      return text === '' ? undefined : JSON.parse(text);
    } catch {
      unreadable.add(key);
      onUnreadable?.(key);
    }
  };

  const readMany = async keys => {
    await findKeys();
    await flush();
    const parts = keys.map(storedPartsOf);
    const texts = {};
    for (const some of chunk(parts.flat(), KEYS_PER_CALL)) {
      Object.assign(texts, await storage.getMany(some));
    }
    const values = {};
    keys.forEach((key, index) => {
      const value = parse(key, parts[index].map(part => texts[part]).join(''));
      if (value !== undefined) {
        values[key] = value;
      }
    });
    return values;
  };

  const listKeys = async (start = '') => {
    await findKeys();
    return [...stored]
      .map(key => key.slice(prefix.length))
      .filter(key => key.startsWith(start) && !key.includes('#'));
  };

  return {
    listKeys,
    /** The keys that have been read and found damaged. */
    listUnreadable: (start = '') =>
      [...unreadable].filter(key => key.startsWith(start)),
    read: async key => (await readMany([key]))[key],
    readAll: async start => readMany(await listKeys(start)),
    /** `changes` is values by key. Undefined removes the key. Answers whether it was saved. */
    write: changes => {
      if (!isClosed) {
        Object.assign(unsaved, changes);
      }
      return flush();
    },
    flush,
    close: () => {
      isClosed = true;
      return flush();
    },
  };
};

/** The changes that remove these keys. */
export const removalOf = keys =>
  Object.fromEntries(keys.map(key => [key, undefined]));
