import { randomUUID } from 'node:crypto';
import pino from 'pino';
import pinoHttp from 'pino-http';

// A database error's message and stack quote its SQL, values and all.
const describeError = error =>
  error.sqlMessage
    ? { code: error.code, message: error.sqlMessage }
    : { code: error.code, message: error.message, stack: error.stack };

export const createLogger = (
  level,
  destination = pino.destination({ sync: false }),
) => pino({ level, serializers: { err: describeError } }, destination);

const requestId = (req, res) => {
  const given = req.headers['x-request-id'];
  const id = /^[\w-]{1,64}$/.test(given ?? '') ? given : randomUUID();
  res.setHeader('X-Request-Id', id);
  return id;
};

/** One line a request. Headers, bodies and query strings stay out, and so do their secrets. */
export const logRequests = logger =>
  pinoHttp({
    logger,
    genReqId: requestId,
    wrapSerializers: false,
    customLogLevel: (_req, res) =>
      res.err || res.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: req => ({
        id: req.id,
        method: req.method,
        path: req.url.split('?')[0],
      }),
      res: res => ({ status: res.statusCode, caller: res.req.callerId }),
      err: describeError,
    },
  });
