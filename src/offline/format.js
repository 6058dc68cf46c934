// The version of everything that the app stores. A change to a stored shape raises it,
// and comes with a tested step here that converts what the version before left behind.
const FORMAT_VERSION = 1;
const KEY = 'format';

/** Calls `onFirstRun` if storage is new. Throws, and touches nothing, if a later app wrote it. */
export const checkFormat = async (storage, onFirstRun) => {
  const { [KEY]: version } = await storage.getMany([KEY]);
  if (!version) {
    await onFirstRun();
    await storage.setMany({ [KEY]: String(FORMAT_VERSION) });
  } else if (Number(version) > FORMAT_VERSION) {
    throw new Error(
      'The work saved on this device needs a newer Amberline. Update the app to open it.',
    );
  }
};
