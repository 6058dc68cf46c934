// A new recall or price list sets every device fetching at once. So that no user waits behind
// them, requests of the lowest priority (RFC 9218) take turns.
import { finished } from 'node:stream';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';
import { busy } from './errors.js';

const AT_ONCE = 3;
// Well within a device's own timeout, so that no turn goes to an answer that nobody will read.
const LONGEST_WAIT_MS = 3000;

// Every scan is checked against what these answer, so they have a line of their own.
const RECALL_PATHS = ['/sync/recalls', '/open-recalls'];

export const queueBackgroundRequests = ({ atOnce = AT_ONCE } = {}) => {
  const amongRecalls = pLimit(atOnce);
  const amongTheRest = pLimit(atOnce);

  return (req, res, next) => {
    if (req.get('Priority') !== 'u=7') {
      return next();
    }
    const inTurn = RECALL_PATHS.includes(req.path)
      ? amongRecalls
      : amongTheRest;
    const deadline = Date.now() + LONGEST_WAIT_MS;
    // A turn ends as the reply starts, so slow Wi-Fi holds nobody up, or once the device has gone.
    const answered = new Promise(resolve => {
      onHeaders(res, resolve);
      finished(res, resolve);
    });
    inTurn(() => {
      if (res.closed || Date.now() > deadline) {
        return next(busy());
      }
      next();
      return answered;
    });
  };
};
