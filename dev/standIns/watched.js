/** A value that tells its subscribers when it is set. */
export const createWatched = initial => {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,
    set: next => {
      value = next;
      listeners.forEach(listener => listener(next));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
