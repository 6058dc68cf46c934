import axios from 'axios';
import { z } from 'zod';
import { ApiError, unreachable } from './errors';

export const TIMEOUT_MS = 15_000;

const errorSchema = z.looseObject({ code: z.string(), message: z.string() });

/** The verbs that API calls use, over `send(request, schema)`. */
export const httpOver = send => ({
  send,
  get: (url, schema) => send({ method: 'GET', url }, schema),
  post: (url, data, schema) => send({ method: 'POST', url, data }, schema),
  put: (url, data, schema) => send({ method: 'PUT', url, data }, schema),
  patch: (url, data, schema) => send({ method: 'PATCH', url, data }, schema),
  delete: url => send({ method: 'DELETE', url }),
  withHeaders: headers =>
    httpOver((request, schema) => send({ ...request, headers }, schema)),
});

// An error page in another shape is from a proxy or the Wi-Fi's own portal, not from our server.
const toApiError = ({ response }) => {
  const { data } = errorSchema.safeParse(response?.data);
  return data && response.status !== 503
    ? new ApiError({ ...data, status: response.status })
    : unreachable();
};

const readReply = (response, schema) => {
  if (response.status === 204) {
    return undefined;
  }
  const { data, success } = (schema ?? z.never()).safeParse(response.data);
  if (!success) {
    throw new ApiError({
      code: 'bad_reply',
      message:
        "The wholesaler's reply could not be read. Try again, or update the app.",
    });
  }
  return data;
};

/** `onReachable` hears after each request whether the server answered. */
export const createHttp = (baseURL, onReachable) => {
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS });

  return httpOver(async (request, schema) => {
    const response = await client.request(request).catch(failure => {
      const error = toApiError(failure);
      onReachable(error.code !== 'unreachable');
      throw error;
    });
    onReachable(true);
    return readReply(response, schema);
  });
};
