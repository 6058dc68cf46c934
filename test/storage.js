/** AsyncStorage, in memory. Set `isFull` to make writes fail. */
export const createMemoryStorage = (texts = new Map()) => {
  const storage = {
    texts,
    isFull: false,
    getAllKeys: async () => [...texts.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null])),
    setMany: async entries => {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, text]) => texts.set(key, text));
    },
    removeMany: async keys => keys.forEach(key => texts.delete(key)),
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
