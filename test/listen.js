import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves an Express app or any other handler on a free port. Answers `{ url, close }`. */
export const listen = async (handler, serverFor = createServer) => {
  const listener = serverFor(handler);
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    close: () => {
      listener.closeAllConnections();
      listener.close();
    },
  };
};
