import { isDatabaseDown, isLockTimeout } from '../databaseErrors.js';

/** A request that the server understood and turned down. The message is shown to store staff. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const badInput = message => new Refusal(400, 'bad_input', message);

export const notFound = thing =>
  new Refusal(404, 'not_found', `That ${thing} was not found.`);

export const busy = () =>
  new Refusal(429, 'busy', 'The wholesaler is busy. Try again in a moment.');

export const databaseDown = () =>
  new Refusal(
    503,
    'database_down',
    "The wholesaler's database is not answering. Try again in a moment.",
  );

/** Answers the row, or refuses with 404. */
export const found = (row, thing) => {
  if (!row) {
    throw notFound(thing);
  }
  return row;
};

const toRefusal = error => {
  if (error instanceof Refusal) {
    return error;
  }
  if (isLockTimeout(error)) {
    return busy();
  }
  if (error.type === 'entity.too.large') {
    return new Refusal(
      413,
      'too_large',
      `A request can hold up to ${error.limit / 2 ** 20} MB.`,
    );
  }
  // Express gives a 4xx status to a body or an address that it can't decode.
  return error.status >= 400 && error.status < 500
    ? badInput('The request could not be read.')
    : null;
};

const serverError = () =>
  new Refusal(
    500,
    'server_error',
    'Something went wrong at the wholesaler. Try again in a moment.',
  );

const refuse = (res, { status, code, message, details }) =>
  res.status(status).json({ code, message, ...details });

export const answerError = (error, _req, res, _next) => {
  const refusal = toRefusal(error);
  if (refusal && !res.headersSent) {
    return refuse(res, refusal);
  }
  res.err = error; // pino-http logs it with the request.
  if (res.headersSent) {
    // So that what was sent doesn't pass for all of it.
    return res.destroy();
  }
  refuse(res, isDatabaseDown(error) ? databaseDown() : serverError());
};
