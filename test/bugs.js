const bugs = [];

/** A `reportError` that fails the test. */
export const failOnBug = error => bugs.push(error);

afterEach(() => {
  const [first] = bugs.splice(0);
  if (first) {
    throw first;
  }
});
