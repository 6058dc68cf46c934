import axios from 'axios';
import { z } from 'zod';
import { ApiError, foreignReply, nullIfGone, unreachable } from './errors';

// The lowest priority of RFC 9218. The server answers what users are waiting for first.
const BACKGROUND = { Priority: 'u=7' };

const errorSchema = z.looseObject({ code: z.string(), message: z.string() });

/** The verbs that API calls use, over `send(request, schema)`. */
export const httpOver = send => {
  const withHeaders = headers =>
    httpOver((request, schema) =>
      send({ ...request, headers: { ...request.headers, ...headers } }, schema),
    );
  return {
    send,
    get: (url, schema) => send({ method: 'GET', url }, schema),
    post: (url, data, schema) => send({ method: 'POST', url, data }, schema),
    put: (url, data, schema) => send({ method: 'PUT', url, data }, schema),
    patch: (url, data, schema) => send({ method: 'PATCH', url, data }, schema),
    delete: url => send({ method: 'DELETE', url }),
    withHeaders,
    inBackground: () => withHeaders(BACKGROUND),
  };
};

const readReply = ({ status, data: body }, schema = z.never()) => {
  if (status === 204) {
    return undefined;
  }
  if (status >= 300) {
    const { data: error } = errorSchema.safeParse(body);
    throw error ? new ApiError({ ...error, status }) : foreignReply(status);
  }
  if (typeof body !== 'object') {
    throw foreignReply(status);
  }
  const { data, success } = schema.safeParse(body);
  if (!success) {
    throw new ApiError({
      code: 'bad_reply',
      message:
        "The wholesaler's reply could not be read. Try again, or update the app.",
    });
  }
  return data;
};

/** `onReachable` hears whether anything answers. A background request that gets no answer may only be waiting its turn. */
export const createHttp = ({ apiUrl, timings }, onReachable = () => {}) => {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: timings.requestMs,
    validateStatus: null,
  });

  return httpOver(async (request, schema) => {
    const response = await client.request(request).catch(() => {
      if (!request.headers?.Priority) {
        onReachable(false);
      }
      throw unreachable();
    });
    onReachable(true);
    return readReply(response, schema);
  });
};

/**
 * Answers null once the thing is gone. That a colleague got there first is no failure. It is kept if
 * it holds more than was `shown`, which a deletion that 1.0 left waiting doesn't say.
 */
export const deleteAt = async (http, url, shown, shownDetails) => {
  await nullIfGone(
    shown
      ? http.post(`${url}/delete`, { shown, shownDetails })
      : http.delete(url),
  );
  return null;
};
