// The PushService. There is no push vendor, so it announces what the app's own sync brings in.

export const createPush = () => {
  const listeners = new Set();
  let stopWatching;

  const announceNew = topics => {
    // What the first list holds is for the Notifications screen, and not for a toast.
    let seenIds = null;
    return messages => {
      const unseen = seenIds
        ? messages.filter(({ id }) => !seenIds.has(id))
        : [];
      seenIds = new Set([...(seenIds ?? []), ...messages.map(({ id }) => id)]);
      unseen
        .filter(({ topic }) => topics.includes(topic))
        .reverse()
        .forEach(message => listeners.forEach(listener => listener(message)));
    };
  };

  return {
    /** The token is `{ topics, watch }`: what the user wants to hear, and their notifications. Null stops the messages. */
    register: token => {
      stopWatching?.();
      stopWatching = token?.watch(announceNew(token.topics));
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
