/** A failed request. It has no `status` if no answer came from our server. */
export class ApiError extends Error {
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

// These are about the sign-in or the moment, not about what was asked.
const PASSING_STATUSES = [401, 408, 423, 429];

/** Whether the server turned the request down, so that repeating it would not help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

export const isAccessDenied = ({ status }) => status === 401 || status === 423;
