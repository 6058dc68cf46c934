import { createWatched } from './watched';

/** A PushService that emits test messages. Given the `real` one, it passes that one's on as well. */
export const createFakePush = real => {
  const messages = createWatched(null);
  real?.onMessage(messages.set);

  const push = {
    token: null,
    register: token => {
      push.token = token;
      real?.register(token);
    },
    onMessage: messages.subscribe,
    emit: message =>
      push.token?.topics.includes(message.topic) && messages.set(message),
    /** Repeats the newest real notification that the user subscribes to, so that it has a subject to open. */
    emitTestMessage: async () => {
      const items = await new Promise(resolve => {
        const stop = push.token.watch(list => {
          stop();
          resolve(list);
        });
      });
      const message = items.find(({ topic }) =>
        push.token.topics.includes(topic),
      );
      return message && push.emit(message);
    },
  };
  return push;
};
