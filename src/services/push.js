// The PushService. There is no push vendor, so it asks our own server while the app is open.
import { fetchNotifications } from '../api/notifications';

const POLL_MS = 30_000;

export const createPush = (pollMs = POLL_MS) => {
  const listeners = new Set();
  // By sign-in. What was there at the first poll is old news, for the list and not for a toast.
  const seenIds = new WeakMap();
  let timer;

  const poll = async ({ http, topics }) => {
    const { items } = await fetchNotifications(http);
    const seen = seenIds.get(http);
    seenIds.set(
      http,
      new Set([...(seen ?? []), ...items.map(message => message.id)]),
    );
    const fresh = items.filter(
      message =>
        seen && !seen.has(message.id) && topics.includes(message.topic),
    );
    fresh
      .reverse()
      .forEach(message => listeners.forEach(listener => listener(message)));
  };

  return {
    /** The token is `{ http, topics }`: how to ask as this user, and what for. Null stops the messages. */
    register: token => {
      clearInterval(timer);
      if (token) {
        // A poll that fails is made up for by the next.
        const tryPoll = () => Promise.allSettled([poll(token)]);
        timer = setInterval(tryPoll, pollMs);
        tryPoll();
      }
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
