// What SQLite allows on Android 7 to 11, where each key is a variable.
const MAX_KEYS = 999;

const withinLimit = keys => {
  if (keys.length > MAX_KEYS) {
    throw new Error('too many SQL variables');
  }
  return keys;
};

/** AsyncStorage, in memory. Set `isFull` to make writes fail. */
export const createMemoryStorage = (texts = new Map()) => {
  const storage = {
    texts,
    isFull: false,
    getAllKeys: async () => [...texts.keys()],
    getMany: async keys =>
      Object.fromEntries(
        withinLimit(keys).map(key => [key, texts.get(key) ?? null]),
      ),
    setMany: async entries => {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, text]) => texts.set(key, text));
    },
    removeMany: async keys =>
      withinLimit(keys).forEach(key => texts.delete(key)),
  };
  return storage;
};

export const createMemoryKeychain = (secret = null) => {
  const keychain = {
    secret,
    read: async () => keychain.secret,
    write: async next => {
      keychain.secret = next;
    },
    clear: () => keychain.write(null),
  };
  return keychain;
};

/** What a killed app leaves behind: storage as it is this instant, out of reach of its unfinished writes. */
export const survivorsOf = ({ storage, keychain }) => ({
  storage: createMemoryStorage(new Map(storage.texts)),
  keychain: createMemoryKeychain(keychain.secret),
});

export const keyMatching = ({ texts }, pattern) => {
  const key = [...texts.keys()].find(each => pattern.test(each));
  if (!key) {
    throw new Error(`Nothing is stored under ${pattern}.`);
  }
  return key;
};

export const cutShort = (storage, pattern) => {
  const key = keyMatching(storage, pattern);
  storage.texts.set(key, storage.texts.get(key).slice(0, -2));
};
