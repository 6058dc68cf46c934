// A shelf is one corner of the device's storage, holding JSON by key.
//
// Writes land in order, and the changes of one write land together or not at all. A write
// that fails is reported, kept, and tried again with the next.
import { coalesce } from '@amberline/rules/coalesce';

// Android can't read a large entry. At three bytes a character, a part stays under 1 MB.
const PART_LENGTH = 300_000;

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

/** `onHealth(name, isWorking)` hears how each write went. */
export const openShelf = async (storage, name, onHealth) => {
  const prefix = `${name}/`;
  const stored = new Set(
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
  );
  let unsaved = {};
  let isClosed = false;

  const storedPartsOf = key => {
    const keys = [];
    while (stored.has(partKey(prefix + key, keys.length))) {
      keys.push(partKey(prefix + key, keys.length));
    }
    return keys;
  };

  // Storage can't set and remove in one step, so what goes is first set to an empty text.
  const store = async changes => {
    const texts = {};
    for (const [key, value] of Object.entries(changes)) {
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
    if (emptied.length > 0) {
      await storage.removeMany(emptied);
      emptied.forEach(key => stored.delete(key));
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
      onHealth(name, true);
      return true;
    } catch {
      unsaved = { ...changes, ...unsaved };
      onHealth(name, false);
      return false;
    }
  });

  const readMany = async keys => {
    await flush();
    const parts = keys.map(storedPartsOf);
    const texts = await storage.getMany(parts.flat());
    const entries = keys.map((key, index) => [
      key,
      parts[index].map(part => texts[part]).join(''),
    ]);
    return Object.fromEntries(
      entries
        .filter(([, text]) => text !== '')
        .map(([key, text]) => [key, JSON.parse(text)]),
    );
  };

  const keysUnder = start =>
    [...stored]
      .map(key => key.slice(prefix.length))
      .filter(key => key.startsWith(start) && !key.includes('#'));

  return {
    read: async key => (await readMany([key]))[key],
    readAll: (start = '') => readMany(keysUnder(start)),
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
