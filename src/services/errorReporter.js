// Sends the app's bugs to our own server's log: each once a launch, and when the connection allows.
import { coalesce } from '@amberline/rules/coalesce';
import { MAX_ERROR_TEXT_LENGTH } from '@amberline/rules/limits';
import { sendErrorReport } from '../api/appErrors';
import { createHttp } from '../api/http';
import { createBackoff } from '../offline/backoff';

const MAX_REPORTS = 20;
// Being offline doesn't count.
const MAX_FAILURES = 3;

const cut = text => String(text ?? '').slice(0, MAX_ERROR_TEXT_LENGTH);

/** `device` names the app's version and what it runs on. Answers with `reportError(error)`, which never fails. */
export const createErrorReporter = ({ apiUrl, timings, device }) => {
  const http = createHttp({ apiUrl, timings });
  const backoff = createBackoff(() => sendAll(), timings);
  const reported = new Set();
  const waiting = [];

  const sendAll = coalesce(async () => {
    try {
      while (waiting.length > 0) {
        await sendErrorReport(http, waiting[0].report);
        waiting.shift();
      }
      backoff.reset();
    } catch ({ code }) {
      if (code !== 'unreachable' && ++waiting[0].failures === MAX_FAILURES) {
        waiting.shift();
      }
      backoff.schedule();
    }
  });

  return error => {
    const message = cut(error);
    if (!reported.has(message) && reported.size < MAX_REPORTS) {
      reported.add(message);
      waiting.push({
        report: { message, stack: cut(error?.stack), device },
        failures: 0,
      });
    }
    return sendAll();
  };
};
