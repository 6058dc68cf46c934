// A new recall or price list sets every device fetching at once. So that no user waits behind
// them, requests of the lowest priority (RFC 9218) take turns, and too long a line is turned away.
import { finished } from 'node:stream';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';
import { busy } from './errors.js';

const AT_ONCE = 3;
// Short enough that even a slow server answers before the device gives up.
const LONGEST_LINE = 40;

// Every scan is checked against what these answer, so the line's second half is theirs alone.
const RECALL_PATHS = ['/sync/recalls', '/open-recalls'];

export const queueBackgroundRequests = ({
  atOnce = AT_ONCE,
  longestLine = LONGEST_LINE,
} = {}) => {
  const inTurn = pLimit(atOnce);

  return (req, res, next) => {
    if (req.get('Priority') !== 'u=7') {
      return next();
    }
    const places = RECALL_PATHS.includes(req.path)
      ? longestLine
      : longestLine / 2;
    if (inTurn.pendingCount >= places) {
      throw busy();
    }
    // A turn ends as the reply starts, so slow Wi-Fi holds nobody up, or once the device has gone.
    const answered = new Promise(resolve => {
      onHeaders(res, resolve);
      finished(res, resolve);
    });
    inTurn(() => {
      if (!res.closed) {
        next();
      }
      return answered;
    });
  };
};
