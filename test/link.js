import { listen } from './listen';

const HTML = '<html><h1>A page from elsewhere</h1></html>';

const sendPage = (res, status) => {
  res.writeHead(status, { 'Content-Type': 'text/html' });
  res.end(HTML);
};

// The server did its work, and the proxy gave up on it.
const sendGatewayTimeout = ({ socket }) =>
  socket?.end(
    `HTTP/1.1 504 Gateway Timeout\r\nConnection: close\r\n\r\n${HTML}`,
  );

export const page = status => ({ page: status });

/**
 * One device's way to the server. `link.fate(request)`, given a text such as "PATCH /orders/1",
 * decides what becomes of each request: 'lose request', 'lose reply', 'lose reply to a page',
 * 'hang', 'busy', a status for our server to fail with, a proxy's `page(status)`, or nothing to let it through.
 */
export const openLink = async app => {
  const link = { requests: [], unanswered: 0, fate: () => null };

  const listener = await listen((req, res) => {
    const request = `${req.method} ${req.url}`;
    const fate = link.fate(request);
    link.requests.push(request);
    if (fate === 'hang') {
      return;
    }
    link.unanswered++;
    res.once('close', () => link.unanswered--);
    if (fate === 'lose request') {
      res.destroy();
    } else if (fate === 'busy') {
      res
        .writeHead(429)
        .end(JSON.stringify({ code: 'busy', message: 'Busy.' }));
    } else if (typeof fate === 'number') {
      res.writeHead(fate, { 'Content-Type': 'application/json' });
      res.end(
        JSON.stringify({ code: 'staged', message: `Staged failure ${fate}.` }),
      );
    } else if (fate?.page) {
      sendPage(res, fate.page);
    } else {
      if (fate === 'lose reply') {
        res.write = res.end = () => res.destroy();
      } else if (fate === 'lose reply to a page') {
        res.write = res.end = () => sendGatewayTimeout(res);
      }
      app(req, res);
    }
  });

  return Object.assign(link, listener, {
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
  });
};
