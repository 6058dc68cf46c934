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

export const answerError = (error, _req, res, next) => {
  const refusal = toRefusal(error);
  if (res.headersSent) {
    next(error);
  } else if (refusal) {
    const { status, code, message, details } = refusal;
    res.status(status).json({ code, message, ...details });
  } else {
    res.err = error; // pino-http logs it with the request.
    res.status(500).json({
      code: 'server_error',
      message: 'Something went wrong at the wholesaler. Try again in a moment.',
    });
  }
};
