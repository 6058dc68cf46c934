import { Refusal } from '../http/errors.js';

export const badFile = message => new Refusal(400, 'bad_file', message);

/** `limit` completes "The file has more than…". */
export const fileTooLarge = limit =>
  new Refusal(
    413,
    'too_large',
    `The file has more than ${limit}. Split it into smaller files.`,
  );
