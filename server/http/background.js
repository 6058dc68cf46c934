// A new recall or price list sets every device fetching at once. So that no user waits behind
// them, requests of the lowest priority (RFC 9218) take turns, and too long a line is turned away.
import { finished } from 'node:stream';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';
import { busy } from './errors.js';

const AT_ONCE = 3;
const LONGEST_LINE = 200;

export const queueBackgroundRequests = ({
  atOnce = AT_ONCE,
  longestLine = LONGEST_LINE,
} = {}) => {
  const inTurn = pLimit(atOnce);

  return (req, res, next) => {
    if (req.get('Priority') !== 'u=7') {
      return next();
    }
    if (inTurn.pendingCount >= longestLine) {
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
