import { ExpectedError } from '../utils/errors';

/** A failed request. It has no `status` unless our own server answered. */
export class ApiError extends ExpectedError {
  constructor({ status, code, message, ...details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const unreachable = () =>
  new ApiError({
    code: 'unreachable',
    message: "Can't reach the wholesaler. Check the connection and try again.",
  });

/** For a page that a proxy or the Wi-Fi's own portal sent in place of our server's answer. */
export const foreignReply = status => {
  const NETWORK_SIGN_IN_NEEDED = 511;
  if (status < 400 || status === NETWORK_SIGN_IN_NEEDED) {
    return new ApiError({
      code: 'intercepted',
      message:
        'This network answered in place of the wholesaler. Sign in to the Wi-Fi in a browser, or use another network.',
    });
  }
  return new ApiError(
    status >= 500
      ? {
          code: 'gateway_error',
          message: `The wholesaler's server is not answering (error ${status}).`,
        }
      : {
          code: 'intercepted',
          message: `A firewall or proxy stopped this on its way to the wholesaler (error ${status}).`,
        },
  );
};

// These are about the sign-in or the moment, not about what was asked.
const PASSING_STATUSES = [401, 408, 423, 429];

/** Whether the server turned the request down, so that repeating it would not help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

export const isAccessDenied = ({ status }) => status === 401 || status === 423;

/** The request's answer, or null if what it is about no longer exists. */
export const nullIfGone = request =>
  request.catch(error => {
    if (error.status !== 404) {
      throw error;
    }
    return null;
  });
