/** A failure that the app foresees, with a message for the user. Any other error is a bug. */
export class ExpectedError extends Error {}

/** Answers with an error fit to show. A bug is reported, and the user is spared its words. */
export const toExpected = (error, reportError) => {
  if (error instanceof ExpectedError) {
    return error;
  }
  reportError(error);
  return new ExpectedError('Something went wrong in Amberline. Try again.');
};
