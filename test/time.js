const realNow = Date.now;

/** Sets the clock of the app and of the server, and lets it run on from there. */
export const travelTo = instant => {
  const offset = new Date(instant).getTime() - realNow();
  Date.now = () => realNow() + offset;
};

export const returnToPresent = () => {
  Date.now = realNow;
};

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Waits until `isSo()`. The test's own timeout ends a wait that would never. */
export const until = async isSo => {
  while (!(await isSo())) {
    await pause(20);
  }
};
