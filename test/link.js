import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * One device's way to the server. `link.fate(request)`, given a text such as "PATCH /orders/1",
 * decides what becomes of each request: 'lose request', 'lose reply', 'hang', a status to
 * answer with, or nothing to let it through.
 */
export const openLink = async app => {
  const link = { requests: [], fate: () => null };

  const listener = createServer((req, res) => {
    const request = `${req.method} ${req.url}`;
    const fate = link.fate(request);
    link.requests.push(request);
    if (fate === 'lose request') {
      res.destroy();
    } else if (typeof fate === 'number') {
      res.writeHead(fate, { 'Content-Type': 'application/json' });
      res.end(
        JSON.stringify({ code: 'staged', message: `Staged failure ${fate}.` }),
      );
    } else if (fate !== 'hang') {
      if (fate === 'lose reply') {
        res.write = res.end = () => res.destroy();
      }
      app(req, res);
    }
  });
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${listener.address().port}`,
    count: pattern =>
      link.requests.filter(request => pattern.test(request)).length,
    once: (pattern, fate) => {
      link.fate = request => {
        if (pattern.test(request)) {
          link.fate = () => null;
          return fate;
        }
      };
    },
    close: () => {
      listener.closeAllConnections();
      listener.close();
    },
  });
};
